import { decodeInvitation } from '@tare/protocol/community/invitation';
import { waitUntil } from '@test/support/wait-until';

import { registerCleanup } from './cleanup';
import { buildEnvironment, PUBLIC_URL, spawnScript } from './processes';
import { createTemporaryDatabase, runAdminQuery } from './temporary-database';
import { TestClient } from './test-client';

/** A temporary database on which a test runs the service and the CLI as real processes. */
export async function createDeployment(templateName) {
	const database = await createTemporaryDatabase(templateName);
	registerCleanup(database.drop);
	const environment = buildEnvironment(database.url);
	let sharedInvitation;

	async function runCli(...args) {
		const script = spawnScript(['src/cli/main.ts', ...args], environment);
		return { exitCode: await script.waitForExit(), ...script.output };
	}

	async function issueInvitation(...options) {
		const { stdout } = await runCli('invitations', 'create', ...options);
		return { ...decodeInvitation(stdout, Date.now()), id: /Invitation (\w+)/.exec(stdout)[1] };
	}

	return {
		database,
		runCli,
		issueInvitation,
		async startInstance() {
			const script = spawnScript(['src/main.ts'], environment);
			registerCleanup(() => script.stop());
			return { ...script, url: await script.waitForUrl() };
		},
		/** Waits until `instanceCount` instances are subscribed to each other's events. */
		waitForListeners(instanceCount) {
			const query = `select pid from pg_stat_activity
				where datname = '${database.name}' and state = 'idle' and query like 'LISTEN%'`;
			return waitUntil(async () => (await runAdminQuery(query)).length === instanceCount);
		},
		/** Returns a member with an open socket to `instance`. */
		async addMember(instance, displayName) {
			sharedInvitation ??= await issueInvitation('--uses', '100');
			const client = new TestClient(instance.url, PUBLIC_URL);
			await client.joinCommunity(sharedInvitation.token, displayName);
			await client.openSocket();
			return client;
		},
	};
}
