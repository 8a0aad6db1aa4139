import { hasAmbiguousDot } from '@/domain/parser/ambiguous-dot';
import type { NoteContext } from '@/domain/parser/note/note-context';
import { hasRole, type NoteField } from '@/domain/parser/note/note-field';
import type { NoteQuantity } from '@/domain/parser/note/term';
import { fitQuantity, type FittedValue, listFits } from '@/domain/parser/numeric-field';
import { createUnitQuantity, HOUR, MINUTE, SECOND } from '@/domain/parser/readers/quantity';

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
	if (!isConvertible || !hasRole(field, 'water') || listFits(quantity, field).length > 0)
		return quantity;
	return { ...quantity, readings: [{ value, unit: { ...unit, dimension } }] };
}

function listUnitFeatures(
	{ notation, scale }: NoteQuantity,
	{ typedUnit }: FittedValue,
	field: NoteField,
): Feature[] {
	const { type, max } = field.definition;
	if (scale !== undefined)
		return max === scale || (max === undefined && hasRole(field, 'score')) ? ['scale'] : [];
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
	const { notation, readings, scale, isRate } = typedQuantity;
	if (scale !== undefined && field.unit) return [];
	const quantity = convertWater(typedQuantity, field);
	const isBareDuration = notation === 'bare' && field.definition.type === 'duration';
	const fits = listFits(
		isBareDuration
			? createUnitQuantity([readings[0]?.value ?? NaN], [MINUTE, HOUR, SECOND])
			: quantity,
		field,
	);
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
			if (isRate) features.push(hasRole(field, 'pace') ? 'impliedLabel' : 'rate');
			return {
				value: fit.value,
				typedUnit: fit.typedUnit,
				isInRange: fit.isInRange,
				features,
			};
		});
}
