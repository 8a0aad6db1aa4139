import { RecoveryCodeError } from '@/domain/backup/backup-error';
import { deleteAccount, startApp, stopApp } from '@/services/app/app';
import {
	disableAutomaticBackup,
	findEnabledBackup,
} from '@/services/automatic-backup/automatic-backup-settings';
import { restoreBackup } from '@/services/backup/restore-backup';
import { deleteEntry, saveEntry } from '@/services/entry/entry-service';
import { deleteEntries } from '@/services/repair/bulk-service';
import { deleteTopic, updateTopic } from '@/services/topic/topic-service';
import { enableBackup, getExternalFiles } from '@test/support/automatic-backup';
import {
	createBackedUpPhone,
	createPhone,
	getNewestCopy,
	listCopyDates,
	openCopy,
} from '@test/support/backed-up-phone';
import { exportArchive, readJournalContent, REPLACE, restoreArchive } from '@test/support/backup';
import { buildEntry } from '@test/support/builders';
import { quarantineValues } from '@test/support/recovery';
import { waitUntil } from '@test/support/wait-until';

describe('a copy', () => {
	test('restores on a fresh phone with the code', async () => {
		const { device, recoveryCode } = await createBackedUpPhone();
		const freshDevice = await createPhone({ displayName: null });

		const backup = await openCopy(freshDevice, getNewestCopy(device), recoveryCode);
		await restoreBackup(freshDevice.services, backup, REPLACE);

		expect(readJournalContent(freshDevice)).toEqual(readJournalContent(device));
	});

	test.each([
		['a wrong code', 'AAAA-AAAA-AAAA-AAAA-AAAA-AAAA'],
		['no code', undefined],
	])('refuses %s', async (_description, recoveryCode) => {
		const { device } = await createBackedUpPhone();

		const opening = openCopy(device, getNewestCopy(device), recoveryCode);

		await expect(opening).rejects.toThrow(RecoveryCodeError);
	});

	test('encrypts every file, under a name that reveals no topic', async () => {
		const { device, entry } = await createBackedUpPhone();
		const { fileSystem, zipArchive } = device.adapters;

		const items = await zipArchive.listItems(fileSystem.addCachedFile(getNewestCopy(device)));

		expect(items.every(({ isEncrypted }) => isEncrypted)).toBe(true);
		expect(items.map(({ path }) => path).sort()).toEqual([
			'csv/topic-1.csv',
			'entries/1.json',
			`photos/${entry.id}.jpg`,
			'tare-backup.json',
		]);
	});

	test('leaves no temporary file on the phone', async () => {
		const { fileSystem } = (await createBackedUpPhone()).device.adapters;

		expect(await fileSystem.listNames(fileSystem.cacheDirectoryUri)).toEqual([]);
	});

	test('remains after the account is deleted', async () => {
		const { device } = await createBackedUpPhone();

		await deleteAccount(device.app);

		expect(listCopyDates(device)).toEqual(['01-09']);
		expect(device.adapters.externalStorage.releaseDirectories).toHaveBeenLastCalledWith(
			undefined,
		);
	});
});

