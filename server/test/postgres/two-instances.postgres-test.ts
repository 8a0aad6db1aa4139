import { parseRecord } from '@tare/protocol/community/signatures';
import { waitUntil } from '@test/support/wait-until';

import { buildPost, buildTopic } from '../support/builders';
import { createDeployment } from '../support/test-deployment';

const POST_COUNT_PER_MEMBER = 40;

let deployment, instances;

beforeEach(async () => {
	deployment = await createDeployment();
	// Starting together also makes both instances try to apply the migrations.
	instances = await Promise.all([deployment.startInstance(), deployment.startInstance()]);
	await deployment.waitForListeners(2);
});

test.each([100, 100_000])(
	'relays a message of %i bytes to the other instance',
	async (byteLength) => {
		const sender = await deployment.addMember(instances[0]);
		const recipient = await deployment.addMember(instances[1]);

		const { ciphertext } = await sender.sendEnvelope(recipient, {
			plaintext: Buffer.alloc(byteLength),
		});

		expect(await recipient.waitForEvent('message:send')).toMatchObject({
			data: { ciphertext },
		});
	},
);

test('gives every member each acknowledged post once when an instance is killed mid-run', async () => {
	const [killedInstance, survivingInstance] = instances;
	const members = [];
	for (let index = 0; index < 6; index += 1) {
		members.push(await deployment.addMember(instances[index % 2]));
	}
	const topicId = await members[0].publishRecord('topic', buildTopic());
	await Promise.all(members.map((member) => member.fetchChanges()));
	const totalPostCount = members.length * POST_COUNT_PER_MEMBER;
	const acknowledgedIds = [];

	async function callWithFailover(member, call) {
		if (member.url === survivingInstance.url) return call();
		return call().catch(() => {
			member.url = survivingInstance.url;
			return call();
		});
	}

	async function publishPosts(member) {
		for (let index = 0; index < POST_COUNT_PER_MEMBER; index += 1) {
			const post = buildPost(topicId);
			const recordId = await callWithFailover(member, () =>
				member.publishRecord('post', post),
			);
			acknowledgedIds.push(recordId);
			if (acknowledgedIds.length === totalPostCount / 3) await killedInstance.stop('SIGKILL');
		}
	}

	async function collectPostIds(member) {
		const recordIds = [];
		await waitUntil(async () => {
			const isWritingFinished = acknowledgedIds.length === totalPostCount;
			const page = await callWithFailover(member, () => member.fetchChangePage());
			recordIds.push(...page.changes.map(({ data }) => parseRecord(data).recordId));
			return isWritingFinished && !page.hasMore;
		});
		return recordIds;
	}

	const [idsByMember] = await Promise.all([
		Promise.all(members.map(collectPostIds)),
		Promise.all(members.map(publishPosts)),
	]);

	expect(new Set(acknowledgedIds).size).toBe(totalPostCount);
	for (const recordIds of idsByMember) expect(recordIds.sort()).toEqual(acknowledgedIds.sort());
});
