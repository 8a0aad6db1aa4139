import type { FieldDef } from '@tare/protocol/field';
import type { TopicDefinition, TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { listFormulas } from './formulas/calculated-fields';

export interface LockedFieldError {
	readonly code: 'field-removed' | 'field-redefined' | 'new-field-required';
	readonly fieldId: string;
}

function isRedefined(field: FieldDef, savedFields: readonly FieldDef[]): boolean {
	return savedFields.some(
		({ id, type, unit }) => id === field.id && (type !== field.type || unit !== field.unit),
	);
}

/** Returns the changes to `savedFields` that are forbidden once their topic has entries. */
export function findLockedFieldErrors(
	fields: readonly FieldDef[],
	savedFields: readonly FieldDef[],
): LockedFieldError[] {
	const errors: LockedFieldError[] = [];
	for (const { id: fieldId } of savedFields) {
		if (!fields.some(({ id }) => id === fieldId))
			errors.push({ code: 'field-removed', fieldId });
	}
	for (const field of fields) {
		const isNew = !savedFields.some(({ id }) => id === field.id);
		if (isNew && field.required) errors.push({ code: 'new-field-required', fieldId: field.id });
		if (isRedefined(field, savedFields))
			errors.push({ code: 'field-redefined', fieldId: field.id });
	}
	return errors;
}

/** Replaces the id of each field and formula, wherever `topic` refers to it. */
export function mapFieldIds<Definition extends TopicDefinition>(
	topic: Definition,
	getNewId: (id: string) => string,
): Definition {
	const { oneTapValues } = topic;
	return {
		...topic,
		fields: topic.fields.map((field) => ({ ...field, id: getNewId(field.id) })),
		formulas: topic.formulas.map((formula) => ({
			...formula,
			id: getNewId(formula.id),
			tokens: formula.tokens.map((token) =>
				'fieldId' in token ? { ...token, fieldId: getNewId(token.fieldId) } : token,
			),
		})),
		headlineFieldIds: topic.headlineFieldIds.map(getNewId),
		cardFieldIds: topic.cardFieldIds?.map(getNewId),
		oneTapValues:
			oneTapValues &&
			Object.fromEntries(
				Object.entries(oneTapValues).map(([fieldId, value]) => [getNewId(fieldId), value]),
			),
	};
}

function renewFieldIds<Definition extends TopicDefinition>(
	topic: Definition,
	renewedFields: readonly { readonly id: string }[],
	createUuid: () => string,
): Definition {
	const newIdByOldId = new Map(renewedFields.map(({ id }) => [id, createUuid()]));
	return mapFieldIds(topic, (id) => newIdByOldId.get(id) ?? id);
}

/** Gives a new id to each field whose type or unit changed, so that no backup is misread. */
export function renewRedefinedFieldIds<Definition extends TopicDefinition>(
	topic: Definition,
	savedFields: readonly FieldDef[],
	createUuid: () => string,
): Definition {
	const redefinedFields = topic.fields.filter((field) => isRedefined(field, savedFields));
	return renewFieldIds(topic, redefinedFields, createUuid);
}

/** Returns a topic of the same shape in which every field and formula has a new id. */
export function copyTopicSnapshot(topic: TopicSnapshot, createUuid: () => string): TopicDefinition {
	const { name, icon, color, fields, headlineFieldIds } = topic;
	const { cardFieldIds, oneTapValues } = 'formulas' in topic ? topic : {};
	const formulas = listFormulas(topic);
	return renewFieldIds(
		{ name, icon, color, fields, formulas, headlineFieldIds, cardFieldIds, oneTapValues },
		[...fields, ...formulas],
		createUuid,
	);
}
