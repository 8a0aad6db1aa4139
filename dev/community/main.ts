import { createSampleResponder } from './sample-responder';
import { startCommunityStandIn } from './start-community-stand-in';

const DEFAULT_PORT = 8787;
const RESPONSE_INTERVAL_MS = 2000;

async function startSampleCommunity(): Promise<void> {
	const port = Number(process.env.COMMUNITY_PORT ?? DEFAULT_PORT);
	const standIn = await startCommunityStandIn({ port, hasSampleMembers: true });
	const sendResponses = await createSampleResponder(standIn.context);
	setInterval(() => void sendResponses(), RESPONSE_INTERVAL_MS);
	console.log(`${standIn.invitation.name} is running at ${standIn.url}. Its invitation:`);
	console.log(standIn.invitationLink);
}

void startSampleCommunity();
