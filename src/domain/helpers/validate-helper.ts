import type { HelperInput } from '@/domain/helper';
import { MAX_NUMBER_MAGNITUDE } from '@tare/protocol/limits';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { findHelperColumn } from './helper-columns';

export const MAX_WINDOW_DAYS = 3650;

export interface HelperError {
	readonly code: 'invalid-field' | 'invalid-window' | 'invalid-threshold' | 'threshold-too-large';
}

export function validateHelper(input: HelperInput, topic: TopicSnapshot): HelperError[] {
	const errors: HelperError[] = [];
	const { windowDays } = input;
	if (!findHelperColumn(topic, input)) errors.push({ code: 'invalid-field' });
	if (!Number.isInteger(windowDays) || windowDays < 1 || windowDays > MAX_WINDOW_DAYS) {
		errors.push({ code: 'invalid-window' });
	}
	if (input.kind !== 'alert') return errors;

	const { value } = input.threshold;
	if (Number.isNaN(value)) errors.push({ code: 'invalid-threshold' });
	if (Math.abs(value) > MAX_NUMBER_MAGNITUDE) errors.push({ code: 'threshold-too-large' });
	return errors;
}
