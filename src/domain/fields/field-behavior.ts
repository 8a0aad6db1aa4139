import { range } from 'd3-array';

import type { FieldDef, FieldType } from '@tare/protocol/field';

export type Meaning = NonNullable<FieldDef['meaning']>;

/** Fits 0 to 10. */
export const MAX_SCALE_VALUE_COUNT = 11;

/** What code outside this module asks about a type, instead of comparing `type` itself. */
interface TypeTraits {
	/** Its values are numbers, so it can have limits and be part of a formula. */
	readonly isNumeric: boolean;
	/** Its values are in the field's `unit`, and can be converted from other units. */
	readonly canHaveUnit: boolean;
	/** Its values are seconds, which are formatted as hours, minutes and seconds. */
	readonly isInSeconds: boolean;
	/** Its values are `YYYY-MM-DD`. */
	readonly isCalendarDate: boolean;
	readonly canBeScale: boolean;
	/** Any text is a valid value. It can have choices and can name the entry. */
	readonly isText: boolean;
	/** Entries can be grouped by its values. */
	readonly isCategorical: boolean;
	/** A formatted value, such as "43:10", is meaningful without a unit or the field's name. */
	readonly isSelfDescribing: boolean;
	/** How its values are summarised unless the field has one of `meanings`. */
	readonly defaultAggregation: 'level' | 'count' | 'none';
	readonly meanings: readonly Meaning[];
}

const NO_TRAITS: TypeTraits = {
	isNumeric: false,
	canHaveUnit: false,
	isInSeconds: false,
	isCalendarDate: false,
	canBeScale: false,
	isText: false,
	isCategorical: false,
	isSelfDescribing: false,
	defaultAggregation: 'none',
	meanings: [],
};
const NUMERIC_TRAITS: TypeTraits = { ...NO_TRAITS, isNumeric: true, defaultAggregation: 'level' };
const NUMBER_TRAITS: TypeTraits = {
	...NUMERIC_TRAITS,
	canHaveUnit: true,
	canBeScale: true,
	meanings: ['level', 'amount', 'meter'],
};
const DURATION_TRAITS: TypeTraits = {
	...NUMERIC_TRAITS,
	isInSeconds: true,
	isSelfDescribing: true,
	meanings: ['level', 'amount'],
};
const TEXT_TRAITS: TypeTraits = {
	...NO_TRAITS,
	isText: true,
	isCategorical: true,
	isSelfDescribing: true,
};
const BOOL_TRAITS: TypeTraits = { ...NO_TRAITS, isCategorical: true, defaultAggregation: 'count' };
const DATE_TRAITS: TypeTraits = { ...NO_TRAITS, isCalendarDate: true, isSelfDescribing: true };

export function getTypeTraits(type: FieldType): TypeTraits {
	switch (type) {
		case 'number':
			return NUMBER_TRAITS;
		case 'duration':
			return DURATION_TRAITS;
		case 'text':
			return TEXT_TRAITS;
		case 'bool':
			return BOOL_TRAITS;
		case 'date':
			return DATE_TRAITS;
	}
}

/** Returns the integers from `min` to `max`, or none unless `field` is a scale with a short range. */
export function listScaleValues({ type, isScale, min = NaN, max = NaN }: FieldDef): number[] {
	const hasIntegerRange = Number.isInteger(min) && Number.isInteger(max) && min < max;
	const isUsable = hasIntegerRange && max - min < MAX_SCALE_VALUE_COUNT;
	return isScale && getTypeTraits(type).canBeScale && isUsable ? range(min, max + 1) : [];
}

export type ControlKind = 'quantity' | 'scale' | 'text' | 'choices' | 'bool' | 'date';

/** Returns the kind of control with which a value of `field` is entered. */
export function getControlKind(field: FieldDef): ControlKind {
	switch (field.type) {
		case 'number':
			return listScaleValues(field).length > 0 ? 'scale' : 'quantity';
		case 'duration':
			return 'quantity';
		case 'text':
			return field.choices?.length ? 'choices' : 'text';
		case 'bool':
		case 'date':
			return field.type;
	}
}

/** Clears the properties that the type of `field`, or its other properties, rule out. */
export function normalizeField(field: FieldDef): FieldDef {
	const { meanings, canBeScale, isText } = getTypeTraits(field.type);
	const meaning = meanings.find((candidate) => candidate === field.meaning);
	const hasChoices = getControlKind(field) === 'choices';
	const isEntryName = isText && !field.isHidden && field.isEntryName;
	return {
		...field,
		meaning: meaning === 'level' ? undefined : meaning,
		isScale: canBeScale && meaning !== 'meter' && field.isScale ? true : undefined,
		choices: hasChoices ? field.choices : undefined,
		allowsMultipleChoices:
			hasChoices && !isEntryName && field.allowsMultipleChoices ? true : undefined,
		isEntryName: isEntryName ? true : undefined,
	};
}
