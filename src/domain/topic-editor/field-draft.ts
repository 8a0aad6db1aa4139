import { isNumericField } from '@/domain/columns';
import { removeDuplicateTexts, splitChoices } from '@/domain/fields/choices';
import { getTypeTraits, normalizeField } from '@/domain/fields/field-behavior';
import { suggestMeaning } from '@/domain/fields/suggest-meaning';
import { joinValueAndUnit } from '@/domain/format/value-format';
import { formatFieldInput, parseFieldInput } from '@/domain/parser/field-input';
import type { ParseOptions } from '@/domain/parser/parse-result';
import { resolveStoredUnit, toStoredUnit } from '@/domain/units/find-unit';
import type { FieldDef, FieldValue } from '@tare/protocol/field';
import { MAX_NUMBER_MAGNITUDE } from '@tare/protocol/limits';

/** A field in the editor, with its unit, limits, aliases and choices as they were typed. */
export interface FieldDraft extends Omit<FieldDef, 'unit' | 'min' | 'max' | 'aliases' | 'choices'> {
	readonly initialUnit?: string;
	readonly unitText: string;
	readonly minText: string;
	readonly maxText: string;
	/** Comma-separated. */
	readonly aliasText: string;
	/** One choice per line. */
	readonly choiceText: string;
	/** The field's value in the one-tap entry; empty text if it has none. */
	readonly oneTapInput: string | boolean;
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

export function createFieldDraft(
	field: FieldDef,
	options: ParseOptions,
	oneTapValue: FieldValue = '',
): FieldDraft {
	const { unit, min, max, aliases, choices = [], ...properties } = field;
	return {
		...properties,
		// Only a blank field is left without a meaning, so that its name and unit suggest one.
		meaning: field.name === '' ? undefined : (field.meaning ?? 'level'),
		initialUnit: unit,
		unitText: unit ?? '',
		minText: formatLimit(field, min, options),
		maxText: formatLimit(field, max, options),
		aliasText: aliases.join(', '),
		choiceText: choices.join('\n'),
		oneTapInput:
			typeof oneTapValue === 'number'
				? formatLimit(field, oneTapValue, options)
				: oneTapValue,
	};
}

function resolveUnit(draft: FieldDraft, locale: string): string | undefined {
	if (!getTypeTraits(draft.type).canHaveUnit || draft.unitText.trim() === '') return undefined;
	// Normalising a unit that was not edited would redefine the field.
	if (draft.unitText === draft.initialUnit) return draft.initialUnit;
	return toStoredUnit(draft.unitText, locale);
}

function parseAliases(aliasText: string): string[] {
	const aliases = aliasText.split(',').map((alias) => alias.trim());
	return [...new Set(aliases)].filter((alias) => alias !== '');
}

function parseChoices(draft: FieldDraft): string[] {
	const lines = draft.choiceText.split('\n');
	return removeDuplicateTexts(lines.flatMap((line) => splitChoices(draft, line)));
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
	return normalizeField({
		...field,
		min: parseLimit(field, draft.minText, options),
		max: parseLimit(field, draft.maxText, options),
		meaning: draft.meaning ?? suggestMeaning(field),
		isScale: draft.isScale,
		choices: parseChoices(draft),
		allowsMultipleChoices: draft.allowsMultipleChoices,
		isEntryName: draft.isEntryName,
	});
}

/** Returns unreadable text unchanged, so that validation rejects it. */
export function resolveOneTapValue(
	draft: FieldDraft,
	options: ParseOptions,
): FieldValue | undefined {
	const { oneTapInput, isHidden } = draft;
	if (isHidden) return undefined;
	if (typeof oneTapInput === 'boolean') return oneTapInput;
	if (oneTapInput.trim() === '') return undefined;
	return parseFieldInput(resolveFieldDraft(draft, options), oneTapInput, options) ?? oneTapInput;
}
