import { msg } from '@lingui/core/macro';

import { DatabaseWriteError } from '@/domain/errors';
import type { Formatter } from '@/domain/format/formatter';
import { findFinalRefusal } from '@/services/community/service-error';

import { describeRefusal } from './describe-refusal';

/** Any `error` other than a failed write or a final refusal counts as a network failure. */
export function describeCallError(formatter: Formatter, error: unknown): string {
	if (error instanceof DatabaseWriteError)
		return formatter.translate(
			msg`This phone couldn’t save what the community sent. Try again.`,
		);
	const refusal = findFinalRefusal(error);
	return refusal
		? describeRefusal(formatter, { refusalCode: refusal.code, reason: refusal.reason })
		: formatter.translate(
				msg`Tare couldn’t reach this community. Check your connection, then try again.`,
			);
}
