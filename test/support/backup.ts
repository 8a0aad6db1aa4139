import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { exportBackup } from '@/services/backup/export-backup';
import { closeBackup, openBackup } from '@/services/backup/open-backup';
import { restoreBackup } from '@/services/backup/restore-backup';
import { getPhotoUri } from '@/services/entry/photo-service';
import { receiveDirectPayload } from '@/services/sharing/receive-direct-payload';

import { buildEntry, buildTopic } from './builders';

export const MERGE = { mode: 'merge', includesDeleted: false };
export const REPLACE = { mode: 'replace' };

/** Resolves to the bytes of a new backup of `device`. */
export async function exportArchive(device) {
	await exportBackup(device.services);
	return device.adapters.documentPicker.savedDocuments.at(-1).content;
}

export function openArchive({ adapters }, archive) {
	return openBackup(adapters, adapters.fileSystem.addCachedFile(archive));
}

export async function restoreArchive(device, archive, options = MERGE) {
	const backup = await openArchive(device, archive);
	try {
		return await restoreBackup(device.services, backup, options);
	} finally {
		await closeBackup(device.adapters, backup);
	}
}

/** Returns the content of every file in `archive` as one string. */
export function readArchiveText(archive) {
	return Object.values(unzipSync(archive))
		.map((bytes) => strFromU8(bytes))
		.join('\n');
}

/** Returns a copy of `archive` after `editFiles` has changed its bytes by path. */
export function editArchive(archive, editFiles) {
	const files = unzipSync(archive);
	editFiles(files);
	return zipSync(files);
}

export function editArchiveJson(archive, path, editValue) {
	return editArchive(archive, (files) => {
		const value = JSON.parse(strFromU8(files[path]));
		editValue(value);
		files[path] = strToU8(JSON.stringify(value));
	});
}

export function receiveText({ services, adapters }, sender, text) {
	const record = {
		kind: 'text',
		messageId: adapters.cryptography.createUuid(),
		sentAt: adapters.clock.getTime(),
		text,
	};
	return receiveDirectPayload(services, sender, { record });
}

/** Delivers an attached Coffee entry with `note`. */
export function receiveEntry({ services, adapters }, sender, note) {
	const topic = buildTopic();
	const entry = { ...buildEntry(topic, { Dose: 15 }), topic, note };
	const record = {
		kind: 'attachment',
		messageId: adapters.cryptography.createUuid(),
		sentAt: adapters.clock.getTime(),
		entry,
	};
	return receiveDirectPayload(services, sender, { record });
}

function sortById(rows) {
	return [...rows].sort((left, right) => left.id.localeCompare(right.id));
}

/** Returns what a backup preserves, without the author key, revisions and photo file names. */
export function readJournalContent({ state, adapters }) {
	const entries = sortById(state.entries.values()).map((entry) => ({
		...entry,
		authorKey: undefined,
		revision: undefined,
		photoFileName: undefined,
		photo: entry.photoFileName && [
			...adapters.fileSystem.files.get(getPhotoUri(adapters, entry.photoFileName)),
		],
	}));
	const collections = ['topics', 'helpers', 'reminders', 'conversations', 'messages'].map(
		(name) => [name, sortById(state[name].values())],
	);
	return { entries, ...Object.fromEntries(collections) };
}
