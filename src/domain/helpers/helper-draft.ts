import type { Column } from '@/domain/columns';
import { findEntryNameField } from '@/domain/fields/entry-name';
import type { HelperInput, StatKind, Threshold } from '@/domain/helper';
import { formatFieldInput, parseFieldInput } from '@/domain/parser/field-input';
import type { ParseOptions } from '@/domain/parser/parse-result';
import type { FieldDef } from '@tare/protocol/field';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { findDefaultHelperColumn, findHelperColumn, listHelperStats } from './helper-columns';

/** The editor's state. It holds the settings of every kind, so that switching kind loses none. */
export interface HelperDraft {
	readonly kind: HelperInput['kind'];
	readonly column: Column;
	readonly stat: StatKind;
	readonly operator: Threshold['operator'];
	readonly thresholdText: string;
	readonly windowText: string;
	readonly calendarWindow: HelperInput['calendarWindow'];
	readonly entryName: string | undefined;
	readonly enabled: boolean;
}

const MAX_DAY_COUNTS = { week: 7, month: 31 };

const WINDOW_FIELD: FieldDef = {
	id: 'windowDays',
	name: 'Window',
	type: 'number',
	required: true,
	aliases: [],
};

export function createHelperDraft(kind: HelperInput['kind'], column: Column): HelperDraft {
	return {
		kind,
		column,
		stat: listHelperStats(column)[0],
		operator: '>',
		thresholdText: '',
		windowText: '30',
		calendarWindow: undefined,
		entryName: undefined,
		enabled: true,
	};
}

export function convertHelperToDraft(
	helper: HelperInput,
	column: Column,
	locale: string,
): HelperDraft {
	const draft = {
		...createHelperDraft(helper.kind, column),
		windowText: String(helper.windowDays),
		calendarWindow: helper.calendarWindow,
		entryName: helper.entryName,
		enabled: helper.enabled,
	};
	if (helper.kind === 'trend') return draft;
	if (helper.kind === 'stat') return { ...draft, stat: helper.stat };

	const { operator, value } = helper.threshold;
	return { ...draft, operator, thresholdText: formatFieldInput(column, value, locale) };
}

/** Replaces each choice that the others rule out, such as a total after a change to a pace. */
export function normalizeDraft(draft: HelperDraft, topic: TopicSnapshot): HelperDraft {
	const { kind } = draft;
	const column =
		findHelperColumn(topic, { kind, fieldId: draft.column.id }) ??
		findDefaultHelperColumn(topic, kind) ??
		draft.column;
	const stats = listHelperStats(column);
	return {
		...draft,
		column,
		stat: stats.includes(draft.stat) ? draft.stat : stats[0],
		entryName: findEntryNameField(topic) && draft.entryName,
	};
}

function parseNumber(field: FieldDef, text: string, options: ParseOptions): number {
	const value = parseFieldInput(field, text, options);
	return typeof value === 'number' ? value : NaN;
}

/** Unreadable text becomes NaN, which `validateHelper` reports. */
export function convertDraftToHelper(
	draft: HelperDraft,
	topicId: string,
	options: ParseOptions,
): HelperInput {
	const { kind, column, stat, operator, calendarWindow, entryName, enabled } = draft;
	const windowDays = calendarWindow
		? MAX_DAY_COUNTS[calendarWindow]
		: parseNumber(WINDOW_FIELD, draft.windowText, options);
	const input = { topicId, fieldId: column.id, windowDays, calendarWindow, entryName, enabled };
	if (kind === 'trend') return { ...input, kind };
	if (kind === 'stat') return { ...input, kind, stat };

	const value = parseNumber(column, draft.thresholdText, options);
	return { ...input, kind, threshold: { operator, value } };
}
