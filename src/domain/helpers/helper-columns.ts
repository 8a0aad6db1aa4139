import { hasTotal } from '@/domain/aggregation';
import { type Column, getColumns, getHeadlineColumns, isNumericField } from '@/domain/columns';
import type { Helper, StatKind } from '@/domain/helper';
import { ENTRY_COUNT_COLUMN, getSeriesKind } from '@/domain/series/series';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

/**
 * Returns the columns that a helper of `kind`, or of any kind, can read; an alert cannot count.
 * Includes hidden fields, which keep their values and their helpers.
 */
export function listHelperColumns(topic: TopicSnapshot, kind?: Helper['kind']): Column[] {
	const hiddenFields = topic.fields.filter(({ isHidden }) => isHidden);
	return [...getColumns(topic), ENTRY_COUNT_COLUMN, ...hiddenFields].filter((column) =>
		kind === 'alert' ? isNumericField(column) : getSeriesKind(column) !== 'none',
	);
}

export function findHelperColumn(
	topic: TopicSnapshot,
	{ kind, fieldId }: Pick<Helper, 'kind' | 'fieldId'>,
): Column | undefined {
	return listHelperColumns(topic, kind).find(({ id }) => id === fieldId);
}

/** Returns undefined only for an alert in a topic without a numeric field. */
export function findDefaultHelperColumn(
	topic: TopicSnapshot,
	kind: Helper['kind'],
): Column | undefined {
	return getHeadlineColumns(topic).find(isNumericField) ?? listHelperColumns(topic, kind)[0];
}

/** Returns the figures that are meaningful for `column`, its default first. */
export function listHelperStats(column: Column): readonly [StatKind, ...StatKind[]] {
	if (getSeriesKind(column) === 'count') return ['sum', 'mean'];
	return hasTotal(column)
		? ['mean', 'min', 'max', 'sum', 'last']
		: ['mean', 'min', 'max', 'last'];
}
