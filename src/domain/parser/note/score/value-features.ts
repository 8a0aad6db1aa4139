import type { Mention } from '@/domain/parser/note/mentions/mention';
import { type NoteField } from '@/domain/parser/note/note-field';
import { getTypedNumber, repeatsNumber } from '@/domain/parser/note/term';
import { type FittedValue, isCountField, isWithinLimits } from '@/domain/parser/numeric-field';
import type { Quantity } from '@/domain/parser/readers/quantity';

import type { Feature } from './feature-weights';

interface ValueContext {
	readonly quantity: Quantity;
	readonly isLabelled: boolean;
	/** The result of `hasImpliedField`. */
	readonly canBeSlip: boolean;
	/** The result of `findDistance`. */
	readonly distance: number | undefined;
}

// In the tolerances of `measureDeviation`.
const MAX_USUAL_DEVIATION = 0.5;
const MIN_UNUSUAL_DEVIATION = 1.2;
const MIN_IMPLAUSIBLE_DEVIATION = 3.5;
/** In degrees. The zero of a temperature is arbitrary, so ratios near it mean nothing. */
const LINEAR_TEMPERATURE_RANGE = 30;
/** In metres per second: a slow swim and a fast drive. */
const MIN_SPEED = 0.3;
const MAX_SPEED = 28;

export function isUnusual({
	value,
	field,
}: {
	readonly value: number;
	readonly field: NoteField;
}): boolean {
	return !isWithinLimits(value, field) || measureDeviation(value, field) > MIN_UNUSUAL_DEVIATION;
}

/** Returns the note's first distance in metres, which tells "1:29" in hours from "4:29" in minutes. */
export function findDistance(mentions: readonly Mention[]): number | undefined {
	const reading = mentions
		.map(({ quantity }) => quantity.readings[0])
		.find(
			(first) =>
				first?.unit?.dimension === 'length' && first.value * first.unit.factor >= 100,
		);
	return reading?.unit && reading.value * reading.unit.factor;
}

/** Returns whether the position of the mention at `index` implies a field: in a run, or as the whole note. */
export function hasImpliedField(mentions: readonly Mention[], index: number): boolean {
	const mention = mentions[index];
	if (!mention || getTypedNumber(mention.term) < 0) return false;
	if (repeatsNumber(mention.previous?.term, mention.term)) return false;
	return (
		Boolean(mention.joint ?? mentions[index + 1]?.joint) ||
		(mentions.length === 1 && mention.unlabelledCues.includes('wholeClause'))
	);
}

/**
 * Returns the distance of `value` from the field's usual range, in tolerances. The scale is
 * logarithmic away from zero, and the tolerance is wider for a field that varies much or has few values.
 */
function measureDeviation(value: number, { usualRange, sampleCount, unit }: NoteField): number {
	if (!usualRange) return NaN;
	const magnitude = Math.max(Math.abs(usualRange[0]), Math.abs(usualRange[1]));
	const scale =
		unit?.dimension === 'temperature' ? LINEAR_TEMPERATURE_RANGE : magnitude / 50 || 1;
	const min = Math.asinh(usualRange[0] / scale);
	const max = Math.asinh(usualRange[1] / scale);
	const position = Math.asinh(value / scale);
	const tolerance = 0.1 + Math.min(max - min, 2) / 4 + 0.6 / Math.sqrt(sampleCount);
	return Math.max(min - position, position - max) / tolerance;
}

/** Returns what the magnitude of a value tells about its field. */
export function listValueFeatures(
	{ value, isInRange }: FittedValue,
	field: NoteField,
	context: ValueContext,
): Feature[] {
	const { quantity, isLabelled, canBeSlip, distance } = context;
	if (!isInRange) return isLabelled || canBeSlip ? [] : ['outsideLimits'];
	const features: Feature[] = [];
	const deviation = measureDeviation(value, field);
	if (deviation < MAX_USUAL_DEVIATION) features.push('usualValue');
	if (deviation > MIN_UNUSUAL_DEVIATION && !isLabelled) {
		features.push(deviation > MIN_IMPLAUSIBLE_DEVIATION ? 'implausibleValue' : 'unusualValue');
		if (quantity.notation === 'bare') features.push('unusualBareNumber');
	}
	if (!Number.isInteger(value) && isCountField(field.definition))
		features.push('fractionalCount');
	const speed =
		distance &&
		quantity.notation === 'colon' &&
		field.roles.includes('dimension') &&
		distance / value;
	if (speed && (speed < MIN_SPEED || speed > MAX_SPEED)) features.push('implausibleSpeed');
	return features;
}
