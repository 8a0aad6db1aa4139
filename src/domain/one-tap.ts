import type { FieldDef, FieldValue } from '@tare/protocol/field';

import { type Column, getColumns, getColumnValues, getHeadlineColumns } from './columns';
import type { Entry } from './entry';
import { ENTRY_COUNT_COLUMN, getSeriesKind } from './series/series';
import type { Topic } from './topic';

interface OneTapIncrement {
	readonly column: Column;
	readonly amount: number;
}

/** Returns the total that one tap increases: an amount, a count of yeses, or else the entry count. */
export function getOneTapIncrement(topic: Topic): OneTapIncrement {
	const columns = [...getHeadlineColumns(topic), ...getColumns(topic)];
	const added = getColumnValues(columns, topic.oneTapValues ?? {}).find(
		({ column, value }) => value === true || getSeriesKind(column) === 'amount',
	);
	return { column: added?.column ?? ENTRY_COUNT_COLUMN, amount: Number(added?.value ?? 1) };
}

function matchesOneTapValue(
	field: FieldDef,
	value?: FieldValue,
	oneTapValue?: FieldValue,
): boolean {
	return field.meaning === 'amount' ? typeof value === typeof oneTapValue : value === oneTapValue;
}

/**
 * Whether `entry` is an own one with only what one tap records. Its amounts can be any, so that changing
 * `topic.oneTapValues` from 250 ml to 300 ml does not exclude the earlier entries.
 */
export function isOneTapEntry({ fields, oneTapValues }: Topic, entry: Entry): boolean {
	if (!oneTapValues || entry.origin !== 'own' || entry.rawText || entry.photoFileName)
		return false;
	return fields.every((field) =>
		matchesOneTapValue(field, entry.values[field.id], oneTapValues[field.id]),
	);
}
