import { type Column, isNumericField } from '@/domain/columns';
import {
	TARGET_PERIODS,
	type TargetInput,
	type TargetPeriod,
	type TargetRange,
} from '@/domain/helper';
import { findHelperColumn } from '@/domain/helpers/helper-columns';
import { MAX_NUMBER_MAGNITUDE } from '@tare/protocol/limits';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

export interface BoundError {
	readonly code: 'invalid-bound' | 'bound-too-large' | 'bounds-reversed';
	readonly bound: keyof TargetRange;
}

type TargetError = BoundError | { readonly code: 'invalid-field' | 'invalid-period' | 'no-bound' };

/** One entry has no count, so a count needs a calendar period. */
export function listTargetPeriods(column: Column): TargetPeriod[] {
	return TARGET_PERIODS.filter((period) => period !== 'entry' || isNumericField(column));
}

export function validateBounds(range: TargetRange): BoundError[] {
	const errors = (['min', 'max'] as const).flatMap((bound): BoundError[] => {
		const value = range[bound] ?? 0;
		if (Number.isNaN(value)) return [{ code: 'invalid-bound', bound }];
		return Math.abs(value) > MAX_NUMBER_MAGNITUDE ? [{ code: 'bound-too-large', bound }] : [];
	});
	const { min = -Infinity, max = Infinity } = range;
	return errors.length === 0 && min > max ? [{ code: 'bounds-reversed', bound: 'max' }] : errors;
}

export function validateTarget(input: TargetInput, topic: TopicSnapshot): TargetError[] {
	const column = findHelperColumn(topic, input);
	if (!column) return [{ code: 'invalid-field' }];
	if (!listTargetPeriods(column).includes(input.period)) return [{ code: 'invalid-period' }];
	if (input.min === undefined && input.max === undefined) return [{ code: 'no-bound' }];
	return validateBounds(input);
}
