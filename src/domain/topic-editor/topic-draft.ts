import { getColumns, isNumericField } from '@/domain/columns';
import type { ParseOptions } from '@/domain/parser/parse-result';
import type { TopicInput } from '@/domain/topic';
import { chooseTopicAppearance } from '@/domain/topic-appearance';
import { isNameUsed } from '@/domain/unique-name';
import { type TopicError, validateTopic } from '@/domain/validate-topic';
import type { FieldDef, FieldValues } from '@tare/protocol/field';
import { MAX_FIELD_COUNT } from '@tare/protocol/limits';
import type { TopicDefinition, TopicSnapshot } from '@tare/protocol/topic-snapshot';

import {
	createFieldDraft,
	type FieldDraft,
	resolveFieldDraft,
	resolveOneTapValue,
} from './field-draft';
import { createFormulaDraft, type FormulaDraft, resolveFormulaDraft } from './formula-draft';

export interface TopicDraft extends Omit<TopicInput, 'fields' | 'formulas' | 'oneTapValues'> {
	readonly fields: readonly FieldDraft[];
	readonly formulas: readonly FormulaDraft[];
	readonly hasOneTapEntry: boolean;
}

export type TopicDraftError =
	| TopicError
	| { readonly code: 'topic-name-used'; readonly fieldId?: undefined }
	| { readonly code: 'min-unreadable' | 'max-unreadable'; readonly fieldId: string };

export function createBlankField(id: string): FieldDef {
	return { id, name: '', type: 'number', required: false, aliases: [] };
}

/** Has one blank field, and the colour that `existingTopics` use least. */
export function createBlankTopic(
	fieldId: string,
	existingTopics: readonly TopicSnapshot[],
): TopicDefinition {
	return {
		name: '',
		...chooseTopicAppearance('', existingTopics),
		fields: [createBlankField(fieldId)],
		formulas: [],
		headlineFieldIds: [],
	};
}

export function createTopicDraft(topic: TopicInput, options: ParseOptions): TopicDraft {
	const { fields, formulas, oneTapValues, ...properties } = topic;
	return {
		...properties,
		fields: fields.map((field) => createFieldDraft(field, options, oneTapValues?.[field.id])),
		formulas: formulas.map(createFormulaDraft),
		hasOneTapEntry: oneTapValues !== undefined,
	};
}

function resolveOneTapValues(fields: readonly FieldDraft[], options: ParseOptions): FieldValues {
	return Object.fromEntries(
		fields.flatMap((field) => {
			const value = resolveOneTapValue(field, options);
			return value === undefined ? [] : [[field.id, value]];
		}),
	);
}

/** Trims names, parses the typed text and removes hidden or removed fields from the headline and cards. */
export function resolveTopicDraft(draft: TopicDraft, options: ParseOptions): TopicInput {
	const { fields, formulas, hasOneTapEntry, ...properties } = draft;
	const topic = {
		...properties,
		name: draft.name.trim(),
		fields: fields.map((field) => resolveFieldDraft(field, options)),
		formulas: formulas.map(resolveFormulaDraft),
		oneTapValues: hasOneTapEntry ? resolveOneTapValues(fields, options) : undefined,
	};
	const columnIds = new Set(getColumns(topic).map(({ id }) => id));
	return {
		...topic,
		headlineFieldIds: draft.headlineFieldIds.filter((id) => columnIds.has(id)),
		cardFieldIds: draft.cardFieldIds?.filter((id) => columnIds.has(id)),
	};
}

/** `usedNames` are the names that the topic cannot take. */
export function validateTopicDraft(
	draft: TopicDraft,
	options: ParseOptions,
	usedNames: readonly string[] = [],
): TopicDraftError[] {
	const errors: TopicDraftError[] = validateTopic(resolveTopicDraft(draft, options));
	if (isNameUsed(draft.name, usedNames)) errors.unshift({ code: 'topic-name-used' });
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

/** Applies `changes` to one field. A field that starts to name the entry replaces the one that did. */
export function updateFieldDraft(
	fields: readonly FieldDraft[],
	fieldId: string,
	changes: Partial<FieldDraft>,
): FieldDraft[] {
	const otherFields = changes.isEntryName
		? fields.map((field) => ({ ...field, isEntryName: false }))
		: fields;
	return updateField(otherFields, fieldId, changes);
}

export function canAddField({ fields, formulas }: TopicDraft): boolean {
	return fields.length + formulas.length < MAX_FIELD_COUNT;
}
