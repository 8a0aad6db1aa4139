import type { FieldDef } from '@tare/protocol/field';

import type { Meaning } from './field-behavior';

const METER_NAME_PATTERN = /\b(odometer|meter)\b/i;
const READING_NAME_PATTERN = /\breading\b/i;
const UTILITY_UNITS = ['kWh', 'MWh', 'm³', 'ft³'];

const AMOUNT_NAME_PATTERN = /^(amount|calories|cost|count|cups|distance|glasses|pages|steps)$/i;
const AMOUNT_UNITS = ['ml', 'US fl oz', 'UK fl oz', 'US cup', 'UK cup', 'kcal', 'steps', 'pages'];

/** Returns the meaning that the name or unit of a new field makes likely, and otherwise `level`. */
export function suggestMeaning({ name, unit = '' }: Pick<FieldDef, 'name' | 'unit'>): Meaning {
	const isUtilityReading = READING_NAME_PATTERN.test(name) && UTILITY_UNITS.includes(unit);
	if (isUtilityReading || METER_NAME_PATTERN.test(name)) return 'meter';
	return AMOUNT_NAME_PATTERN.test(name) || AMOUNT_UNITS.includes(unit) ? 'amount' : 'level';
}
