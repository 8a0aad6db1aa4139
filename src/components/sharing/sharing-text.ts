import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';

import { formatList } from '@/components/ui/common-text';
import type { Formatter } from '@/domain/format/formatter';
import type { Grant } from '@/domain/sharing/grant';
import type { DialogRequest } from '@/stores/dialog-store';
import { DEFAULT_MEDIA_NOTICE } from '@tare/protocol/community/media-notice';
import { MAX_TEXT_LENGTH } from '@tare/protocol/limits';

export const SENT_COPIES_NOTICE = msg`Copies already sent remain with the people and communities that have them.`;

export function createCancelSendDialog({ translate }: Formatter): DialogRequest {
	return {
		title: translate(msg`Cancel sending?`),
		description: translate(
			msg`Tare won’t try to send it again. If it is already on its way, it may still arrive.`,
		),
		confirmLabel: translate(msg`Don’t send`),
		cancelLabel: translate(msg`Keep it`),
		isDestructive: true,
	};
}

/** Returns, for example, "Coach, Kitchen phone and Bar counter". */
export function formatGrantNames(formatter: Formatter, grants: readonly Grant[]): string {
	return formatList(
		formatter,
		grants.map(({ destinationName }) => destinationName),
	);
}

/** Says what becomes of the copies that were sent under `grants`, which are about to end. */
export function describeSentCopies(formatter: Formatter, grants: readonly Grant[]): string {
	const partnerGrants = grants.filter(({ isDispatched }) => isDispatched);
	const copiesNotice = formatter.translate(SENT_COPIES_NOTICE);
	if (partnerGrants.length === 0) return copiesNotice;
	const names = formatGrantNames(formatter, partnerGrants);
	return formatter.translate(msg`${copiesNotice} The entry will no longer count for ${names}.`);
}

/** Says which parts of an entry `grant` covers. */
export function describeGrant({
	destination,
	includesNote,
	includesPhoto,
}: Grant): MessageDescriptor {
	if (destination.kind === 'requester') return msg`One value, for a data request`;
	if (includesNote) return includesPhoto ? msg`Values, note and photo` : msg`Values and note`;
	return includesPhoto ? msg`Values and photo` : msg`Values only`;
}

/** Returns, for example, "Tuesday, 18:05". */
export function formatDayAndTime(
	formatter: Formatter,
	timestamp: number,
	currentTime: number,
): string {
	return `${formatter.formatRelativeDay(timestamp, currentTime)}, ${formatter.formatTime(timestamp)}`;
}

/** Returns the time for today, and otherwise the day. */
export function formatTimeOrDay(
	formatter: Formatter,
	timestamp: number,
	currentTime: number,
): string {
	return isSameDay(timestamp, currentTime)
		? formatter.formatTime(timestamp)
		: formatter.formatRelativeDay(timestamp, currentTime);
}

export function describeLastSeen(
	formatter: Formatter,
	lastSeenAt: number,
	currentTime: number,
): string {
	const elapsedDayCount = differenceInCalendarDays(currentTime, lastSeenAt);
	if (elapsedDayCount === 0) {
		const timeText = formatter.formatTime(lastSeenAt);
		return formatter.translate(msg`Seen at ${timeText}`);
	}
	if (elapsedDayCount === 1) return formatter.translate(msg`Seen yesterday`);
	if (elapsedDayCount > 1 && elapsedDayCount < 7) {
		const weekday = formatter.formatDate(lastSeenAt, 'weekday');
		return formatter.translate(msg`Seen ${weekday}`);
	}
	const dateText = formatter.formatShortDate(lastSeenAt, currentTime);
	return formatter.translate(msg`Seen ${dateText}`);
}

/** A service's `mediaNotice` can add to the fact that photos are public, but never replace it. */
export function describeMediaNotice({ translate }: Formatter, mediaNotice: string): string {
	const fact = translate(msg`Anyone holding a photo’s link can fetch it.`);
	const addition = mediaNotice.replace(DEFAULT_MEDIA_NOTICE, '').trim();
	return `${fact} ${addition}`.trim();
}

/** Returns undefined if `text` is within the limit of a message, a reply or a request's note. */
export function describeLengthError(formatter: Formatter, text: string): string | undefined {
	if (text.trim().length <= MAX_TEXT_LENGTH) return undefined;
	const maxLength = formatter.formatNumber(MAX_TEXT_LENGTH);
	return formatter.translate(msg`Use ${maxLength} characters or fewer.`);
}
