import type { BackupFailureCode } from '@/domain/backup/automatic-backup';

export class BackupStepError extends Error {
	override readonly name = 'BackupStepError';

	constructor(
		readonly code: BackupFailureCode,
		options?: ErrorOptions,
	) {
		super(`the automatic backup failed with code "${code}"`, options);
	}
}

/** Returns a rejection handler that attributes the error to a step. */
export function rethrowAs(code: BackupFailureCode): (cause: unknown) => never {
	return (cause) => {
		throw new BackupStepError(code, { cause });
	};
}
