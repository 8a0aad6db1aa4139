import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { UnsentItemControls } from '@/components/community/unsent-item-controls';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { CommunityReply } from '@/domain/community/post';
import { useOutboxItem } from '@/hooks/sharing/use-unsent-item';
import { useServices } from '@/hooks/use-app';
import { cancelReply } from '@/services/community/post-service';

interface UnsentReplyCardProps {
	readonly reply: CommunityReply;
}

/** A queued or failed reply that no thread can show, because its post is not cached. */
export function UnsentReplyCard({ reply }: UnsentReplyCardProps): ReactNode {
	const { t } = useLingui();
	const services = useServices();
	const item = useOutboxItem(reply.id);
	if (!item) return null;

	return (
		<Card>
			<View className="mx-4 border-b border-separator pt-3 pb-2">
				<UnsentItemControls
					item={item}
					kind="reply"
					onCancel={() => cancelReply(services, reply.id)}
				/>
			</View>
			<View className="gap-1 p-4">
				<Text
					variant="small"
					tone="muted"
				>{t`Your reply to a post that is no longer listed`}</Text>
				<Text selectable>{reply.payload.text}</Text>
			</View>
		</Card>
	);
}
