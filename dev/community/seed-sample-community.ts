import { deriveRecordId } from '@tare/protocol/community/records';
import { type Signer, signRecord } from '@tare/protocol/community/signatures';
import { DAY_MS } from '@tare/protocol/time';

import { createSampleSigners } from './sample-members';
import {
	buildSampleRecords,
	buildTopicSnapshot,
	createSampleId,
	HISTORY_DAY_COUNT,
	type SampleRecord,
} from './sample-records';
import { SAMPLE_TOPICS } from './sample-topics';
import type { ServiceContext } from '../../server/src/services/context';
import { createInvitation } from '../../server/src/services/invitation-service';
import { joinCommunity, joinTopic } from '../../server/src/services/member-service';
import { publishRecord } from '../../server/src/services/record-service';

/** Returns a function that looks a member's signer up by name. */
async function addSampleMembers(context: ServiceContext): Promise<(name: string) => Signer> {
	const signers = createSampleSigners(context.community.origin);
	const { token } = await createInvitation(context, {
		lifetimeDays: 1,
		maxUseCount: signers.size,
	});
	for (const [displayName, signer] of signers) {
		const { publicKey } = signer.keyPair;
		await joinCommunity(context, { publicKey, displayName, invitationToken: token });
	}

	return (name) => {
		const signer = signers.get(name);
		if (!signer) throw new RangeError(`name must be a sample member's, received ${name}`);
		return signer;
	};
}

/** Writes through the real services, with their clock set back to the time of each record. */
export async function seedSampleCommunity(context: ServiceContext): Promise<void> {
	const currentTime = context.getCurrentTime();
	const createdAt = currentTime - (HISTORY_DAY_COUNT + 1) * DAY_MS;
	const getContextAt = (time: number): ServiceContext => ({
		...context,
		getCurrentTime: () => time,
	});
	const getSigner = await addSampleMembers(getContextAt(createdAt));
	const getMemberKey = (name: string): string => getSigner(name).keyPair.publicKey;

	function publishSample({ kind, payload, authorName, receivedAt }: SampleRecord): Promise<void> {
		const record = signRecord(kind, payload, getSigner(authorName));
		return publishRecord(getContextAt(receivedAt), record.authorKey, record);
	}

	const records: SampleRecord[] = [];
	for (const topic of SAMPLE_TOPICS) {
		const [authorName] = topic.memberNames;
		const payload = { id: createSampleId(topic, 'topic'), snapshot: buildTopicSnapshot(topic) };
		await publishSample({ kind: 'topic', payload, authorName, receivedAt: createdAt });

		const topicId = deriveRecordId('topic', getMemberKey(authorName), payload.id);
		for (const name of topic.memberNames) {
			await joinTopic(context, getMemberKey(name), topicId);
		}
		records.push(...buildSampleRecords({ topic, topicId, currentTime, getMemberKey }));
	}

	records.sort((left, right) => left.receivedAt - right.receivedAt);
	for (const record of records) await publishSample(record);
}
