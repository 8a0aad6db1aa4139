import fc from 'fast-check';

import {
	exportArchive,
	MERGE,
	readJournalContent,
	REPLACE,
	restoreArchive,
} from '@test/support/backup';
import { journalArbitrary, writeJournal } from '@test/support/journal-arbitraries';
import { createTestDevice } from '@test/support/test-device';

const SEED = 5;

async function createDeviceWithJournal(journal) {
	const device = await createTestDevice();
	await writeJournal(device, journal);
	return device;
}

/** Fails every write after the first `writeCount`. Returns a function that ends the failures. */
function failWritesAfter({ fileSystem, keyValueStorage }, writeCount) {
	let attemptCount = 0;
	let isFailing = true;
	const shouldFailWrite = () => isFailing && ++attemptCount > writeCount;
	Object.assign(fileSystem, { shouldFailWrite });
	Object.assign(keyValueStorage, { shouldFailWrite });
	return () => {
		isFailing = false;
		return { hasFailed: attemptCount > writeCount };
	};
}

/** The two journals have no id in common. */
function combineContents(left, right) {
	const compareIds = (first, second) => first.id.localeCompare(second.id);
	return Object.fromEntries(
		Object.keys(left).map((name) => [name, [...left[name], ...right[name]].sort(compareIds)]),
	);
}

test('any journal is equal after an export, a restore on a new phone and a restart', async () => {
	await fc.assert(
		fc.asyncProperty(journalArbitrary, async (journal) => {
			const source = await createDeviceWithJournal(journal);
			const target = await createTestDevice({ displayName: null });

			await restoreArchive(target, await exportArchive(source));
			await target.restartApp();

			expect(readJournalContent(target)).toEqual(readJournalContent(source));
		}),
		{ seed: SEED, numRuns: 40 },
	);
});

test.each([MERGE, REPLACE])(
	'a $mode that fails at any write leaves the old data or the new, whole',
	async (options) => {
		await fc.assert(
			fc.asyncProperty(
				journalArbitrary,
				journalArbitrary,
				async (backupJournal, savedJournal) => {
					const source = await createDeviceWithJournal(backupJournal);
					const archive = await exportArchive(source);
					const backupContent = readJournalContent(source);

					for (let writeCount = 0, hasFailed = true; hasFailed; writeCount += 1) {
						const target = await createDeviceWithJournal(savedJournal);
						const oldContent = readJournalContent(target);
						const newContent =
							options === REPLACE
								? backupContent
								: combineContents(oldContent, backupContent);

						const endFailures = failWritesAfter(target.adapters, writeCount);
						const [{ status }] = await Promise.allSettled([
							restoreArchive(target, archive, options),
						]);
						({ hasFailed } = endFailures());
						await target.restartApp();

						const isRolledBack = hasFailed && status === 'rejected';
						expect(readJournalContent(target)).toEqual(
							isRolledBack ? oldContent : newContent,
						);
					}
				},
			),
			{ seed: SEED, numRuns: 4 },
		);
	},
);
