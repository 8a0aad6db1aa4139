import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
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

const REASON_TEXTS: Record<UnreachableNoticeProps['reachability'], MessageDescriptor> = {
	unpaired: msg`This phone isn’t paired with theirs. Pair again to send messages.`,
	blocked: msg`You blocked this member. Unblock them to send and get messages.`,
	'member-left': msg`They have left this community, so messages can’t reach them.`,
	'community-left': msg`This phone isn’t in their community. Join it again to send messages.`,
};

/** Replaces the composer when no message could arrive. */
export function UnreachableNotice({
	reachability,
	detailsHref,
}: UnreachableNoticeProps): ReactNode {
	const { t } = useLingui();
	return (
		<Card className="mx-4 my-2 gap-3 p-4">
			<Notice icon={Info}>{t(REASON_TEXTS[reachability])}</Notice>
			{reachability === 'unpaired' && (
				<Button
					isCompact
					label={t`Pair again`}
					onPress={() => router.dismissTo('/people?section=nearby')}
				/>
			)}
			{reachability === 'community-left' && (
				<Button
					isCompact
					label={t`Join a community`}
					onPress={() => router.push('/join')}
				/>
			)}
			{reachability === 'blocked' && detailsHref !== undefined && (
				<Button isCompact label={t`View member`} onPress={() => router.push(detailsHref)} />
			)}
		</Card>
	);
}
