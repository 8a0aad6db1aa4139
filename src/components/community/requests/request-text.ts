import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { parseISO } from 'date-fns/parseISO';

import {
	type DataRequest,
	getExpiryTime,
	type RequestState,
} from '@/domain/community/data-request';
import type { Formatter } from '@/domain/format/formatter';
import type { RequestDetails } from '@/hooks/community/use-data-requests';

const CLOSED_STATE_LABELS: Readonly<Record<Exclude<RequestState, 'open'>, MessageDescriptor>> = {
	answered: msg({ message: 'Answered', context: 'State of a data request' }),
	declined: msg({ message: 'Declined', context: 'State of a data request' }),
	expired: msg({ message: 'Expired', context: 'State of a data request' }),
};

/** Returns, for example, "8 Dec 2026 to 7 Jan 2027". A line never breaks within a date. */
export function describeDateRange(
	formatter: Formatter,
	{ payload: { from, to } }: DataRequest,
): string {
	const formatDay = (date: string): string =>
		formatter.formatDate(parseISO(date).getTime(), 'dayMonthYear').replaceAll(' ', '\u00a0');
	const firstDate = formatDay(from);
	const lastDate = formatDay(to);
	return from === to ? firstDate : formatter.translate(msg`${firstDate} to ${lastDate}`);
}

export function describeRequestState(
	formatter: Formatter,
	{ request, state }: RequestDetails,
): string {
	if (state !== 'open') return formatter.translate(CLOSED_STATE_LABELS[state]);
	const expiryDate = formatter.formatDate(getExpiryTime(request), 'dayMonth');
	return request.isPublished
		? formatter.translate(msg`Open until ${expiryDate}`)
		: formatter.translate(msg({ message: 'Open', context: 'State of a data request' }));
}

/** Returns, for example, "9 Jan, 7:42". */
export function formatReadingTime(
	formatter: Formatter,
	timestamp: number,
	currentTime: number,
): string {
	return `${formatter.formatShortDate(timestamp, currentTime)}, ${formatter.formatTime(timestamp)}`;
}
