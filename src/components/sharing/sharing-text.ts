import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';

import type { Formatter } from '@/domain/format/formatter';
import type { Grant } from '@/domain/sharing/grant';
import type { DialogRequest } from '@/stores/dialog-store';
import { MAX_TEXT_LENGTH } from '@tare/protocol/limits';

const MEDIA_FACT = 'Anyone holding a photo’s link can fetch it.';

export const SENT_COPIES_NOTICE =
	'Copies already sent remain with the people and communities that have them.';

export const CANCEL_SEND_DIALOG: DialogRequest = {
	title: 'Cancel sending?',
	description:
		'Tare won’t try to send it again. If it is already on its way, it may still arrive.',
	confirmLabel: 'Don’t send',
	cancelLabel: 'Keep it',
	isDestructive: true,
};

/** Returns, for example, "Coach, Kitchen phone and Bar counter". Hermes has no `Intl.ListFormat`. */
export function joinNames(names: readonly string[]): string {
	if (names.length <= 1) return names.join('');
	return `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}

export function joinGrantNames(grants: readonly Grant[]): string {
	return joinNames(grants.map(({ destinationName }) => destinationName));
}

/** Says what becomes of the copies that were sent under `grants`, which are about to end. */
export function describeSentCopies(grants: readonly Grant[]): string {
	const partnerGrants = grants.filter(({ isDispatched }) => isDispatched);
	if (partnerGrants.length === 0) return SENT_COPIES_NOTICE;
	return `${SENT_COPIES_NOTICE} The entry will no longer count for ${joinGrantNames(partnerGrants)}.`;
}

/** Says which parts of an entry `grant` covers. */
export function describeGrant({ destination, includesNote, includesPhoto }: Grant): string {
	if (destination.kind === 'requester') return 'One value, for a data request';
	if (includesNote) return includesPhoto ? 'Values, note and photo' : 'Values and note';
	return includesPhoto ? 'Values and photo' : 'Values only';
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
	if (elapsedDayCount === 0) return `Seen at ${formatter.formatTime(lastSeenAt)}`;
	if (elapsedDayCount === 1) return 'Seen yesterday';
	return `Seen ${formatter.formatRelativeDay(lastSeenAt, currentTime)}`;
}

/** A service's `mediaNotice` can add to the fact that photos are public, but never replace it. */
export function describeMediaNotice(mediaNotice: string): string {
	return mediaNotice.startsWith(MEDIA_FACT) ? mediaNotice : `${MEDIA_FACT} ${mediaNotice}`.trim();
}

/** Returns undefined if `text` is within the limit of a message, a reply or a request's note. */
export function describeLengthError(formatter: Formatter, text: string): string | undefined {
	if (text.trim().length <= MAX_TEXT_LENGTH) return undefined;
	return `Use ${formatter.formatNumber(MAX_TEXT_LENGTH)} characters or fewer.`;
}
