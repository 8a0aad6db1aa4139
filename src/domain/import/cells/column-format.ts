import type { ColonFormat } from '@/domain/parser/numeric-field';
import type { DecimalSeparator } from '@/domain/parser/readers/numeral';

import type { ColumnDateOrder } from './parse-date-time';

/** Decides the value of every ambiguous cell in one column. */
export interface ColumnFormat {
	readonly decimalSeparator: DecimalSeparator;
	readonly dateOrder: ColumnDateOrder;
	readonly colonFormat: ColonFormat;
	/** The unit of a number that states none. Defaults to the field's unit; empty if the field had none. */
	readonly unit: string | undefined;
}
