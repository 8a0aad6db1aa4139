import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import {
	createDayInterval,
	getPeriodInterval,
	getWindowInterval,
	type TimeInterval,
} from '@/domain/series/period';

const WINDOW_DAYS = { today: 1, last7Days: 7, last30Days: 30, last90Days: 90 };

type DatePreset = keyof typeof WINDOW_DAYS | 'thisYear';

/** `from` and `to` are inclusive local days in `YYYY-MM-DD` form. */
export interface CustomDateRange {
	readonly kind: 'custom';
	readonly from: string;
	readonly to: string;
}

export type DateRange = { readonly kind: DatePreset } | CustomDateRange;

export function createCustomRange({ start, end }: TimeInterval): CustomDateRange {
	return {
		kind: 'custom',
		from: formatISO(start, { representation: 'date' }),
		to: formatISO(end, { representation: 'date' }),
	};
}

export function getDateInterval(range: DateRange, currentTime: number): TimeInterval {
	switch (range.kind) {
		case 'custom':
			return createDayInterval(parseISO(range.from).getTime(), parseISO(range.to).getTime());
		case 'thisYear':
			return getPeriodInterval(currentTime, 'year', 0);
		default:
			return getWindowInterval(WINDOW_DAYS[range.kind], currentTime);
	}
}
