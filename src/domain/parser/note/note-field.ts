import { FIELD_LABELS } from '@/domain/parser/languages/english';
import { createNumericField, isCountField, type NumericField } from '@/domain/parser/numeric-field';
import { findFieldHint, type TemplateHints } from '@/domain/parser/template-hints/template-hints';
import type { TopicProfile, ValueRange } from '@/domain/parser/topic-profile';
import { convertBetweenUnits } from '@/domain/units/convert-value';
import { resolveStoredUnit } from '@/domain/units/find-unit';
import type { FieldDef } from '@tare/protocol/field';

import { splitLabels } from './labels/index-labels';

export type FieldRole = keyof typeof FIELD_LABELS;

/** A numeric field with what its topic's history and template tell about it. */
export interface NoteField extends NumericField {
	/** The index among the topic's numeric fields. */
	readonly index: number;
	readonly roles: readonly FieldRole[];
	readonly usualRange: ValueRange | undefined;
	/** The number of values that support `usualRange`. */
	readonly sampleCount: number;
	readonly isUsuallyFilled: boolean;
	readonly isCount: boolean;
}

export interface TopicKnowledge {
	readonly language: string;
	readonly profile: TopicProfile | undefined;
	readonly hints: TemplateHints | undefined;
}

/** A template's range counts as this many values, and is dropped once the field has as many. */
const TEMPLATE_SAMPLE_COUNT = 30;
const USUAL_FILL_RATE = 0.6;
const MIN_FILL_RATE_ENTRY_COUNT = 4;
/** In a field whose values are all longer, "7:40" is hours and minutes. */
const MIN_HOUR_SCALE_SECONDS = 2 * 3600;

export function listEnglishLabels(field: FieldDef, language: string): string[] {
	return splitLabels(field, language).map((words) => words.join(' '));
}

/** Returns the roles that the field's name or one of its aliases gives it. */
export function listRoles(field: FieldDef, language: string): FieldRole[] {
	const labels = listEnglishLabels(field, language);
	return (Object.keys(FIELD_LABELS) as FieldRole[]).filter((role) =>
		labels.some((label) => FIELD_LABELS[role].has(label)),
	);
}

function findTemplateRange(
	{ unit }: NumericField,
	labels: readonly string[],
	hints: TemplateHints | undefined,
): ValueRange | undefined {
	const hint = findFieldHint(labels, hints?.ranges);
	if (!hint) return undefined;
	const [min, max, symbol] = hint;
	const hintUnit = symbol === undefined ? undefined : resolveStoredUnit(symbol);
	if (hintUnit?.dimension !== unit?.dimension) return undefined;
	if (!hintUnit || !unit) return [min, max];
	return [convertBetweenUnits(min, hintUnit, unit), convertBetweenUnits(max, hintUnit, unit)];
}

export function createNoteField(
	definition: FieldDef,
	index: number,
	{ language, profile, hints }: TopicKnowledge,
): NoteField {
	const labels = listEnglishLabels(definition, language);
	const field = { ...createNumericField({ ...definition, aliases: labels }), definition };
	const { valueCount = 0, usualRange = [] } = profile?.fieldProfiles.get(definition.id) ?? {};
	const templateRange =
		valueCount < TEMPLATE_SAMPLE_COUNT ? findTemplateRange(field, labels, hints) : undefined;
	const scaleRange = definition.isScale ? [definition.min ?? 0, definition.max ?? 0] : [];
	const bounds = [...usualRange, ...(templateRange ?? scaleRange)];
	const isHourScale =
		definition.type === 'duration' &&
		bounds.length > 1 &&
		Math.min(...bounds) >= MIN_HOUR_SCALE_SECONDS;
	const entryCount = profile?.entryCount ?? 0;
	return {
		...field,
		colonFormat: isHourScale ? 'hours-minutes' : field.colonFormat,
		index,
		roles: listRoles(definition, language),
		usualRange: bounds.length > 0 ? [Math.min(...bounds), Math.max(...bounds)] : undefined,
		sampleCount: templateRange || definition.isScale ? TEMPLATE_SAMPLE_COUNT : valueCount,
		isUsuallyFilled:
			definition.required ||
			(entryCount >= MIN_FILL_RATE_ENTRY_COUNT && valueCount >= USUAL_FILL_RATE * entryCount),
		isCount: isCountField(definition),
	};
}
