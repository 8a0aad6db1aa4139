import { BackupError, type BackupErrorCode } from '@/domain/backup/backup-error';

interface ErrorMessage {
	readonly title: string;
	readonly description: string;
}

const MESSAGES: Record<BackupErrorCode, ErrorMessage> = {
	'not-a-backup': {
		title: 'This isn’t a Tare backup',
		description:
			'Choose the ZIP file that Tare exported. If this is that file, it may not have copied completely.',
	},
	'several-backups': {
		title: 'This file holds several backups',
		description:
			'Zip only the folder of the one you want, or choose the file that Tare exported.',
	},
	'newer-version': {
		title: 'Update Tare to restore this',
		description: 'A newer version of Tare made this backup. Nothing on this phone has changed.',
	},
	damaged: {
		title: 'This backup is damaged',
		description:
			'Part of it is missing or unreadable. Try another copy. Nothing on this phone has changed.',
	},
	'insufficient-space': {
		title: 'Not enough free space',
		description:
			'Unpacked, this backup is larger than the space left on this phone. Free some up, then try again.',
	},
};

const READ_FAILURE_MESSAGE: ErrorMessage = {
	title: 'Couldn’t read the file',
	description: 'Try again, or choose another copy. Nothing on this phone has changed.',
};

export function describeBackupError(error: unknown): ErrorMessage {
	return error instanceof BackupError ? MESSAGES[error.code] : READ_FAILURE_MESSAGE;
}
