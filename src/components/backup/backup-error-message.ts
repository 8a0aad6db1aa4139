import { msg } from '@lingui/core/macro';

import type { TitledMessage } from '@/components/ui/titled-message';
import { BackupError, type BackupErrorCode } from '@/domain/backup/backup-error';

const MESSAGES: Record<BackupErrorCode, TitledMessage> = {
	'not-a-backup': {
		title: msg`This isn’t a Tare backup`,
		description: msg`Choose the ZIP file that Tare exported. If this is that file, it may not have copied completely.`,
	},
	'several-backups': {
		title: msg`This file holds several backups`,
		description: msg`Zip only the folder of the one you want, or choose the file that Tare exported.`,
	},
	'newer-version': {
		title: msg`Update Tare to restore this`,
		description: msg`A newer version of Tare made this backup. Nothing on this phone has changed.`,
	},
	damaged: {
		title: msg`This backup is damaged`,
		description: msg`Part of it is missing or unreadable. Try another copy. Nothing on this phone has changed.`,
	},
	'insufficient-space': {
		title: msg`Not enough free space`,
		description: msg`Unpacked, this backup is larger than the space left on this phone. Free some up, then try again.`,
	},
};

const READ_FAILURE_MESSAGE: TitledMessage = {
	title: msg`Couldn’t read the file`,
	description: msg`Try again, or choose another copy. Nothing on this phone has changed.`,
};

export function describeBackupError(error: unknown): TitledMessage {
	return error instanceof BackupError ? MESSAGES[error.code] : READ_FAILURE_MESSAGE;
}
