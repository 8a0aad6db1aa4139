import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { BackupFailureCode } from '@/domain/backup/automatic-backup';

export const FAILURE_MESSAGES: Record<BackupFailureCode, MessageDescriptor> = {
	'directory-unavailable': msg`Tare can’t reach the folder. Check its drive or card, or choose the folder again.`,
	'directory-refused': msg`The folder didn’t accept the copy. Check that it has room, or choose another.`,
	'not-verified': msg`The new copy didn’t read back whole, so your older ones were kept. Try again, or choose another folder.`,
	'storage-full': msg`This phone needs more free space to prepare a copy.`,
	interrupted: msg`Tare keeps closing before a copy is finished. Leave it open for a few minutes.`,
	unexpected: msg`Tare couldn’t prepare a copy. Try again, or export a backup yourself.`,
};
