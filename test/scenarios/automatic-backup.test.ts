import { RecoveryCodeError } from '@/domain/backup/backup-error';
import { deleteAccount, startApp, stopApp } from '@/services/app/app';
import {
	disableAutomaticBackup,
	findEnabledBackup,
} from '@/services/automatic-backup/automatic-backup-settings';
import { closeBackup, openBackup } from '@/services/backup/open-backup';
import { restoreBackup } from '@/services/backup/restore-backup';
import { deleteEntry, saveEntry } from '@/services/entry/entry-service';
import { storePhotoBytes } from '@/services/entry/photo-service';
import { deleteEntries } from '@/services/repair/bulk-service';
import { deleteTopic, updateTopic } from '@/services/topic/topic-service';
import { enableBackup, getExternalFiles } from '@test/support/automatic-backup';
import { exportArchive, readJournalContent, REPLACE, restoreArchive } from '@test/support/backup';
import { buildEntry } from '@test/support/builders';
import { quarantineValues } from '@test/support/recovery';
import { createTestDevice } from '@test/support/test-device';
import { waitUntil } from '@test/support/wait-until';

import { createPreviewZipArchive } from '../../dev/stand-ins/zip-archive';

/** The preview's archives have real AES-256, unlike the fake's. */
async function createPhone(options) {
	const device = await createTestDevice(options);
	device.adapters.zipArchive = createPreviewZipArchive(device.adapters.fileSystem);
	return device;
}

/** Has one entry with a photo, and its first copy, of 9 January. */
async function createBackedUpPhone() {
	const device = await createPhone();
	const topic = await device.addTopic({ name: 'Migraine' });
	const photoFileName = await storePhotoBytes(device.adapters, Uint8Array.of(1, 2, 3));
	const entry = await device.addEntry(topic, { Dose: 18 }, { photoFileName });
	const recoveryCode = await enableBackup(device);

	async function logDays(dayCount) {
		for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
			device.adapters.clock.advanceDays(1);
			const [currentTopic = await device.addTopic()] = device.state.topics.values();
			await device.addEntry(currentTopic, { Dose: 18 });
			await device.services.backups.runBackup();
		}
	}

	return { device, topic, entry, recoveryCode, logDays };
}

function listCopyDates(device) {
	return [...getExternalFiles(device).keys()].map((name) => /2027-(\d\d-\d\d)/.exec(name)[1]);
}

function getNewestCopy(device) {
	return [...getExternalFiles(device).values()].at(-1);
}

function getFailureCode(device) {
	return findEnabledBackup(device.state).attempts?.failureCode;
}

function openCopy({ adapters }, archive, recoveryCode) {
	return openBackup(adapters, adapters.fileSystem.addCachedFile(archive), { recoveryCode });
}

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

		test('abandons it if the app stops', async () => {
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

describe('a failure', () => {
	test('of verification removes the new copy and no old one', async () => {
		const { device, logDays } = await createBackedUpPhone();
		await logDays(2);
		const { externalStorage, fileSystem } = device.adapters;
		externalStorage.exportArchive = async (_reference, fileName, sourceUri) => {
			const bytes = await fileSystem.readBytes(sourceUri);
			getExternalFiles(device).set(fileName, bytes.slice().fill(0, 100, 400));
		};

		await logDays(1);

		expect(listCopyDates(device)).toEqual(['01-09', '01-10', '01-11']);
		expect(getFailureCode(device)).toBe('not-verified');
	});

	test.each([
		['directory-unavailable', ({ externalStorage }) => externalStorage.directories.clear()],
		[
			'directory-refused',
			({ externalStorage }) =>
				jest.spyOn(externalStorage, 'exportArchive').mockRejectedValue(new Error()),
		],
		['storage-full', ({ fileSystem }) => (fileSystem.freeByteLength = 30e6)],
	])('is stored as %s', async (expectedCode, causeFailure) => {
		const { device, logDays } = await createBackedUpPhone();
		causeFailure(device.adapters);

		await logDays(1);

		expect(getFailureCode(device)).toBe(expectedCode);
	});
});

describe('a kill', () => {
	const WRITE_METHOD_NAMES = {
		keyValueStorage: ['setMany', 'removeMany'],
		fileSystem: ['writeFile', 'deletePath'],
		externalStorage: ['exportArchive', 'deleteFile'],
	};

	function listPersistentMaps(device) {
		const { keyValueStorage, secureStorage, fileSystem } = device.adapters;
		return [
			keyValueStorage.values,
			secureStorage.secrets,
			fileSystem.files,
			getExternalFiles(device),
		];
	}

	/** Returns a list that receives what a kill would leave after each write, and in mid-copy. */
	function recordDiskImages(device) {
		const images = [];
		const recordImage = () =>
			images.push(listPersistentMaps(device).map((map) => new Map(map)));
		for (const [adapterName, methodNames] of Object.entries(WRITE_METHOD_NAMES)) {
			const adapter = device.adapters[adapterName];
			for (const methodName of methodNames) {
				const callMethod = adapter[methodName];
				adapter[methodName] = async (...parameters) => {
					if (methodName === 'exportArchive') {
						getExternalFiles(device).set(parameters[1], Buffer.from('PK'));
						recordImage();
					}
					await callMethod(...parameters);
					recordImage();
				};
			}
		}
		return images;
	}

	async function bootDiskImage(image, clock) {
		const device = await createPhone({ displayName: null, clock });
		await stopApp(device.app);
		listPersistentMaps(device).forEach((map, index) => {
			map.clear();
			for (const [key, value] of image[index]) map.set(key, value);
		});
		await device.restartApp();
		return device;
	}

	async function listReadableEntryCounts(device, recoveryCode) {
		const entryCounts = [];
		for (const archive of getExternalFiles(device).values()) {
			const backup = await openCopy(device, archive, recoveryCode).catch(() => undefined);
			if (!backup) continue;
			entryCounts.push(backup.entries.length);
			await closeBackup(device.adapters, backup);
		}
		return entryCounts;
	}

	test('at any write loses no copy, and the next run completes the backup', async () => {
		const { device, topic, recoveryCode, logDays } = await createBackedUpPhone();
		await logDays(2);
		device.adapters.clock.advanceDays(1);
		await device.addEntry(topic, { Dose: 18 });
		const images = recordDiskImages(device);
		await device.services.backups.runBackup();
		expect(images.length).toBeGreaterThan(20);

		for (const image of images) {
			const killedDevice = await bootDiskImage(image, device.adapters.clock);
			expect(killedDevice.state.entries.size).toBe(4);
			expect([
				[1, 2, 3],
				[1, 2, 3, 4],
				[1, 3, 4],
			]).toContainEqual(await listReadableEntryCounts(killedDevice, recoveryCode));

			await killedDevice.services.backups.runBackup();

			expect(listCopyDates(killedDevice)).toEqual(['01-09', '01-11', '01-12']);
			expect(await listReadableEntryCounts(killedDevice, recoveryCode)).toEqual([1, 3, 4]);
		}
	});

	test('during three attempts in a row counts as a failure', async () => {
		const fixture = await createBackedUpPhone();
		let { device } = fixture;
		const { clock } = device.adapters;
		clock.advanceDays(1);
		await device.addEntry(fixture.topic, { Dose: 18 });

		const failureCodes = [];
		while (failureCodes.length < 3) {
			const images = recordDiskImages(device);
			await device.services.backups.runBackup();
			device = await bootDiskImage(images[0], clock);
			failureCodes.push(getFailureCode(device));
		}

		expect(failureCodes).toEqual([undefined, undefined, 'interrupted']);
	});
});
