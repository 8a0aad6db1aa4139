import { hasAmbiguousDot } from '@/domain/parser/ambiguous-dot';
import type { NoteContext } from '@/domain/parser/note/note-context';
import { type NoteField } from '@/domain/parser/note/note-field';
import type { NoteQuantity } from '@/domain/parser/note/term';
import {
	fitQuantity,
	type FittedValue,
	isCountField,
	listFits,
} from '@/domain/parser/numeric-field';
import {
	createUnitQuantity,
	HOUR,
	MINUTE,
	type Quantity,
	SECOND,
} from '@/domain/parser/readers/quantity';

import type { Feature } from './feature-weights';

/** One reading of a quantity in a field's unit. */
export interface Conversion extends FittedValue {
	readonly features: readonly Feature[];
}

const WATER_DIMENSIONS = ['mass', 'volume'];

/** The base units of mass and volume are the gram and the millilitre, which are equal for water. */
function convertWater(quantity: NoteQuantity, field: NoteField): NoteQuantity {
	const dimension = field.unit?.dimension ?? '';
	const { value = 0, unit } = quantity.readings[0] ?? {};
	const isConvertible =
		unit && WATER_DIMENSIONS.includes(unit.dimension) && WATER_DIMENSIONS.includes(dimension);
	if (!isConvertible || !field.roles.includes('water') || listFits(quantity, field).length > 0)
		return quantity;
	return { ...quantity, readings: [{ value, unit: { ...unit, dimension } }] };
}

/** A bare number can count minutes, hours or seconds, and "26.30" can also stand for 26:30. */
function toDuration(number: number): Quantity {
	const { notation, readings } = createUnitQuantity([number], [MINUTE, HOUR, SECOND]);
	const seconds = Math.round((number % 1) * 100);
	const colonReading = { value: Math.floor(number) * 60 + seconds, unit: SECOND };
	return { notation, readings: readings.concat(seconds > 0 && seconds < 60 ? colonReading : []) };
}

function listUnitFeatures(
	{ notation, scale, isFrequency }: NoteQuantity,
	{ typedUnit }: FittedValue,
	field: NoteField,
): Feature[] {
	const { type, max } = field.definition;
	if (scale !== undefined)
		return max === scale || (max === undefined && field.roles.includes('score'))
			? ['scale']
			: [];
	if (isFrequency) return isCountField(field.definition) ? ['frequency'] : [];
	if (notation === 'colon') return ['colonDuration'];
	if (notation === 'bare' || !typedUnit) return [];
	return [
		!field.unit || typedUnit.symbol === field.unit.symbol || type === 'duration'
			? 'sameUnit'
			: 'convertedUnit',
	];
}

/** Returns each value that `typedQuantity` can have in `field`; none if their units disagree. */
export function listConversions(
	typedQuantity: NoteQuantity,
	field: NoteField,
	{ decimalSeparator, numericFields }: NoteContext,
): Conversion[] {
	const { notation, readings, scale, isRate, isFrequency } = typedQuantity;
	if ((scale !== undefined || isFrequency) && field.unit) return [];
	const hasOtherDimension =
		notation === 'unit' &&
		readings.every(({ unit }) => unit && unit.dimension !== field.unit?.dimension);
	if (hasOtherDimension && !field.acceptsAnyCurrency && !field.roles.includes('water')) return [];
	const quantity = convertWater(typedQuantity, field);
	const isBareDuration = notation === 'bare' && field.definition.type === 'duration';
	const fits = listFits(isBareDuration ? toDuration(readings[0]?.value ?? NaN) : quantity, field);
	if (fits.length === 0) return [];

	const isUndecided = fits.length === 1 || hasAmbiguousDot(quantity, field, decimalSeparator);
	const likeliestFit = isUndecided ? undefined : fitQuantity(quantity, field);
	const usualUnit = quantity.readings[0]?.unit;
	const hasOtherMeaning =
		usualUnit !== undefined &&
		usualUnit.dimension !== field.unit?.dimension &&
		numericFields.some(({ unit }) => unit?.dimension === usualUnit.dimension);
	const hasValidFit = fits.some(({ isInRange }) => isInRange);
	return fits
		.filter(({ isInRange }) => isInRange || !hasValidFit)
		.map((fit) => {
			const features = listUnitFeatures(typedQuantity, fit, field);
			if (hasOtherMeaning || (likeliestFit && fit.value !== likeliestFit.value))
				features.push('otherReading');
			if (isRate) features.push(field.roles.includes('pace') ? 'impliedLabel' : 'rate');
			return {
				value: fit.value,
				typedUnit: fit.typedUnit,
				isInRange: fit.isInRange,
				features,
			};
		});
}
