import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import Hash from 'lucide-react-native/icons/hash';
import Timer from 'lucide-react-native/icons/timer';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import Type from 'lucide-react-native/icons/type';

import type { Meaning } from '@/domain/fields/field-behavior';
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

export const MEANING_LABELS: Readonly<Record<Meaning, string>> = {
	level: 'Level',
	amount: 'Amount',
	meter: 'Meter reading',
};

/** Returns, for example, "Number · g · Required". */
export function describeField(field: FieldDef): string {
	const properties = field.isHidden
		? ['Hidden']
		: [
				field.meaning && MEANING_LABELS[field.meaning],
				field.isScale && 'Scale',
				field.choices && 'Choices',
				field.isEntryName && 'Names the entry',
				field.required && 'Required',
				field.shouldPrefill && 'Keeps last value',
			];
	return [FIELD_TYPE_LABELS[field.type], field.unit, ...properties].filter(Boolean).join(' · ');
}

/** A field or formula has no name until the user types one. */
export function getFieldTitle(field: { readonly name: string }): string {
	return field.name.trim() || ('tokens' in field ? 'New formula' : 'New field');
}
