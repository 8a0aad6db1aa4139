import type { Column } from '@/domain/columns';
import type { HelperInput, StatKind, Threshold } from '@/domain/helper';
import { formatFieldInput, parseFieldInput } from '@/domain/parser/field-input';
import type { ParseOptions } from '@/domain/parser/parse-result';
import type { FieldDef } from '@tare/protocol/field';

/** The editor's state. It holds the settings of every kind, so that switching kind loses none. */
export interface HelperDraft {
	readonly kind: HelperInput['kind'];
	readonly column: Column;
	readonly stat: StatKind;
	readonly operator: Threshold['operator'];
	readonly thresholdText: string;
	readonly windowText: string;
	readonly enabled: boolean;
}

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
		stat: 'mean',
		operator: '>',
		thresholdText: '',
		windowText: '30',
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
		enabled: helper.enabled,
	};
	if (helper.kind === 'trend') return draft;
	if (helper.kind === 'stat') return { ...draft, stat: helper.stat };

	const { operator, value } = helper.threshold;
	return { ...draft, operator, thresholdText: formatFieldInput(column, value, locale) };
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
	const { kind, column, stat, operator, enabled } = draft;
	const windowDays = parseNumber(WINDOW_FIELD, draft.windowText, options);
	const input = { topicId, fieldId: column.id, windowDays, enabled };
	if (kind === 'trend') return { ...input, kind };
	if (kind === 'stat') return { ...input, kind, stat };

	const value = parseNumber(column, draft.thresholdText, options);
	return { ...input, kind, threshold: { operator, value } };
}
