import { hasAmbiguousDot } from '@/domain/parser/ambiguous-dot';
import type { Mention } from '@/domain/parser/note/mentions/mention';
import type { NoteContext } from '@/domain/parser/note/note-context';
import { type NoteField } from '@/domain/parser/note/note-field';
import type { NoteQuantity } from '@/domain/parser/note/term';
import { fitQuantity, type FittedValue, listFits } from '@/domain/parser/numeric-field';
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
	readonly field: NoteField;
	readonly features: readonly Feature[];
}

const WATER_DIMENSIONS = ['mass', 'volume'];
/** Units that differ by a larger factor rarely measure the same thing: kilometres and metres. */
const MAX_UNIT_FACTOR = 20;
/** In metres per second: a slow swim, a walk and a fast drive. */
const MIN_SPEED = 0.3;
const WALKING_SPEED = 1.4;
const MAX_SPEED = 28;

/** Returns the note's first distance in metres, which tells "1:29" in hours from "4:29" in minutes. */
export function findDistance(mentions: readonly Mention[]): number | undefined {
	const reading = mentions
		.map(({ quantity }) => quantity.readings[0])
		.find((first) => first?.unit?.symbol === 'km' || first?.unit?.symbol === 'mi');
	return reading?.unit && reading.value * reading.unit.factor;
}

/** The base units of mass and volume are the gram and the millilitre, which are equal for water. */
function convertWater(quantity: NoteQuantity, field: NoteField): NoteQuantity {
	const dimension = field.unit?.dimension ?? '';
	const { value = 0, unit } = quantity.readings[0] ?? {};
	const isConvertible =
		unit && WATER_DIMENSIONS.includes(unit.dimension) && WATER_DIMENSIONS.includes(dimension);
	if (!isConvertible || listFits(quantity, field).length > 0) return quantity;
	return { ...quantity, readings: [{ value, unit: { ...unit, dimension } }] };
}

/** A bare number can count minutes, hours or seconds, and "26.30" can also stand for 26:30. */
function toDuration(number: number): Quantity {
	const { notation, readings } = createUnitQuantity([number], [MINUTE, HOUR, SECOND]);
	const seconds = Math.round((number % 1) * 100);
	const colonReading = { value: Math.floor(number) * 60 + seconds, unit: SECOND };
	return { notation, readings: readings.concat(seconds > 0 && seconds < 60 ? colonReading : []) };
}

function hasSuitableUnit(
	{ notation, scale, isFrequency }: NoteQuantity,
	field: NoteField,
): boolean {
	const { max } = field.definition;
	if (scale !== undefined)
		return max === scale || (max === undefined && field.roles.includes('score'));
	return isFrequency ? field.isCount : notation !== 'bare';
}

/** Returns whether the usual meaning of the quantity's unit suits another field better, or is days for a duration. */
function isUnlikelyUnit(
	{ readings }: Quantity,
	field: NoteField,
	fields: readonly NoteField[],
): boolean {
	const typedUnit = readings[0]?.unit;
	if (!typedUnit) return false;
	if (field.unit === SECOND && typedUnit.factor > HOUR.factor) return true;
	const isClose = ({ unit }: NoteField): boolean =>
		unit?.dimension === typedUnit.dimension &&
		(unit === SECOND || typedUnit.factor <= MAX_UNIT_FACTOR * unit.factor);
	return !isClose(field) && fields.some(isClose);
}

/** Returns each value that `typedQuantity` can have in `field`. `distance` is that of `findDistance`. */
export function listConversions(
	typedQuantity: NoteQuantity,
	field: NoteField,
	distance: number | undefined,
	{ decimalSeparator, numericFields }: NoteContext,
): Conversion[] {
	const { notation, readings, scale, isRate, isFrequency } = typedQuantity;
	if ((scale !== undefined || isFrequency) && field.unit) return [];
	const quantity = field.roles.includes('water')
		? convertWater(typedQuantity, field)
		: typedQuantity;
	const isBareDuration = notation === 'bare' && field.definition.type === 'duration';
	const allFits = listFits(
		isBareDuration ? toDuration(readings[0]?.value ?? NaN) : quantity,
		field,
	);
	if (allFits.length === 0) return [];

	const validFits = allFits.filter(({ isInRange }) => isInRange);
	const fits = validFits.length > 0 ? validFits : allFits;
	const isTravelTime = distance && notation === 'colon' && field.roles.includes('dimension');
	const isUndecided = fits.length === 1 || hasAmbiguousDot(quantity, field, decimalSeparator);
	const likeliestFit = isUndecided ? undefined : fitQuantity(quantity, field);
	const isUnlikely = isUnlikelyUnit(quantity, field, numericFields);
	return fits.map(({ value, typedUnit, isInRange }) => {
		const features: Feature[] = [];
		// "5k" has a unit only as kilometres or kilograms.
		if (hasSuitableUnit(typedQuantity, field) && (notation === 'bare' || typedUnit))
			features.push('unit');
		const speed = isTravelTime ? distance / value : NaN;
		const hasUsualSpeed = speed >= WALKING_SPEED && speed <= MAX_SPEED;
		if (isUnlikely || (likeliestFit && value !== likeliestFit.value && !hasUsualSpeed))
			features.push('unlikelyReading');
		if (isBareDuration) features.push('bareDuration');
		if (isRate) features.push(field.roles.includes('pace') ? 'impliedLabel' : 'otherStatistic');
		// A duration that is impossible for the distance is a pace.
		if (speed < MIN_SPEED || speed > MAX_SPEED) features.push('otherStatistic');
		return { field, value, typedUnit, isInRange, features };
	});
}
