import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { encodeInvitation, type Invitation } from '@tare/protocol/community/invitation';
import { DEFAULT_MEDIA_NOTICE } from '@tare/protocol/community/media-notice';
import { isLoopbackOrigin } from '@tare/protocol/community/origin';

import { applyHttpSwitches, applySocketSwitches } from './apply-switches';
import { createMemoryStore } from './memory-store';
import { seedSampleCommunity } from './seed-sample-community';
import { type StandInState, type Switches, switchesSchema } from './switches';
import { createServer } from '../../server/src/create-server';
import type { ServiceContext } from '../../server/src/services/context';
import { createInvitation } from '../../server/src/services/invitation-service';
import type { Store } from '../../server/src/store/store';

const COMMUNITY_DETAILS = {
	name: 'Harbour Coffee Club',
	description: 'Home baristas comparing shots on the same beans each month.',
	mediaNotice: DEFAULT_MEDIA_NOTICE,
};

interface StandInOptions {
	/** Defaults to 0, a free port. */
	readonly port?: number;
	/** Adds members with topics, posts, replies and data requests. Defaults to false. */
	readonly hasSampleMembers?: boolean;
	/** The address that members dial, if a proxy is in between. */
	readonly origin?: string;
	/** Defaults to an empty in-memory store. */
	readonly store?: Store;
	readonly getCurrentTime?: () => number;
}

export interface CommunityStandIn {
	/** The community's origin. */
	readonly url: string;
	readonly invitation: Invitation;
	readonly invitationLink: string;
	readonly app: FastifyInstance;
	/** For the organiser's functions in server/src/services/, such as `removeMember`. */
	readonly context: ServiceContext;
	readonly setSwitches: (changes: Partial<Switches>) => void;
	readonly close: () => Promise<void>;
}

/** The dev routes take no token, so other sites open in the same browser must not reach them. */
async function refuseRemotePages({ headers }: FastifyRequest, reply: FastifyReply): Promise<void> {
	if (headers.origin && !isLoopbackOrigin(headers.origin)) await reply.code(403).send();
}

/** Starts the community service on loopback. */
export async function startCommunityStandIn(
	options: StandInOptions = {},
): Promise<CommunityStandIn> {
	const {
		port = 0,
		hasSampleMembers = false,
		origin,
		store = createMemoryStore(),
		getCurrentTime,
	} = options;
	// The origin includes the port, which is known only after listening.
	const community = { ...COMMUNITY_DETAILS, origin: '' };
	const { app, io, context } = createServer({ store, community, getCurrentTime });
	let switches: Switches = { delayMs: 0, isOffline: false, isRefusing: false };
	let invitationLink = '';

	function setSwitches(changes: Partial<Switches>): void {
		switches = { ...switches, ...changes };
		if (switches.isOffline) io.sockets.sockets.forEach((socket) => socket.conn.close(true));
	}

	function getState(): StandInState {
		return { invitationLink, switches };
	}

	applyHttpSwitches(app, () => switches);
	applySocketSwitches(io, () => switches);
	app.get('/dev/state', { onRequest: refuseRemotePages }, getState);
	app.put('/dev/switches', { onRequest: refuseRemotePages }, ({ body }) => {
		setSwitches(switchesSchema.partial().parse(body));
		return getState();
	});
	// Closing does not wait for delayed requests.
	app.addHook('preClose', (done) => {
		app.server.closeAllConnections();
		done();
	});

	const address = await app.listen({ host: '127.0.0.1', port });
	community.origin = origin ?? address;
	if (hasSampleMembers) await seedSampleCommunity(context);
	const invitation = await createInvitation(context, { lifetimeDays: 365, maxUseCount: 10_000 });
	invitationLink = encodeInvitation(invitation);

	return {
		url: community.origin,
		invitation,
		invitationLink,
		app,
		context,
		setSwitches,
		close: () => app.close(),
	};
}