describe('the schedule', () => {
	test('writes no second copy on one day', async () => {
		const { device, topic } = await createBackedUpPhone();
		await device.addEntry(topic, { Dose: 19 });

		await device.services.backups.runBackup();

		expect(listCopyDates(device)).toEqual(['01-09']);
	});

	test('writes no copy of an unchanged journal, even after a restart', async () => {
		const { device } = await createBackedUpPhone();
		device.adapters.clock.advanceDays(5);
		await device.restartApp();

		await device.services.backups.runBackup();

		expect(listCopyDates(device)).toEqual(['01-09']);
	});

	test.each([
		['an edit', (services, { entry }) => saveEntry(services, { ...entry, rawText: 'Edited' })],
		['a deletion', (services, { entry }) => deleteEntry(services, entry.id)],
		[
			'a renamed topic',
			(services, { topic }) => updateTopic(services, topic.id, { ...topic, name: 'Head' }),
		],
	])('writes a copy on the day after %s', async (_description, changeJournal) => {
		const fixture = await createBackedUpPhone();
		const { device } = fixture;
		await changeJournal(device.services, fixture);
		device.adapters.clock.advanceDays(1);

		await device.services.backups.runBackup();

		expect(listCopyDates(device)).toEqual(['01-09', '01-10']);
	});

	test('writes nothing in the background', async () => {
		const { device, logDays } = await createBackedUpPhone();
		device.adapters.appLifecycle.setForeground(false);

		await logDays(1);

		expect(listCopyDates(device)).toEqual(['01-09']);
	});

	describe('when the app leaves the foreground before a copy is ready', () => {
		async function startPausedBackup() {
			const { device, logDays } = await createBackedUpPhone();
			const { appLifecycle, zipArchive } = device.adapters;
			const { createArchive } = zipArchive;
			zipArchive.createArchive = (...parameters) => {
				appLifecycle.setForeground(false);
				return createArchive(...parameters);
			};
			const subscribeToForeground = jest.spyOn(appLifecycle, 'subscribeToForeground');
			const backupRun = logDays(1);
			await waitUntil(() => subscribeToForeground.mock.calls.length > 0);
			return { device, backupRun };
		}

		test('writes it on the return', async () => {
			const { device, backupRun } = await startPausedBackup();

			device.adapters.appLifecycle.setForeground(true);
			await backupRun;

			expect(listCopyDates(device)).toEqual(['01-09', '01-10']);
		});

		test('aborts it if the app stops', async () => {
			const { device } = await startPausedBackup();

			await stopApp(device.app);

			expect(listCopyDates(device)).toEqual(['01-09']);
		});
	});

	describe('with entries that load after start-up', () => {
		async function createLargeJournal() {
			const { device, topic } = await createBackedUpPhone();
			const entries = Array.from({ length: 600 }, (_item, index) =>
				buildEntry(topic, { Dose: 18 }, { measuredAt: index }),
			);
			await device.putRows('entries', entries);
			device.adapters.clock.advanceDays(1);
			await stopApp(device.app);
			return device;
		}

		test('waits for all of them', async () => {
			const device = await createLargeJournal();
			await startApp(device.app);
			expect(device.state.isFullyLoaded).toBe(false);

			await device.services.backups.runBackup();

			expect(findEnabledBackup(device.state).copies.at(-1).entryCount).toBe(601);
		});

		test('writes nothing if the load fails', async () => {
			const device = await createLargeJournal();
			await startApp(device.app);
			jest.spyOn(device.adapters.keyValueStorage, 'getMany').mockRejectedValue(new Error());

			await device.services.backups.runBackup();

			expect(listCopyDates(device)).toEqual(['01-09']);
		});
	});

	test('saves an entry while a copy is being written', async () => {
		const { device, topic, logDays } = await createBackedUpPhone();
		const { externalStorage } = device.adapters;
		const { exportArchive } = externalStorage;
		externalStorage.exportArchive = async (...parameters) => {
			await device.addEntry(topic, { Dose: 20 });
			await exportArchive(...parameters);
		};

		await logDays(1);

		expect(device.state.entries.size).toBe(3);
		expect(findEnabledBackup(device.state).copies.at(-1).entryCount).toBe(2);
	});

	test('keeps the code and the copies when it is turned off and on again', async () => {
		const { device, recoveryCode } = await createBackedUpPhone();
		await disableAutomaticBackup(device.services);

		expect(await enableBackup(device)).toBe(recoveryCode);
		expect(listCopyDates(device)).toEqual(['01-09']);
	});
});

describe('retention', () => {
	test('keeps the two newest copies, one a month old and its successor', async () => {
		const { device, logDays } = await createBackedUpPhone();

		await logDays(50);

		expect(listCopyDates(device)).toEqual(['01-29', '02-18', '02-27', '02-28']);
	});

	test.each([
		['a salvage', ({ device }) => quarantineValues(device, 'entries')],
		[
			'a Replace',
			async ({ device }) =>
				restoreArchive(device, await exportArchive(await createPhone()), REPLACE),
		],
		[
			'a bulk deletion',
			({ device }) => deleteEntries(device.services, [...device.state.entries.keys()]),
		],
		['the deletion of a topic', ({ device, topic }) => deleteTopic(device.services, topic.id)],
	])('keeps the last copy before %s', async (_description, loseEntries) => {
		const fixture = await createBackedUpPhone();
		await fixture.logDays(2);

		await loseEntries(fixture);
		await fixture.logDays(4);

		expect(listCopyDates(fixture.device)).toEqual(['01-09', '01-11', '01-14', '01-15']);
	});

	test('touches no other file, not even the copy of another phone', async () => {
		const { device, logDays } = await createBackedUpPhone();
		const otherFiles = [
			['notes.txt', Uint8Array.of(1)],
			...getExternalFiles((await createBackedUpPhone()).device),
		];
		for (const [name, bytes] of otherFiles) getExternalFiles(device).set(name, bytes);

		await logDays(4);

		expect([...getExternalFiles(device)]).toEqual(expect.arrayContaining(otherFiles));
	});

	test('does not count a copy that the user deleted', async () => {
		const { device, logDays } = await createBackedUpPhone();
		await logDays(2);
		getExternalFiles(device).delete([...getExternalFiles(device).keys()].at(-1));

		await logDays(1);

		expect(listCopyDates(device)).toEqual(['01-09', '01-10', '01-12']);
	});
});
