import type { FieldDef } from '@tare/protocol/field';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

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

function replaceFieldIds<Snapshot extends TopicSnapshot>(
	topic: Snapshot,
	replacedFields: readonly { readonly id: string }[],
	createUuid: () => string,
): Snapshot {
	const newIdByOldId = new Map(replacedFields.map(({ id }) => [id, createUuid()]));
	const getNewId = (id: string): string => newIdByOldId.get(id) ?? id;
	return {
		...topic,
		fields: topic.fields.map((field) => ({ ...field, id: getNewId(field.id) })),
		calculatedFields: topic.calculatedFields.map((calculation) => ({
			...calculation,
			id: getNewId(calculation.id),
			leftFieldId: getNewId(calculation.leftFieldId),
			rightFieldId: getNewId(calculation.rightFieldId),
		})),
		headlineFieldIds: topic.headlineFieldIds.map(getNewId),
	};
}

/** Gives a new id to each field whose type or unit changed, so that no backup is misread. */
export function renewRedefinedFieldIds<Snapshot extends TopicSnapshot>(
	topic: Snapshot,
	savedFields: readonly FieldDef[],
	createUuid: () => string,
): Snapshot {
	const redefinedFields = topic.fields.filter((field) => isRedefined(field, savedFields));
	return replaceFieldIds(topic, redefinedFields, createUuid);
}

/** Returns a topic of the same shape in which every stored and calculated field has a new id. */
export function copyTopicSnapshot(topic: TopicSnapshot, createUuid: () => string): TopicSnapshot {
	const { name, icon, color, fields, calculatedFields, headlineFieldIds } = topic;
	const snapshot = { name, icon, color, fields, calculatedFields, headlineFieldIds };
	return replaceFieldIds(snapshot, [...fields, ...calculatedFields], createUuid);
}
