import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { DeliveryStatus } from '@/components/sharing/delivery-status';
import { formatTimeOrDay } from '@/components/sharing/sharing-text';
import { CountBadge } from '@/components/ui/count-badge';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Formatter } from '@/domain/format/formatter';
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

function describeAttachment(
	{ translate }: Formatter,
	state: JournalState,
	entryId: string,
): string {
	const entry = state.entries.get(entryId);
	const topicName = entry && findEntryTopic(state, entry)?.name;
	return topicName === undefined ? translate(msg`An entry`) : translate(msg`${topicName} entry`);
}

function summarizeMessage(
	formatter: Formatter,
	state: JournalState,
	{ direction, text, entryId, isUnreadable }: Message,
): string {
	if (isUnreadable) return formatter.translate(msg`Update Tare to get what they sent`);
	const summary = entryId === undefined ? text : describeAttachment(formatter, state, entryId);
	return direction === 'outgoing' ? formatter.translate(msg`You: ${summary}`) : summary;
}

interface ConversationRowProps extends ConversationSummary {
	readonly currentTime: number;
}

export function ConversationRow({
	conversation,
	lastMessage,
	currentTime,
}: ConversationRowProps): ReactNode {
	const { t } = useLingui();
	const { person, unreadCount, draftText } = conversation;
	const { state: messageState } = lastMessage;
	const { failedCount } = useUnsentCounts(person);
	const formatter = useFormatter();
	const hasLargeText = useHasLargeText();
	const lineCount = hasLargeText ? 2 : 1;
	const { name = conversation.name, communityName } = useContact(person) ?? {};
	const summaryText = useJournal((state) => summarizeMessage(formatter, state, lastMessage));
	const timeText = formatTimeOrDay(formatter, getMessageTime(lastMessage), currentTime);
	const unreadCountText = formatter.formatNumber(unreadCount);
	const failedCountText = formatter.formatNumber(failedCount);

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
							? t`Draft: ${draftText}`
							: summaryText}
					</Text>
					{unreadCount > 0 && (
						<View
							role="img"
							aria-label={t`${plural(unreadCount, {
								one: `${unreadCountText} unread`,
								other: `${unreadCountText} unread`,
							})}`}
						>
							<CountBadge count={unreadCount} />
						</View>
					)}
				</View>
				{(failedCount > 0 || isUnsent(lastMessage)) && (
					<View className="pt-0.5">
						{failedCount > 0 ? (
							<DeliveryStatus
								state="failed"
								failedText={t`${plural(failedCount, {
									one: `${failedCountText} not sent`,
									other: `${failedCountText} not sent`,
								})}`}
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
