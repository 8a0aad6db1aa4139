import { parseISO } from 'date-fns/parseISO';

import {
	type DataRequest,
	getExpiryTime,
	type RequestState,
} from '@/domain/community/data-request';
import type { Formatter } from '@/domain/format/formatter';
import type { RequestDetails } from '@/hooks/community/use-data-requests';

const CLOSED_STATE_LABELS: Readonly<Record<Exclude<RequestState, 'open'>, string>> = {
	answered: 'Answered',
	declined: 'Declined',
	expired: 'Expired',
};

/** Returns, for example, "8 Dec 2026 to 7 Jan 2027". A line never breaks within a date. */
export function describeDateRange(
	formatter: Formatter,
	{ payload: { from, to } }: DataRequest,
): string {
	const formatDay = (date: string): string =>
		formatter.formatDate(parseISO(date).getTime(), 'dayMonthYear').replaceAll(' ', '\u00a0');
	return from === to ? formatDay(from) : `${formatDay(from)} to ${formatDay(to)}`;
}

export function describeRequestState(
	formatter: Formatter,
	{ request, state }: RequestDetails,
): string {
	if (state !== 'open') return CLOSED_STATE_LABELS[state];
	return request.isPublished
		? `Open until ${formatter.formatDate(getExpiryTime(request), 'dayMonth')}`
		: 'Open';
}

/** Returns, for example, "9 Jan, 7:42". */
export function formatReadingTime(
	formatter: Formatter,
	timestamp: number,
	currentTime: number,
): string {
	return `${formatter.formatShortDate(timestamp, currentTime)}, ${formatter.formatTime(timestamp)}`;
}
