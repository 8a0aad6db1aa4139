import type { FieldDef, FieldType } from '@tare/protocol/field';
import type { CalculatedField, TopicSnapshot } from '@tare/protocol/topic-snapshot';

/** A starter topic. Its fields use their names as ids until `copyTopicSnapshot` replaces them. */
export interface TopicTemplate extends TopicSnapshot {
	/** A note that fills the template's main fields. */
	readonly exampleNote: string;
}

export function defineField(
	name: string,
	type: FieldType,
	options: Partial<FieldDef> = {},
): FieldDef {
	return { id: name, name, type, required: false, aliases: [], ...options };
}

export function defineCalculation(
	name: string,
	leftFieldId: string,
	operator: CalculatedField['operator'],
	rightFieldId: string,
): CalculatedField {
	return { id: name, name, leftFieldId, operator, rightFieldId };
}
