import type { Formatter } from '@/domain/format/formatter';
import type { FormattedValue } from '@/domain/format/value-format';
import { getOneTapIncrement } from '@/domain/one-tap';
import { formatTotal } from '@/domain/series/summary-format';
import type { Topic } from '@/domain/topic';

/** Returns what one tap adds, such as "250 ml" or "1". */
export function formatOneTapIncrement(formatter: Formatter, topic: Topic): FormattedValue {
	const { column, amount } = getOneTapIncrement(topic);
	return formatTotal(formatter, column, amount);
}
