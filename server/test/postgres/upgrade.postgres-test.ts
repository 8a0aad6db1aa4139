import { readFileSync } from 'node:fs';
import path from 'node:path';

import recording from '@test/fixtures/formats/community-database-v1.json';

import { deleteExpiredData } from '../../src/services/cleanup-service';
import { createRecordedClient, omitCursor } from '../support/recorded-members';
import { startCommunity } from '../support/test-community';
import { openTestDatabase } from '../support/test-postgres-store';

const DUMP_PATH = path.join(__dirname, '../../../test/fixtures/formats/community-database-v1.sql');

describe('a database that version 1.0 wrote', () => {
	let community, author, reader;

	beforeEach(async () => {
		const { store } = await openTestDatabase(readFileSync(DUMP_PATH));
		community = await startCommunity({ store });
		[author, reader] = [0, 1].map((memberIndex) =>
			createRecordedClient(community, memberIndex),
		);
		for (const member of [author, reader]) await member.renewSession();
	});

	test('gives the responses that 1.0 gave, also to a cursor of 1.0', async () => {
		for (const read of recording.reads) {
			expect(omitCursor(await reader.callRoute('GET', read.path))).toEqual(
				omitCursor(read.response),
			);
		}
	});

	test('keeps its photo', async () => {
		const content = await reader.callRoute('GET', recording.photo.path);

		expect(content.toString('base64')).toBe(recording.photo.base64);
	});

	test('stops counting withdrawn and replaced posts towards the quota', async () => {
		const usedByteLength = await community.context.store.runTransaction((transaction) =>
			transaction.addStorageUsage(author.publicKey, 0),
		);

		// 1 KB for each of 4 records and 3 envelopes, and their content. The dump has 10,443 bytes.
		expect(usedByteLength).toBe(7 * 1024 + 1674);
	});

	test('closes what a departed member left behind at the next cleanup', async () => {
		author.apiVersion = 2;
		await author.fetchChanges();

		await deleteExpiredData(community.context);

		expect(await author.fetchChanges()).toMatchObject([
			{ type: 'envelope-failure', data: { code: 'recipient-left' } },
			{ type: 'removal', data: { kind: 'request' } },
		]);
	});
});
