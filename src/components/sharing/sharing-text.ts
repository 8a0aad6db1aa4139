import type { Formatter } from '@/domain/format/formatter';
import type { Grant } from '@/domain/sharing/grant';
import type { DialogRequest } from '@/stores/dialog-store';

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
