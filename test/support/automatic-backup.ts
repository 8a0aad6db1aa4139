import {
	enableAutomaticBackup,
	getOrCreateRecoveryCode,
} from '@/services/automatic-backup/automatic-backup-settings';

/** Turns automatic backup on and waits for its first copy. Resolves to the recovery code. */
export async function enableBackup({ adapters, services }) {
	const recoveryCode = getOrCreateRecoveryCode(services);
	const directory = await adapters.externalStorage.pickDirectory();
	await enableAutomaticBackup(services, { directory, recoveryCode });
	await services.backups.runBackup();
	return recoveryCode;
}

/** Returns the directory's bytes by file name, in the order of writing. */
export function getExternalFiles({ adapters }) {
	return adapters.externalStorage.directories.get('Backups');
}
