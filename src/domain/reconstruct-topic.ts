import type { FieldDef, FieldType, FieldValue } from '@tare/protocol/field';

import type { Entry } from './entry';
import type { Translator } from './language';
import type { Topic } from './topic';

function getFieldType(value: FieldValue): FieldType {
	if (typeof value === 'number') return 'number';
	return typeof value === 'boolean' ? 'bool' : 'text';
}

/**
 * Builds a topic for entries whose own topic is unreadable. Names and units are lost, but the ids
 * are kept and `updatedAt` is 0, so merging a backup brings the original back.
 */
export function reconstructTopic(
	{ translate }: Translator,
	id: string,
	name: string,
	entries: readonly Entry[],
): Topic {
	const fieldById = new Map<string, FieldDef>();
	for (const [fieldId, value] of entries.flatMap(({ values }) => Object.entries(values))) {
		if (fieldById.has(fieldId)) continue;
		const fieldNumber = fieldById.size + 1;
		fieldById.set(fieldId, {
			id: fieldId,
			name: translate(/* i18n */ { id: 'Value {fieldNumber}', values: { fieldNumber } }),
			type: getFieldType(value),
			required: false,
			aliases: [],
		});
	}
	return {
		id,
		name,
		icon: 'ruler',
		color: 'slate',
		fields: [...fieldById.values()],
		formulas: [],
		headlineFieldIds: [],
		defaultVisibility: 'private',
		createdAt: 0,
		updatedAt: 0,
	};
}
