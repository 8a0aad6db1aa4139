export type SpreadsheetErrorCode =
	| 'empty'
	| 'damaged'
	| 'encrypted'
	| 'unsupported'
	| 'unbalanced-quotes'
	| 'file-too-large'
	| 'unzipped-too-large'
	| 'too-many-rows'
	| 'too-many-columns';

/** A file that cannot be imported at all. */
export class SpreadsheetError extends Error {
	override readonly name = 'SpreadsheetError';

	constructor(
		readonly code: SpreadsheetErrorCode,
		message: string,
		readonly rowNumber?: number,
	) {
		super(message);
	}
}

export function assertWithinLimit(
	code: SpreadsheetErrorCode,
	parameterName: string,
	value: number,
	limit: number,
): void {
	if (value <= limit) return;
	throw new SpreadsheetError(
		code,
		`${parameterName} must be at most ${limit}, received ${value}`,
	);
}
