import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import Hash from 'lucide-react-native/icons/hash';
import Timer from 'lucide-react-native/icons/timer';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import Type from 'lucide-react-native/icons/type';

import type { FieldDef, FieldType } from '@tare/protocol/field';

const FIELD_TYPES: readonly FieldType[] = ['number', 'duration', 'text', 'bool', 'date'];

const FIELD_TYPE_LABELS: Readonly<Record<FieldType, string>> = {
	number: 'Number',
	duration: 'Duration',
	text: 'Text',
	bool: 'Yes or no',
	date: 'Date',
};

export const FIELD_TYPE_OPTIONS = FIELD_TYPES.map((type) => ({
	value: type,
	label: FIELD_TYPE_LABELS[type],
}));

export const FIELD_TYPE_ICONS: Readonly<Record<FieldType, LucideIcon>> = {
	number: Hash,
	duration: Timer,
	text: Type,
	bool: ToggleRight,
	date: Calendar,
};

/** Returns, for example, "Number · g · Required". */
export function describeField({ type, unit, required, shouldPrefill, isHidden }: FieldDef): string {
	const properties = isHidden
		? ['Hidden']
		: [required && 'Required', shouldPrefill && 'Keeps last value'];
	return [FIELD_TYPE_LABELS[type], unit, ...properties].filter(Boolean).join(' · ');
}

/** A field has no name until the user types one. */
export function getFieldTitle({ name }: { readonly name: string }): string {
	return name.trim() || 'New field';
}
