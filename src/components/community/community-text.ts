import type { ConnectionStatus } from '@/domain/community/community';
import type { Formatter } from '@/domain/format/formatter';
import { findFinalRefusal } from '@/services/community/service-error';

const STATE_LABELS: Readonly<Record<ConnectionStatus['state'], string>> = {
	connecting: 'Connecting…',
	connected: 'Connected',
	unreachable: 'Unreachable',
	refused: 'No longer a member',
};

/** Returns, for example, "Connected · 48 members". */
export function describeConnection(
	formatter: Formatter,
	{ state }: ConnectionStatus,
	memberCount: number,
): string {
	if (memberCount === 0 || state === 'refused') return STATE_LABELS[state];
	return `${STATE_LABELS[state]} · ${formatter.formatCount(memberCount, 'member', 'members')}`;
}

/** Returns the service's reason for a refused call, and otherwise says that it is unreachable. */
export function describeCallError(error: unknown): string {
	return (
		findFinalRefusal(error)?.reason ??
		'Tare couldn’t reach this community. Check your connection, then try again.'
	);
}
