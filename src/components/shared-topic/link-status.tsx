import { useLingui } from '@lingui/react/macro';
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
	const { t } = useLingui();
	const formatter = useFormatter();
	const currentTime = useCurrentTime();
	const peerKey = person.kind === 'peer' ? person.publicKey : '';
	const isPresent = useIsPeerPresent(peerKey);
	const lastSeenAt = useJournal((state) => state.peers.get(peerKey)?.lastSeenAt ?? 0);
	if (isPresent) return t`In touch with ${name} now`;

	const timestamp = Math.max(lastContactAt, lastSeenAt);
	const timeText = formatter.formatTime(timestamp);
	const dayAndTime = formatDayAndTime(formatter, timestamp, currentTime);
	return isSameDay(timestamp, currentTime)
		? t`Last in touch with ${name} at ${timeText}`
		: t`Last in touch with ${name}: ${dayAndTime}`;
}

/** Says how current the partner's entries are, or why there are none. */
export function useLinkStatusText(link: PartnerLink): string {
	const { t } = useLingui();
	const { name, state, isCounted, lastContactAt } = link;
	const item = useUnsentLinkItem(link.id);
	const contactText = useContactText(link);

	if (state === 'active') return contactText;
	if (state === 'ended') {
		if (lastContactAt === undefined) return t`The invitation wasn’t accepted`;
		return isCounted
			? t`Stopped. Their entries still count.`
			: t`Stopped. Their entries don’t count.`;
	}
	if (item?.failure?.code === 'unsupported') return t`${name} needs to update Tare to join`;
	if (item?.failure) return t`The invitation to ${name} wasn’t sent`;
	return item
		? t`The invitation to ${name} is waiting to send`
		: t`Waiting for ${name} to accept`;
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
