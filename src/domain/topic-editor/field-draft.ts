import { isNumericField } from '@/domain/columns';
import { joinValueAndUnit } from '@/domain/format/value-format';
import { formatFieldInput, parseFieldInput } from '@/domain/parser/field-input';
import type { ParseOptions } from '@/domain/parser/parse-result';
import { resolveStoredUnit, toStoredUnit } from '@/domain/units/find-unit';
import type { FieldDef } from '@tare/protocol/field';
import { MAX_NUMBER_MAGNITUDE } from '@tare/protocol/limits';

/** A field in the editor, with its unit, limits and aliases as they were typed. */
export interface FieldDraft extends Omit<FieldDef, 'unit' | 'min' | 'max' | 'aliases'> {
	readonly initialUnit?: string;
	readonly unitText: string;
	readonly minText: string;
	readonly maxText: string;
	/** Comma-separated. */
	readonly aliasText: string;
}

/** Includes the unit if it can be read back, so that choosing another unit converts the limit. */
function formatLimit(field: FieldDef, limit: number | undefined, options: ParseOptions): string {
	if (limit === undefined) return '';
	const valueText = formatFieldInput(field, limit, options.locale);
	// Except for temperatures, zero is the same in every unit, including those that do not convert.
	const isUnitIndependent =
		limit === 0 && resolveStoredUnit(field.unit ?? '').dimension !== 'temperature';
	if (isUnitIndependent) return valueText;
	const limitText = joinValueAndUnit({ text: valueText, unit: field.unit });
	return parseLimit(field, limitText, options) === limit ? limitText : valueText;
}

export function createFieldDraft(field: FieldDef, options: ParseOptions): FieldDraft {
	const { unit, min, max, aliases, ...properties } = field;
	return {
		...properties,
		initialUnit: unit,
		unitText: unit ?? '',
		minText: formatLimit(field, min, options),
		maxText: formatLimit(field, max, options),
		aliasText: aliases.join(', '),
	};
}

function resolveUnit(draft: FieldDraft, locale: string): string | undefined {
	if (draft.type !== 'number' || draft.unitText.trim() === '') return undefined;
	// Normalising a unit that was not edited would redefine the field.
	if (draft.unitText === draft.initialUnit) return draft.initialUnit;
	return toStoredUnit(draft.unitText, locale);
}

function parseAliases(aliasText: string): string[] {
	const aliases = aliasText.split(',').map((alias) => alias.trim());
	return [...new Set(aliases)].filter((alias) => alias !== '');
}

function parseLimit(field: FieldDef, text: string, options: ParseOptions): number | undefined {
	const limit = isNumericField(field) ? parseFieldInput(field, text, options) : undefined;
	return typeof limit === 'number' && Math.abs(limit) <= MAX_NUMBER_MAGNITUDE ? limit : undefined;
}

/** Leaves out an unreadable limit, which `validateTopicDraft` reports. */
export function resolveFieldDraft(draft: FieldDraft, options: ParseOptions): FieldDef {
	const field = {
		id: draft.id,
		name: draft.name.trim(),
		type: draft.type,
		unit: resolveUnit(draft, options.locale),
		required: draft.required,
		aliases: parseAliases(draft.aliasText),
		shouldPrefill: draft.shouldPrefill,
		isHidden: draft.isHidden,
	};
	return {
		...field,
		min: parseLimit(field, draft.minText, options),
		max: parseLimit(field, draft.maxText, options),
	};
}
