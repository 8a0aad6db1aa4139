import { type Href, router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import type { Reachability } from '@/hooks/messages/use-contact';

interface UnreachableNoticeProps {
	readonly reachability: Exclude<Reachability, 'reachable'>;
	readonly detailsHref?: Href;
}

const REASON_TEXTS: Record<UnreachableNoticeProps['reachability'], string> = {
	unpaired: 'This phone isn’t paired with theirs. Pair again to send messages.',
	blocked: 'You blocked this member. Unblock them to send and get messages.',
	'member-left': 'They have left this community, so messages can’t reach them.',
	'community-left': 'This phone isn’t in their community. Join it again to send messages.',
};

/** Replaces the composer when no message could arrive. */
export function UnreachableNotice({
	reachability,
	detailsHref,
}: UnreachableNoticeProps): ReactNode {
	return (
		<Card className="mx-4 my-2 gap-3 p-4">
			<Notice icon={Info}>{REASON_TEXTS[reachability]}</Notice>
			{reachability === 'unpaired' && (
				<Button
					isCompact
					label="Pair again"
					onPress={() => router.dismissTo('/people?section=nearby')}
				/>
			)}
			{reachability === 'community-left' && (
				<Button isCompact label="Join a community" onPress={() => router.push('/join')} />
			)}
			{reachability === 'blocked' && detailsHref !== undefined && (
				<Button isCompact label="View member" onPress={() => router.push(detailsHref)} />
			)}
		</Card>
	);
}
