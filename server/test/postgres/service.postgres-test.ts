import { once } from 'node:events';

import { decodeInvitation } from '@tare/protocol/community/invitation';
import { waitUntil } from '@test/support/wait-until';

import { buildPost, buildTopic } from '../support/builders';
import { sendRequest } from '../support/http-client';
import { buildEnvironment, PUBLIC_URL, spawnScript } from '../support/processes';
import { runAdminQuery, runQuery } from '../support/temporary-database';
import { TestClient } from '../support/test-client';
import { createDeployment } from '../support/test-deployment';

let deployment, instance;

beforeEach(async () => {
	deployment = await createDeployment();
	instance = await deployment.startInstance();
});

async function startOutage({ name }) {
	await runAdminQuery(`alter database ${name} allow_connections false`);
	await runAdminQuery(`select pg_terminate_backend(pid, 10000) from pg_stat_activity
		where datname = '${name}' and backend_type = 'client backend'`);
}

function endOutage({ name }) {
	return runAdminQuery(`alter database ${name} allow_connections true`);
}

test('prints a first invitation that admits a member', async () => {
	await waitUntil(() => /tare:\/\/\S+\n/.test(instance.output.stdout));
	const client = new TestClient(instance.url, PUBLIC_URL);

	await client.joinCommunity(decodeInvitation(instance.output.stdout, Date.now()).token);

	expect(await client.fetchChanges()).toMatchObject([{ type: 'member' }]);
});

test('prints no invitation once it has a member', async () => {
	await deployment.addMember(instance);

	const secondInstance = await deployment.startInstance();
	await secondInstance.stop('SIGTERM');

	expect(secondInstance.output.stdout).toBe('');
});

test('shuts down cleanly on SIGTERM with a member connected', async () => {
	await deployment.addMember(instance);

	expect(await instance.stop('SIGTERM')).toBe(0);
	expect(instance.output.stderr).toContain('Server stopped');
});

test('names DATABASE_URL when its database does not exist', async () => {
	const url = deployment.database.url.replace(deployment.database.name, 'tare_missing');

	const script = spawnScript(['src/main.ts'], buildEnvironment(url));

	expect(await script.waitForExit()).toBe(1);
	expect(script.output.stderr).toContain('Cannot use the database at DATABASE_URL');
});

test('answers 503 during a database outage', async () => {
	const member = await deployment.addMember(instance);

	await startOutage(deployment.database);

	expect((await sendRequest('GET', `${instance.url}/health`)).status).toBe(503);
	await expect(member.publishRecord('topic', buildTopic())).rejects.toMatchObject({
		status: 503,
	});
});

test('relays events between instances again after repeated outages', async () => {
	const author = await deployment.addMember(instance);
	const reader = await deployment.addMember(await deployment.startInstance());
	const topicId = await author.publishRecord('topic', buildTopic());

	for (let outageIndex = 0; outageIndex < 2; outageIndex += 1) {
		await deployment.waitForListeners(2);
		await startOutage(deployment.database);
		await endOutage(deployment.database);
		await waitUntil(() => reader.socket.disconnected);
		await reader.openSocket();
	}
	await author.publishRecord('post', buildPost(topicId));

	expect(await reader.waitForEvent('post:new')).toMatchObject({ type: 'record' });
});

test('closes sockets that may have missed events in an outage, so that they catch up', async () => {
	const member = await deployment.addMember(instance);
	const disconnection = once(member.socket, 'disconnect');

	await startOutage(deployment.database);
	await endOutage(deployment.database);

	expect(await disconnection).toContain('io server disconnect');
});

test('refuses a cursor from before a restore, after new writes have passed its number', async () => {
	const member = await deployment.addMember(instance);
	const topicId = await member.publishRecord('topic', buildTopic());
	await instance.stop('SIGTERM');
	const backup = await createDeployment(deployment.database.name);
	member.url = (await deployment.startInstance()).url;
	await member.publishRecord('post', buildPost(topicId));
	await member.fetchChanges();

	member.url = (await backup.startInstance()).url;
	await member.publishRecord('post', buildPost(topicId));
	await member.publishRecord('post', buildPost(topicId));

	await expect(member.fetchChanges()).rejects.toThrow('unknown-cursor');
});

test('stores no message text, session token or invitation token in clear', async () => {
	const sender = await deployment.addMember(instance);
	const recipient = await deployment.addMember(instance);
	const invitation = await deployment.issueInvitation();
	const { ciphertext } = await sender.sendEnvelope(recipient, {
		plaintext: Buffer.from('A secret'),
	});

	const [{ dump }] = await runQuery(
		deployment.database.url,
		"select schema_to_xml('public', true, false, '') as dump",
	);

	expect(dump).toContain(ciphertext);
	for (const secret of ['A secret', sender.token, invitation.token]) {
		expect(dump).not.toContain(secret);
	}
});
