import { stopApp } from '@/services/app/app';
import { closeBackup } from '@/services/backup/open-backup';
import { getExternalFiles } from '@test/support/automatic-backup';
import {
	createBackedUpPhone,
	createPhone,
	getFailureCode,
	listCopyDates,
	openCopy,
} from '@test/support/backed-up-phone';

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
