import { useNearby } from '@/hooks/nearby/use-nearby';
import type { RecipientOption } from '@/hooks/sharing/use-recipient-options';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';

import { describeLastSeen } from './sharing-text';

/** Returns a function that says how a recipient is reached. */
export function useRouteText(): (option: RecipientOption) => string {
	const formatter = useFormatter();
	const currentTime = useCurrentTime();
	const presentPeerKeys = useNearby((state) => state.presentPeerKeys);

	return ({ destination, post, communityName = '', joinedAt = 0, lastSeenAt = 0 }) => {
		if (post) return `Post in ${post.topicName}`;
		if (destination.kind !== 'peer') {
			return `${communityName} · Joined ${formatter.formatShortDate(joinedAt, currentTime)}`;
		}
		if (presentPeerKeys.has(destination.publicKey)) return 'Nearby · Here now';
		return `Nearby · ${describeLastSeen(formatter, lastSeenAt, currentTime)}`;
	};
}
