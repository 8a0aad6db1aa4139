import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { DeliveryStatus } from '@/components/sharing/delivery-status';
import { formatTimeOrDay } from '@/components/sharing/sharing-text';
import { CountBadge } from '@/components/ui/count-badge';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { isUnsent, type Message } from '@/domain/message';
import { getMessageTime } from '@/domain/message';
import { useContact } from '@/hooks/messages/use-contact';
import type { ConversationSummary } from '@/hooks/messages/use-messages';
import { useUnsentCounts } from '@/hooks/sharing/use-unsent-item';
import { useFormatter } from '@/hooks/use-formatter';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useJournal } from '@/hooks/use-journal';
import type { JournalState } from '@/stores/journal-state';
import { findEntryTopic } from '@/stores/selectors';

import { Avatar } from './avatar';
import { openConversation } from './open-conversation';

function summarizeMessage(
	state: JournalState,
	{ direction, text, entryId, isUnreadable }: Message,
): string {
	if (isUnreadable) return 'Update Tare to get what they sent';
	const prefix = direction === 'outgoing' ? 'You: ' : '';
	if (entryId === undefined) return prefix + text;
	const entry = state.entries.get(entryId);
	const topic = entry && findEntryTopic(state, entry);
	return prefix + (topic ? `${topic.name} entry` : 'An entry');
}

interface ConversationRowProps extends ConversationSummary {
	readonly currentTime: number;
}

export function ConversationRow({
	conversation,
	lastMessage,
	currentTime,
}: ConversationRowProps): ReactNode {
	const { person, unreadCount, draftText } = conversation;
	const { state: messageState } = lastMessage;
	const { failedCount } = useUnsentCounts(person);
	const formatter = useFormatter();
	const hasLargeText = useHasLargeText();
	const lineCount = hasLargeText ? 2 : 1;
	const { name = conversation.name, communityName } = useContact(person) ?? {};
	const summaryText = useJournal((state) => summarizeMessage(state, lastMessage));
	const timeText = formatTimeOrDay(formatter, getMessageTime(lastMessage), currentTime);

	return (
		<Touchable
			onPress={() => openConversation(person)}
			className="flex-row items-center gap-3 py-3"
		>
			<Avatar name={name} colorKey={person.publicKey} />
			<View className="flex-1">
				<View
					className={cn(!hasLargeText && 'flex-row items-center justify-between gap-2')}
				>
					<Text variant="label" numberOfLines={lineCount} className="shrink">
						{name}
						{communityName !== undefined && (
							<Text variant="unit" tone="muted">{` · ${communityName}`}</Text>
						)}
					</Text>
					<Text variant="caption" tone="muted" className="shrink-0">
						{timeText}
					</Text>
				</View>
				<View className="flex-row items-center gap-2">
					<Text
						variant="small"
						tone={unreadCount > 0 ? 'foreground' : 'muted'}
						numberOfLines={lineCount}
						className="flex-1"
					>
						{draftText !== undefined && unreadCount === 0
							? `Draft: ${draftText}`
							: summaryText}
					</Text>
					{unreadCount > 0 && (
						<View role="img" aria-label={`${unreadCount} unread`}>
							<CountBadge count={unreadCount} />
						</View>
					)}
				</View>
				{(failedCount > 0 || isUnsent(lastMessage)) && (
					<View className="pt-0.5">
						{failedCount > 0 ? (
							<DeliveryStatus
								state="failed"
								failedText={`${formatter.formatNumber(failedCount)} not sent`}
							/>
						) : (
							<DeliveryStatus state={messageState} />
						)}
					</View>
				)}
			</View>
		</Touchable>
	);
}
