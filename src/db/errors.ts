export type UnreadableReason = 'newer-version' | 'missing-key' | 'damaged';

/** The stored data exists, but this release cannot read all of it. */
export class UnreadableDatabaseError extends Error {
	override readonly name = 'UnreadableDatabaseError';

	constructor(
		readonly reason: UnreadableReason,
		message: string,
		options?: ErrorOptions,
	) {
		super(message, options);
	}
}

export class DatabaseClosedError extends Error {
	override readonly name = 'DatabaseClosedError';

	constructor() {
		super('the database is closed');
	}
}
