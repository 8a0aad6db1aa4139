import { type Column, isNumericField } from '@/domain/columns';
import type { HelperInput } from '@/domain/helper';
import { MAX_NUMBER_MAGNITUDE } from '@tare/protocol/limits';

export const MAX_WINDOW_DAYS = 3650;

export interface HelperError {
	readonly code: 'invalid-field' | 'invalid-window' | 'invalid-threshold' | 'threshold-too-large';
}

/** `column` is the topic's column for `input.fieldId`, if it has one. */
export function validateHelper(input: HelperInput, column: Column | undefined): HelperError[] {
	const errors: HelperError[] = [];
	const { windowDays } = input;
	if (!column || !isNumericField(column)) errors.push({ code: 'invalid-field' });
	if (!Number.isInteger(windowDays) || windowDays < 1 || windowDays > MAX_WINDOW_DAYS) {
		errors.push({ code: 'invalid-window' });
	}
	if (input.kind !== 'alert') return errors;

	const { value } = input.threshold;
	if (Number.isNaN(value)) errors.push({ code: 'invalid-threshold' });
	if (Math.abs(value) > MAX_NUMBER_MAGNITUDE) errors.push({ code: 'threshold-too-large' });
	return errors;
}
