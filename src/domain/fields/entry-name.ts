import type { FieldDef, FieldValues } from '@tare/protocol/field';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { getTextKey } from './choices';

type TopicFields = Pick<TopicSnapshot, 'fields'>;

export function findEntryNameField({ fields }: TopicFields): FieldDef | undefined {
	return fields.find(({ isEntryName, isHidden }) => isEntryName && !isHidden);
}

export function getEntryName(topic: TopicFields, values: FieldValues): string | undefined {
	const nameField = findEntryNameField(topic);
	const name = nameField && values[nameField.id];
	return typeof name === 'string' && name !== '' ? name : undefined;
}

/** Returns a key that entries of the same name share. It is empty for an entry without a name. */
export function getEntryNameKey(nameField: FieldDef | undefined, values: FieldValues): string {
	const name = nameField && values[nameField.id];
	return typeof name === 'string' ? getTextKey(name) : '';
}

/** Matches the entries that have the name in `values`, or all if no field of `topic` names them. */
export function createSameNameFilter(
	topic: TopicFields,
	values: FieldValues,
): (entry: { readonly values: FieldValues }) => boolean {
	const nameField = findEntryNameField(topic);
	const nameKey = getEntryNameKey(nameField, values);
	return (entry) => getEntryNameKey(nameField, entry.values) === nameKey;
}

/** Matches the entries called `name`, or none if no field of `topic` names them. */
export function createNameFilter(
	topic: TopicFields,
	name: string,
): (entry: { readonly values: FieldValues }) => boolean {
	const nameField = findEntryNameField(topic);
	return nameField ? createSameNameFilter(topic, { [nameField.id]: name }) : () => false;
}
