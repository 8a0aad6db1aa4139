import type { NoteField } from '@/domain/parser/note/note-field';
import { isWithinLimits } from '@/domain/parser/numeric-field';

/** The logarithmic width of the range of all numbers in notes. */
const BACKGROUND_WIDTH = 10;
/** Even a constant field is expected to vary by this fraction. */
const MIN_TOLERANCE = 0.08;
/** Habits change, so the likelihood of an outlier falls slowly from this value. */
const OUTLIER_LIKELIHOOD = -0.7;
/** In degrees. The zero of a temperature is arbitrary, so ratios near it mean nothing. */
const LINEAR_TEMPERATURE_RANGE = 30;

/**
 * Returns the log-likelihood ratio of `value` as a value of `field` against an arbitrary number, or
 * 0 without a usual range. On a logarithmic scale the density is flat inside the range, with the
 * tails of a t-distribution, which are wider if the range is wide or has few samples.
 */
export function measureLikelihood(
	value: number,
	{ usualRange, sampleCount, unit }: NoteField,
): number {
	if (!usualRange) return 0;
	const magnitude = Math.max(Math.abs(usualRange[0]), Math.abs(usualRange[1]));
	const scale =
		unit?.dimension === 'temperature' ? LINEAR_TEMPERATURE_RANGE : magnitude / 50 || 1;
	const min = Math.asinh(usualRange[0] / scale);
	const max = Math.asinh(usualRange[1] / scale);
	const position = Math.asinh(value / scale);
	const tolerance = MIN_TOLERANCE + (max - min) / 8 + 1 / sampleCount;
	const distance = Math.max(min - position, position - max, 0);
	const peak = Math.log(BACKGROUND_WIDTH / (max - min + 2 * tolerance));
	return Math.max(
		peak - 2.5 * Math.log1p((distance / tolerance) ** 2 / 2),
		OUTLIER_LIKELIHOOD - distance,
	);
}

export function isUnusual({
	value,
	field,
}: {
	readonly value: number;
	readonly field: NoteField;
}): boolean {
	return !isWithinLimits(value, field) || measureLikelihood(value, field) < 0;
}
