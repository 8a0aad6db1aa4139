import { findEnabledBackup } from '@/services/automatic-backup/automatic-backup-settings';
import { openBackup } from '@/services/backup/open-backup';
import { storePhotoBytes } from '@/services/entry/photo-service';

import { enableBackup, getExternalFiles } from './automatic-backup';
import { createTestDevice } from './test-device';
import { createPreviewZipArchive } from '../../dev/stand-ins/zip-archive';

/** The preview's archives have real AES-256, unlike the fake's. */
export async function createPhone(options) {
	const device = await createTestDevice(options);
	device.adapters.zipArchive = createPreviewZipArchive(device.adapters.fileSystem);
	return device;
}

/** Has one entry with a photo, and its first copy, of 9 January. */
export async function createBackedUpPhone() {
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

export function listCopyDates(device) {
	return [...getExternalFiles(device).keys()].map((name) => /2027-(\d\d-\d\d)/.exec(name)[1]);
}

export function getNewestCopy(device) {
	return [...getExternalFiles(device).values()].at(-1);
}

export function getFailureCode(device) {
	return findEnabledBackup(device.state).attempts?.failureCode;
}

export function openCopy({ adapters }, archive, recoveryCode) {
	return openBackup(adapters, adapters.fileSystem.addCachedFile(archive), { recoveryCode });
}
