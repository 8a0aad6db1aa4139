import { convertBetweenUnits, roundConversion } from '@/domain/units/convert-value';
import { resolveStoredUnit } from '@/domain/units/find-unit';
import type { Unit } from '@/domain/units/unit-table';
import type { FieldDef } from '@tare/protocol/field';

import { HOUR, MINUTE, type Quantity, type Reading, SECOND } from './readers/quantity';

/** The meaning of a colon duration with two parts, such as "7:40". */
export type ColonFormat = 'minutes-seconds' | 'hours-minutes';

/** A number or duration field with its unit resolved. A duration's unit is the second. */
export interface NumericField {
	readonly definition: FieldDef;
	readonly unit: Unit | undefined;
	readonly colonFormat: ColonFormat;
	/** The field is a cost that declares no unit. */
	readonly acceptsAnyCurrency: boolean;
}

export interface FittedValue {
	/** In the field's unit. */
	readonly value: number;
	/** The unit of the selected reading. */
	readonly typedUnit: Unit | undefined;
	readonly isInRange: boolean;
}

const MIN_CONVERSION_DIGIT_COUNT = 4;
/** A larger bare number is no count of hours: "slept 45". */
const MAX_BARE_HOUR_COUNT = 14;
/** Words in a name or alias that denote a period of hours. */
const HOUR_SCALE_PATTERN = /\b(?:hours|a?sleep|slept|bed|fast(?:ed|ing)?|shift|worked)\b/i;

const COST_PATTERN = /\b(?:cost|price|paid|spent|spend|amount|fee|fare)\b/i;

export function createNumericField(definition: FieldDef): NumericField {
	const { type, name, aliases } = definition;
	const numberUnit =
		definition.unit === undefined ? undefined : resolveStoredUnit(definition.unit);
	const labels = [name, ...aliases].join(' ');
	const isHourScale = type === 'duration' ? HOUR_SCALE_PATTERN.test(labels) : numberUnit === HOUR;
	return {
		definition,
		unit: type === 'duration' ? SECOND : numberUnit,
		colonFormat: isHourScale ? 'hours-minutes' : 'minutes-seconds',
		acceptsAnyCurrency: type === 'number' && !numberUnit && COST_PATTERN.test(labels),
	};
}

export function isWithinLimits(value: number, { definition: { min, max } }: NumericField): boolean {
	return value >= (min ?? value) && value <= (max ?? value);
}

function fitReading({ value, unit }: Reading, field: NumericField): FittedValue | undefined {
	const isPrice = field.acceptsAnyCurrency && unit?.dimension.startsWith('currency:');
	if (unit && unit.dimension !== field.unit?.dimension && !isPrice) return undefined;
	const exactValue = unit && field.unit ? convertBetweenUnits(value, unit, field.unit) : value;
	const fieldValue =
		field.unit === SECOND
			? exactValue
			: roundConversion(exactValue, value, MIN_CONVERSION_DIGIT_COUNT);
	if (!Number.isFinite(fieldValue)) return undefined;
	if (field.definition.type === 'duration' && fieldValue < 0) return undefined;
	return { value: fieldValue, typedUnit: unit, isInRange: isWithinLimits(fieldValue, field) };
}

/** A bare number is a duration only if the field leaves one choice of hours, minutes and seconds. */
function fitBareDuration(value: number, field: NumericField): FittedValue | undefined {
	if (value === 0) return fitReading({ value, unit: SECOND }, field);
	if (field.colonFormat === 'hours-minutes' && value <= MAX_BARE_HOUR_COUNT)
		return fitReading({ value, unit: HOUR }, field);
	const fits = [SECOND, MINUTE, HOUR]
		.map((unit) => fitReading({ value, unit }, field))
		.filter((fit) => fit?.isInRange);
	return fits.length === 1 ? fits[0] : undefined;
}

function rankFit({ isInRange, typedUnit }: FittedValue, field: NumericField): number {
	return (isInRange ? 2 : 0) + (typedUnit === field.unit ? 1 : 0);
}

/** Returns each reading of `quantity` that converts to the unit of `field`, the likeliest first. */
export function listFits({ notation, readings }: Quantity, field: NumericField): FittedValue[] {
	const isDuration = field.definition.type === 'duration';
	let fieldReadings = readings;
	if (notation === 'colon' && field.unit?.symbol.startsWith('min/')) {
		const value = convertBetweenUnits(readings[0]?.value ?? NaN, SECOND, MINUTE);
		fieldReadings = [{ value, unit: field.unit }];
	} else if (notation === 'colon' && field.colonFormat === 'hours-minutes') {
		fieldReadings = [...readings].reverse();
	}
	const fits: FittedValue[] = [];
	fieldReadings.forEach((reading) => {
		const fit = reading.unit || !isDuration ? fitReading(reading, field) : undefined;
		if (fit) fits.push(fit);
	});
	return fits;
}

/**
 * Returns the reading of `quantity` that suits `field` best, or undefined if no unit is convertible.
 * The field's limits choose between readings, but never reject the only one.
 */
export function fitQuantity(quantity: Quantity, field: NumericField): FittedValue | undefined {
	if (quantity.notation === 'bare' && field.definition.type === 'duration')
		return fitBareDuration(quantity.readings[0]?.value ?? NaN, field);
	const fits = listFits(quantity, field);
	if (fits.length < 2) return fits[0];
	return fits.reduce((best, fit) => (rankFit(fit, field) > rankFit(best, field) ? fit : best));
}

export function acceptsNegativeValues({ definition, unit }: NumericField): boolean {
	return definition.min === undefined ? unit?.dimension === 'temperature' : definition.min < 0;
}

/** Returns whether the field counts things, as "Eggs" or "Waves caught" does. */
export function isCountField({ type, unit, name }: FieldDef): boolean {
	return type === 'number' && unit === undefined && /[^su]s\b/.test(name);
}
