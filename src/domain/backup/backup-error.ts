export type BackupErrorCode =
	'not-a-backup' | 'several-backups' | 'newer-version' | 'damaged' | 'insufficient-space';

/** The archive cannot be restored. Nothing has been changed. */
export class BackupError extends Error {
	override readonly name = 'BackupError';

	constructor(
		readonly code: BackupErrorCode,
		message: string,
		options?: ErrorOptions,
	) {
		super(message, options);
	}
}

/** The archive is encrypted, and its recovery code is absent or wrong. */
export class RecoveryCodeError extends Error {
	override readonly name = 'RecoveryCodeError';
}
