import { isSameDay } from 'date-fns/isSameDay';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';

import { formatDayAndTime } from '@/components/sharing/sharing-text';
import { Notice } from '@/components/ui/notice';
import type { PartnerLink } from '@/domain/shared-topic/partner-link';
import { useIsPeerPresent } from '@/hooks/nearby/use-nearby';
import { useUnsentLinkItem } from '@/hooks/shared-topic/use-topic-links';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';

const STATE_ICONS = { invited: Clock, active: RefreshCw, ended: Unlink };

function useContactText({ person, name, lastContactAt = 0 }: PartnerLink): string {
	const formatter = useFormatter();
	const currentTime = useCurrentTime();
	const peerKey = person.kind === 'peer' ? person.publicKey : '';
	const isPresent = useIsPeerPresent(peerKey);
	const lastSeenAt = useJournal((state) => state.peers.get(peerKey)?.lastSeenAt ?? 0);
	if (isPresent) return `In touch with ${name} now`;

	const timestamp = Math.max(lastContactAt, lastSeenAt);
	return isSameDay(timestamp, currentTime)
		? `Last in touch with ${name} at ${formatter.formatTime(timestamp)}`
		: `Last in touch with ${name}: ${formatDayAndTime(formatter, timestamp, currentTime)}`;
}

/** Says how current the partner's entries are, or why there are none. */
export function useLinkStatusText(link: PartnerLink): string {
	const { name, state, isCounted, lastContactAt } = link;
	const item = useUnsentLinkItem(link.id);
	const contactText = useContactText(link);

	if (state === 'active') return contactText;
	if (state === 'ended') {
		if (lastContactAt === undefined) return 'The invitation wasn’t accepted';
		return isCounted
			? 'Stopped. Their entries still count.'
			: 'Stopped. Their entries don’t count.';
	}
	if (item?.failure?.code === 'unsupported') return `${name} needs to update Tare to join`;
	if (item?.failure) return `The invitation to ${name} wasn’t sent`;
	return item ? `The invitation to ${name} is waiting to send` : `Waiting for ${name} to accept`;
}

export function LinkStatus({ link }: { readonly link: PartnerLink }): ReactNode {
	const text = useLinkStatusText(link);
	const isError = useUnsentLinkItem(link.id)?.failure !== undefined && link.state === 'invited';
	return (
		<Notice icon={isError ? CircleAlert : STATE_ICONS[link.state]} isError={isError}>
			{text}
		</Notice>
	);
}
