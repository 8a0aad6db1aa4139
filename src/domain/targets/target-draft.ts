import { type Column, isNumericField } from '@/domain/columns';
import type { TargetInput, TargetPeriod } from '@/domain/helper';
import { listHelperColumns } from '@/domain/helpers/helper-columns';
import { formatFieldInput, parseFieldInput } from '@/domain/parser/field-input';
import type { ParseOptions } from '@/domain/parser/parse-result';
import { getSeriesKind, isAdditive } from '@/domain/series/series';
import type { Topic } from '@/domain/topic';

import { canTargetAlert } from './target-alert';
import type { ColumnTarget } from './topic-targets';

/** The editor's state for one column. Without any text, the column has no target. */
export interface TargetDraft {
	readonly column: Column;
	readonly period: TargetPeriod;
	readonly minText: string;
	readonly maxText: string;
	readonly hasAlert: boolean;
}

/** Returns the field that a bound is typed as. A count's bounds are plain numbers. */
export function getBoundField(column: Column): Column {
	return isNumericField(column) ? column : { ...column, type: 'number', min: 0 };
}

function getDefaultPeriod(column: Column): TargetPeriod {
	if (getSeriesKind(column) === 'meter') return 'month';
	return isAdditive(column) ? 'day' : 'entry';
}

/** Returns a draft for each column that can have a target, and for a hidden one that has one. */
export function createTargetDrafts(
	topic: Topic,
	targets: readonly ColumnTarget[],
	locale: string,
): TargetDraft[] {
	return listHelperColumns(topic).flatMap((column) => {
		const target = targets.find((saved) => saved.column.id === column.id)?.target;
		if (column.isHidden && !target) return [];

		const formatInput = (bound: number | undefined): string =>
			bound === undefined ? '' : formatFieldInput(getBoundField(column), bound, locale);
		return {
			column,
			period: target?.period ?? getDefaultPeriod(column),
			minText: formatInput(target?.min),
			maxText: formatInput(target?.max),
			hasAlert: target?.hasAlert ?? false,
		};
	});
}

function parseBound(column: Column, text: string, options: ParseOptions): number | undefined {
	if (text.trim() === '') return undefined;
	const value = parseFieldInput(getBoundField(column), text, options);
	return typeof value === 'number' ? value : NaN;
}

/** Returns undefined for an empty draft. Unreadable text becomes NaN, which validation reports. */
export function convertDraftToTarget(
	draft: TargetDraft,
	topicId: string,
	options: ParseOptions,
): TargetInput | undefined {
	const { column, period } = draft;
	const min = parseBound(column, draft.minText, options);
	const max = parseBound(column, draft.maxText, options);
	if (min === undefined && max === undefined) return undefined;
	const hasAlert = draft.hasAlert && canTargetAlert({ period, max });
	return { kind: 'target', topicId, fieldId: column.id, period, min, max, hasAlert };
}
