import type { FieldDef, FieldValues } from '@tare/protocol/field';
import type { ValueError } from '@tare/protocol/validate-values';

import type { LayoutError } from './sheet';

export interface ConvertedRow {
	readonly rowNumber: number;
	readonly measuredAt: number;
	/** Present if no date column is mapped. `measuredAt` is then the reference time. */
	readonly isUndated?: true;
	/** For a local time, the date and clock reading as if they were UTC. It is the same in every zone. */
	readonly wallTime?: number;
	readonly values: FieldValues;
	readonly note?: string;
}

export type RowError =
	| {
			readonly code: LayoutError | 'no-values' | 'note-too-long';
	  }
	| { readonly code: 'invalid-date' | 'future-date' | 'invalid-time'; readonly cellText: string }
	| {
			readonly code: 'invalid-value';
			readonly cellText: string;
			readonly field: FieldDef;
			readonly valueError: ValueError;
	  };

/** Keeps the cells that were valid, for the preview. */
export interface SkippedRow extends Omit<ConvertedRow, 'measuredAt'> {
	readonly measuredAt?: number;
	readonly errors: readonly RowError[];
}

/** Both lists are in file order. */
export interface Conversion {
	readonly rows: readonly ConvertedRow[];
	readonly skippedRows: readonly SkippedRow[];
}
