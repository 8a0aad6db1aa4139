import { DEFAULT_MEDIA_NOTICE } from '@tare/protocol/community/media-notice';

import { buildTopic } from './builders';
import { registerCleanup } from './cleanup';
import { PUBLIC_URL } from './processes';
import { TestClient } from './test-client';
import { createMemoryStore } from '../../../dev/community/memory-store';
import { createServer } from '../../src/create-server';
import { createInvitation } from '../../src/services/invitation-service';

const COMMUNITY = {
	origin: PUBLIC_URL,
	name: 'Test Club',
	description: 'A community for tests.',
	mediaNotice: DEFAULT_MEDIA_NOTICE,
};

function createTestStore() {
	if (globalThis.TEST_STORE !== 'postgres') return createMemoryStore();
	// Loaded on demand: drizzle's hundreds of modules would slow every in-memory test file.
	return jest.requireActual('./test-postgres-store').createTestPostgresStore();
}

/** Starts an empty community on loopback, with a clock that moves only through `advanceClock`. */
export async function startCommunity(serverOptions = {}) {
	const logLines = [];
	let currentTime = Date.UTC(2026, 5, 1);
	const { app, context } = createServer({
		store: await createTestStore(),
		community: COMMUNITY,
		getCurrentTime: () => currentTime,
		logStream: { write: (line) => logLines.push(line) },
		...serverOptions,
	});
	const url = await app.listen({ host: '127.0.0.1', port: 0 });
	registerCleanup(() => {
		app.server.closeAllConnections();
		return app.close();
	});

	const createClient = () => new TestClient(url, PUBLIC_URL);
	const issueInvitation = (maxUseCount = 1) =>
		createInvitation(context, { lifetimeDays: 7, maxUseCount });

	return {
		app,
		url,
		context,
		logLines,
		createClient,
		issueInvitation,
		advanceClock(durationMs) {
			currentTime += durationMs;
		},
		/** Returns a member with an open socket. */
		async addMember(displayName) {
			const client = createClient();
			await client.joinCommunity((await issueInvitation()).token, displayName);
			await client.openSocket();
			return client;
		},
	};
}

/** Starts a community with a topic and two members who have caught up. */
export async function startCommunityWithTopic() {
	const community = await startCommunity();
	const author = await community.addMember('Author');
	const reader = await community.addMember('Reader');
	const topicId = await author.publishRecord('topic', buildTopic());
	await author.fetchChanges();
	await reader.fetchChanges();
	return { ...community, author, reader, topicId };
}
