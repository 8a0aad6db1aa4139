import {
	acceptsNegativeValues,
	fitQuantity,
	type NumericField,
} from '@/domain/parser/numeric-field';
import { HOUR, MINUTE, type Quantity } from '@/domain/parser/readers/quantity';

/** In orders of magnitude: nobody states kilometres in millimetres. */
const MAX_SCALE_DISTANCE = 4;
/** A smaller result of a conversion measures something else: "7 mm" is no depth in metres. */
const MIN_CONVERTED_VALUE = 0.1;
const MAX_MINUTE_COUNT = 120;

/** Returns the orders of magnitude between the typed unit and the field's, if the value is plausible. */
function measureScaleDistance(quantity: Quantity, field: NumericField): number {
	const fit = fitQuantity(quantity, field);
	if (!fit?.typedUnit || !fit.isInRange) return Infinity;
	if (fit.value < 0 && !acceptsNegativeValues(field)) return Infinity;
	// "300m" is metres: so many minutes would be written as hours.
	const [reading] = quantity.readings;
	const isAlternativeReading = fit.typedUnit === MINUTE && reading?.unit?.dimension !== 'time';
	if (isAlternativeReading && (reading?.value ?? 0) > MAX_MINUTE_COUNT) return Infinity;
	// Days and weeks in prose are intervals between entries: "first run in 3 weeks".
	if (field.definition.type === 'duration' && fit.typedUnit.factor > HOUR.factor) return Infinity;
	if (!field.unit || field.definition.type === 'duration' || quantity.notation === 'colon')
		return 0;
	const distance = Math.abs(Math.log10(fit.typedUnit.factor / field.unit.factor));
	return distance >= 2 && fit.value < MIN_CONVERTED_VALUE ? Infinity : distance;
}

/**
 * Returns the fields that an unlabelled quantity can belong to, in the topic's order: those within
 * whose limits it lies and whose unit is closest. Feet go to metres before kilometres.
 */
export function listCandidateFields(
	quantity: Quantity,
	fields: readonly NumericField[],
): NumericField[] {
	let candidates: NumericField[] = [];
	let minDistance = MAX_SCALE_DISTANCE;
	for (const field of fields) {
		const distance = measureScaleDistance(quantity, field);
		if (distance > minDistance) continue;
		if (distance < minDistance) candidates = [];
		minDistance = distance;
		candidates.push(field);
	}
	return candidates;
}
