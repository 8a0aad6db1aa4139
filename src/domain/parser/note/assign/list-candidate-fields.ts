import type { NoteContext } from '@/domain/parser/note/note-context';
import {
	acceptsNegativeValues,
	type FittedValue,
	isWithinLimits,
	listFits,
	type NumericField,
} from '@/domain/parser/numeric-field';
import { HOUR, MINUTE, type Quantity } from '@/domain/parser/readers/quantity';

/** The fields of one unit that can hold one reading of a quantity. */
interface Match {
	readonly fields: NumericField[];
	readonly dimension: string | undefined;
	readonly distance: number;
}

/** In orders of magnitude: nobody states kilometres in millimetres. */
const MAX_SCALE_DISTANCE = 4;
/** A conversion beyond these limits measures something else: "7 mm" is no depth in metres. */
const MIN_CONVERTED_VALUE = 0.1;
const MAX_CONVERTED_VALUE = 100_000;
const MAX_MINUTE_COUNT = 120;

/** Returns the orders of magnitude between the typed unit and the field's, if the value is plausible. */
function measureScaleDistance(quantity: Quantity, fit: FittedValue, field: NumericField): number {
	if (!fit.typedUnit) return Infinity;
	if (fit.value < 0 && !acceptsNegativeValues(field)) return Infinity;
	// "300m" is metres: so many minutes would be written as hours.
	const [reading] = quantity.readings;
	const isAlternativeReading = fit.typedUnit === MINUTE && reading?.unit?.dimension !== 'time';
	if (isAlternativeReading && (reading?.value ?? 0) > MAX_MINUTE_COUNT) return Infinity;
	// Days and weeks in prose are intervals between entries: "first run in 3 weeks".
	if (field.definition.type === 'duration' && fit.typedUnit.factor > HOUR.factor) return Infinity;
	if (!field.unit || field.definition.type === 'duration' || quantity.notation === 'colon')
		return 0;
	const { factor } = quantity.leadingUnit ?? fit.typedUnit;
	const distance = Math.abs(Math.log10(factor / field.unit.factor));
	const isExtreme = fit.value < MIN_CONVERTED_VALUE || fit.value > MAX_CONVERTED_VALUE;
	return distance >= 2 && isExtreme ? Infinity : distance;
}

/**
 * Returns the fields that an unlabelled quantity can belong to, in the topic's order: those within
 * whose limits it lies and whose unit is closest. Feet go to metres before kilometres.
 */
export function listCandidateFields(
	quantity: Quantity,
	{ unitGroups, numericFields }: NoteContext,
): NumericField[] {
	const matches: Match[] = [];
	unitGroups.forEach((group) => {
		const firstField = group[0];
		if (!firstField) return;
		listFits(quantity, firstField).forEach((fit) => {
			const distance = measureScaleDistance(quantity, fit, firstField);
			const fields =
				distance > MAX_SCALE_DISTANCE
					? []
					: group.filter((field) => isWithinLimits(fit.value, field));
			if (fields.length > 0)
				matches.push({ fields, distance, dimension: fit.typedUnit?.dimension });
		});
	});
	if (matches.length < 2) return matches[0]?.fields ?? [];
	const closestMatches = matches.filter(
		({ distance, dimension }) =>
			!matches.some((other) => other.dimension === dimension && other.distance < distance),
	);
	const candidates = new Set(closestMatches.flatMap(({ fields }) => fields));
	return numericFields.filter((field) => candidates.has(field));
}
