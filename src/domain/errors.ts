export class RecordNotFoundError extends Error {
	override readonly name = 'RecordNotFoundError';

	constructor(collectionName: string, id: string) {
		super(`${collectionName} has no row with id "${id}"`);
	}
}

/** Input that a form should have rejected reached a service. */
export class InvalidInputError extends Error {
	override readonly name = 'InvalidInputError';

	constructor(
		parameterName: string,
		readonly errors: readonly { readonly code: string }[],
	) {
		super(`${parameterName} is invalid: ${JSON.stringify(errors)}`);
	}
}

/** A transaction was not stored. Storage and memory are as they were before it. */
export class DatabaseWriteError extends Error {
	override readonly name = 'DatabaseWriteError';

	constructor(cause: unknown) {
		super(`the transaction was not stored: ${String(cause)}`, { cause });
	}
}

export class PhotoWriteError extends Error {
	override readonly name = 'PhotoWriteError';

	constructor(cause: unknown) {
		super(`the photo was not stored: ${String(cause)}`, { cause });
	}
}
