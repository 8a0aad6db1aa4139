import type { BackupFailureCode } from '@/domain/backup/automatic-backup';

export const FAILURE_MESSAGES: Record<BackupFailureCode, string> = {
	'directory-unavailable':
		'Tare can’t reach the folder. Check its drive or card, or choose the folder again.',
	'directory-refused':
		'The folder didn’t accept the copy. Check that it has room, or choose another.',
	'not-verified':
		'The new copy didn’t read back whole, so your older ones were kept. Try again, or choose another folder.',
	'storage-full': 'This phone needs more free space to prepare a copy.',
	interrupted: 'Tare keeps closing before a copy is finished. Leave it open for a few minutes.',
	unexpected: 'Tare couldn’t prepare a copy. Try again, or export a backup yourself.',
};
