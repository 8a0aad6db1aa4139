import { getColumns, isNumericField } from '@/domain/columns';
import type { ParseOptions } from '@/domain/parser/parse-result';
import type { TopicInput } from '@/domain/topic';
import { type TopicError, validateTopic } from '@/domain/validate-topic';
import type { FieldDef } from '@tare/protocol/field';
import { MAX_FIELD_COUNT } from '@tare/protocol/limits';
import { TOPIC_COLORS } from '@tare/protocol/topic-appearance';
import type { CalculatedField, TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { createFieldDraft, type FieldDraft, resolveFieldDraft } from './field-draft';

export interface TopicDraft extends Omit<TopicInput, 'fields'> {
	readonly fields: readonly FieldDraft[];
}

export type TopicDraftError =
	TopicError | { readonly code: 'min-unreadable' | 'max-unreadable'; readonly fieldId: string };

export function createBlankField(id: string): FieldDef {
	return { id, name: '', type: 'number', required: false, aliases: [] };
}

/** Starts as the quotient of the first two numeric `fields`. */
export function createBlankCalculation(id: string, fields: readonly FieldDef[]): CalculatedField {
	const [leftFieldId = '', rightFieldId = ''] = fields
		.filter(isNumericField)
		.map((field) => field.id);
	return { id, name: '', leftFieldId, operator: 'divide', rightFieldId };
}

/** Has one blank field and, if there is one, a colour that none of `existingTopics` uses. */
export function createBlankTopic(
	fieldId: string,
	existingTopics: readonly TopicSnapshot[],
): TopicSnapshot {
	const usedColors = new Set(existingTopics.map(({ color }) => color));
	return {
		name: '',
		icon: 'ruler',
		color: TOPIC_COLORS.find((color) => !usedColors.has(color)) ?? 'slate',
		fields: [createBlankField(fieldId)],
		calculatedFields: [],
		headlineFieldIds: [],
	};
}

export function createTopicDraft(topic: TopicInput, options: ParseOptions): TopicDraft {
	return { ...topic, fields: topic.fields.map((field) => createFieldDraft(field, options)) };
}

/** Trims names, parses the typed text and removes hidden or removed fields from the headline. */
export function resolveTopicDraft(draft: TopicDraft, options: ParseOptions): TopicInput {
	const topic = {
		...draft,
		name: draft.name.trim(),
		fields: draft.fields.map((field) => resolveFieldDraft(field, options)),
		calculatedFields: draft.calculatedFields.map((calculation) => ({
			...calculation,
			name: calculation.name.trim(),
		})),
	};
	const columnIds = new Set(getColumns(topic).map(({ id }) => id));
	return { ...topic, headlineFieldIds: draft.headlineFieldIds.filter((id) => columnIds.has(id)) };
}

export function validateTopicDraft(draft: TopicDraft, options: ParseOptions): TopicDraftError[] {
	const errors: TopicDraftError[] = validateTopic(resolveTopicDraft(draft, options));
	for (const fieldDraft of draft.fields) {
		const field = resolveFieldDraft(fieldDraft, options);
		if (!isNumericField(field)) continue;
		if (field.min === undefined && fieldDraft.minText.trim() !== '') {
			errors.push({ code: 'min-unreadable', fieldId: field.id });
		}
		if (field.max === undefined && fieldDraft.maxText.trim() !== '') {
			errors.push({ code: 'max-unreadable', fieldId: field.id });
		}
	}
	return errors;
}

export function moveField<Field>(
	fields: readonly Field[],
	fromIndex: number,
	toIndex: number,
): Field[] {
	const reorderedFields = [...fields];
	const movedFields = reorderedFields.splice(fromIndex, 1);
	reorderedFields.splice(toIndex, 0, ...movedFields);
	return reorderedFields;
}

export function updateField<Field extends { readonly id: string }>(
	fields: readonly Field[],
	fieldId: string,
	changes: Partial<Field>,
): Field[] {
	return fields.map((field) => (field.id === fieldId ? { ...field, ...changes } : field));
}

export function canAddField({ fields, calculatedFields }: TopicDraft): boolean {
	return fields.length + calculatedFields.length < MAX_FIELD_COUNT;
}
