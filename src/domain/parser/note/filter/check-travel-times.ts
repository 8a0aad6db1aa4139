import { hasLabelIn } from '@/domain/parser/note/note-context';
import { type QuantityTerm, type Term, toIgnoredTerm } from '@/domain/parser/note/term';
import { DIMENSION_LABELS } from '@/domain/parser/note/vocabulary/field-labels';
import { fitQuantity } from '@/domain/parser/numeric-field';

/** In metres per second: 100 km/h and 3 km/h. */
const MAX_SPEED = 28;
const MIN_SPEED = 0.8;

/** "Best lap" and "pace", unlike "time". */
function namesPartOfDistance(label: Term | undefined, { value }: QuantityTerm): boolean {
	const field = label?.kind === 'label' ? label.value.numericField : undefined;
	if (!field || hasLabelIn(field.definition, DIMENSION_LABELS)) return false;
	return fitQuantity(value, field) !== undefined;
}

/**
 * Drops the reading of a colon duration that the note's distance rules out: "16 km, 1:29" took
 * hours, and the "5:30" of "10 km 5:30" is no duration of the whole distance.
 */
export function checkTravelTimes(terms: Term[]): Term[] {
	const [distance, otherDistance] = terms
		.filter((term) => term.kind === 'quantity')
		.flatMap(
			({
				value: {
					readings: [reading],
				},
			}) =>
				reading?.unit?.symbol === 'km' || reading?.unit?.symbol === 'mi'
					? reading.value * reading.unit.factor
					: [],
		);
	if (distance === undefined || otherDistance !== undefined) return terms;

	return terms.map((term, index) => {
		if (term.kind !== 'quantity' || term.value.notation !== 'colon' || term.value.isRate)
			return term;
		const [minutes, hours] = term.value.readings;
		if (!minutes || !hours || distance / minutes.value <= MAX_SPEED) return term;
		if ([-2, -1, 1].some((step) => namesPartOfDistance(terms[index + step], term))) return term;
		return distance / hours.value >= MIN_SPEED
			? { ...term, value: { ...term.value, readings: [hours] } }
			: toIgnoredTerm(term);
	});
}
