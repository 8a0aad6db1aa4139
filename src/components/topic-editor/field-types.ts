import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import Hash from 'lucide-react-native/icons/hash';
import Timer from 'lucide-react-native/icons/timer';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import Type from 'lucide-react-native/icons/type';

import type { PillOption } from '@/components/ui/pill-picker';
import type { Meaning } from '@/domain/fields/field-behavior';
import type { Formatter } from '@/domain/format/formatter';
import type { FieldDef, FieldType } from '@tare/protocol/field';

const FIELD_TYPES: readonly FieldType[] = ['number', 'duration', 'text', 'bool', 'date'];

const FIELD_TYPE_LABELS: Readonly<Record<FieldType, MessageDescriptor>> = {
	number: msg({ message: 'Number', context: 'Type of a field' }),
	duration: msg`Duration`,
	text: msg`Text`,
	bool: msg`Yes or no`,
	date: msg`Date`,
};

export function listFieldTypeOptions({ translate }: Formatter): PillOption<FieldType>[] {
	return FIELD_TYPES.map((type) => ({ value: type, label: translate(FIELD_TYPE_LABELS[type]) }));
}

export const FIELD_TYPE_ICONS: Readonly<Record<FieldType, LucideIcon>> = {
	number: Hash,
	duration: Timer,
	text: Type,
	bool: ToggleRight,
	date: Calendar,
};

export const MEANING_LABELS: Readonly<Record<Meaning, MessageDescriptor>> = {
	level: msg({ message: 'Level', comment: 'A kind of number that is averaged, like a weight' }),
	amount: msg({
		message: 'Amount',
		comment: 'A kind of number that is added up, like a distance',
	}),
	meter: msg`Meter reading`,
};

/** Returns, for example, "Number · g · Required". */
export function describeField({ translate }: Formatter, field: FieldDef): string {
	const properties = field.isHidden
		? [translate(msg`Hidden`)]
		: [
				field.meaning && translate(MEANING_LABELS[field.meaning]),
				field.isScale &&
					translate(msg({ message: 'Scale', comment: 'A rating, such as from 1 to 5' })),
				field.choices && translate(msg`Choices`),
				field.isEntryName && translate(msg`Names the entry`),
				field.required && translate(msg`Required`),
				field.shouldPrefill && translate(msg`Keeps last value`),
			];
	return [translate(FIELD_TYPE_LABELS[field.type]), field.unit, ...properties]
		.filter(Boolean)
		.join(' · ');
}

/** A field or formula has no name until the user types one. */
export function getFieldTitle({ translate }: Formatter, field: { readonly name: string }): string {
	return (
		field.name.trim() ||
		('tokens' in field ? translate(msg`New formula`) : translate(msg`New field`))
	);
}
