import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { DeliveryStatus } from '@/components/sharing/delivery-status';
import { formatDayAndTime } from '@/components/sharing/sharing-text';
import { Text } from '@/components/ui/text';
import { getMessageTime, isUnsent } from '@/domain/message';
import type { Contact } from '@/hooks/messages/use-contact';
import { useFormatter } from '@/hooks/use-formatter';

import { AttachedEntry } from './attached-entry';
import type { MessageRow } from './message-rows';
import { UnsentMessageFooter } from './unsent-message-footer';

interface MessageItemProps extends MessageRow {
	readonly contact: Contact;
	readonly currentTime: number;
}

function TextBubble({ message, contact }: MessageItemProps): ReactNode {
	const isOutgoing = message.direction === 'outgoing';
	return (
		<View
			className={cn(
				'max-w-[82%] rounded-[20px] px-4 py-2',
				isOutgoing ? 'rounded-br-md bg-accent' : 'rounded-bl-md bg-surface shadow-surface',
			)}
		>
			<Text
				selectable
				aria-label={`${isOutgoing ? 'You' : contact.name}: ${message.text}`}
				tone={isOutgoing ? 'inverse' : 'foreground'}
			>
				{message.text}
			</Text>
		</View>
	);
}

function MessageFooter({ message, contact, currentTime }: MessageItemProps): ReactNode {
	const formatter = useFormatter();
	const { id, direction, state, sentAt } = message;
	if (isUnsent(message))
		return <UnsentMessageFooter key={id} message={message} contact={contact} />;

	// A message can wait for days, and is listed under the day on which it arrived.
	const timeText = isSameDay(sentAt, getMessageTime(message))
		? formatter.formatTime(sentAt)
		: formatDayAndTime(formatter, sentAt, currentTime);
	if (direction === 'outgoing') return <DeliveryStatus state={state} timeText={timeText} />;
	return (
		<Text variant="caption" tone="muted">
			{timeText}
		</Text>
	);
}

export function MessageItem(props: MessageItemProps): ReactNode {
	const { message, contact, isFirstOfDay, isLastOfGroup, currentTime } = props;
	const formatter = useFormatter();
	return (
		<View
			className={cn(
				'gap-1 px-4',
				message.direction === 'outgoing' ? 'items-end' : 'items-start',
				isLastOfGroup ? 'pb-3' : 'pb-1',
			)}
		>
			{isFirstOfDay && (
				<Text
					role="heading"
					variant="sectionTitle"
					tone="muted"
					className="self-center py-2"
				>
					{formatter.formatRelativeDay(getMessageTime(message), currentTime)}
				</Text>
			)}
			{message.entryId === undefined ? (
				<TextBubble {...props} />
			) : (
				<View className="w-80 max-w-full py-0.5">
					<AttachedEntry
						entryId={message.entryId}
						person={contact.person}
						currentTime={currentTime}
					/>
				</View>
			)}
			{isLastOfGroup && <MessageFooter {...props} />}
		</View>
	);
}
