import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { UnsentItemControls } from '@/components/community/unsent-item-controls';
import { useConfirmWithdrawal } from '@/components/community/use-confirm-withdrawal';
import { Avatar } from '@/components/messages/avatar';
import { DeliveryStatus } from '@/components/sharing/delivery-status';
import { formatTimeOrDay } from '@/components/sharing/sharing-text';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { getRowId } from '@/domain/community/community';
import type { CommunityReply } from '@/domain/community/post';
import { getMemberHref } from '@/hooks/community/community-hrefs';
import { useOwnKey } from '@/hooks/community/use-member-details';
import { useOutboxItem } from '@/hooks/sharing/use-unsent-item';
import { useServices } from '@/hooks/use-app';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { cancelReply } from '@/services/community/post-service';

interface ReplyRowProps {
	readonly reply: CommunityReply;
	readonly authorName: string;
}

export function ReplyRow({ reply, authorName }: ReplyRowProps): ReactNode {
	const { t } = useLingui();
	const { id, communityId, recordId, authorKey } = reply;
	const services = useServices();
	const item = useOutboxItem(id);
	const isOwn = authorKey === useOwnKey();
	const timeText = formatTimeOrDay(useFormatter(), reply.createdAt, useCurrentTime());
	const { confirmWithdrawal, isPending } = useConfirmWithdrawal(communityId);
	const isOwnAndSent = isOwn && !item;

	return (
		<View className="flex-row items-start gap-2 py-3">
			<Touchable
				aria-label={t`About ${authorName}`}
				className="size-11"
				onPress={() => router.push(getMemberHref(getRowId(communityId, authorKey)))}
			>
				<Avatar name={authorName} colorKey={authorKey} />
			</Touchable>
			<View className="flex-1 gap-0.5">
				<Text variant="smallLabel">
					{isOwn ? t`You` : authorName}
					<Text variant="small" tone="muted">{` · ${timeText}`}</Text>
				</Text>
				<Text selectable>{reply.payload.text}</Text>
				{item && (
					<UnsentItemControls
						item={item}
						kind="reply"
						onCancel={() => cancelReply(services, id)}
					/>
				)}
				{isOwnAndSent && <DeliveryStatus state="sent" />}
			</View>
			{isOwnAndSent && (
				<View className="-mr-3">
					<IconButton
						icon={Trash2}
						accessibilityLabel={t`Remove reply`}
						isDisabled={isPending}
						onPress={() => confirmWithdrawal({ kind: 'reply', recordId })}
					/>
				</View>
			)}
		</View>
	);
}
