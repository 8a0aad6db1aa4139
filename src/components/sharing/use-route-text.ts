import { useLingui } from '@lingui/react/macro';

import { useNearby } from '@/hooks/nearby/use-nearby';
import type { RecipientOption } from '@/hooks/sharing/use-recipient-options';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';

import { describeLastSeen } from './sharing-text';

/** Returns a function that says how a recipient is reached. */
export function useRouteText(): (option: RecipientOption) => string {
	const { t } = useLingui();
	const formatter = useFormatter();
	const currentTime = useCurrentTime();
	const presentPeerKeys = useNearby((state) => state.presentPeerKeys);

	return ({ destination, post, communityName = '', joinedAt = 0, lastSeenAt = 0 }) => {
		if (post) {
			const { topicName } = post;
			return t`Post in ${topicName}`;
		}
		if (destination.kind !== 'peer') {
			const dateText = formatter.formatShortDate(joinedAt, currentTime);
			return t`${communityName} · Joined ${dateText}`;
		}
		if (presentPeerKeys.has(destination.publicKey)) return t`Nearby · Here now`;
		const lastSeenText = describeLastSeen(formatter, lastSeenAt, currentTime);
		return t`Nearby · ${lastSeenText}`;
	};
}
