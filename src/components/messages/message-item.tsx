import { useLingui } from '@lingui/react/macro';
import { isSameDay } from 'date-fns/isSameDay';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { DeliveryStatus } from '@/components/sharing/delivery-status';
import { formatDayAndTime } from '@/components/sharing/sharing-text';
import { Notice } from '@/components/ui/notice';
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
	const { t } = useLingui();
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
				aria-label={`${isOutgoing ? t`You` : contact.name}: ${message.text}`}
				tone={isOutgoing ? 'inverse' : 'foreground'}
			>
				{message.text}
			</Text>
		</View>
	);
}

function MessageContent(props: MessageItemProps): ReactNode {
	const { t } = useLingui();
	const { message, contact, currentTime } = props;
	if (message.isUnreadable) {
		const senderName = contact.name;
		return (
			<View className="w-80 max-w-full rounded-[20px] border border-border p-3">
				<Notice icon={CircleArrowUp}>
					{t`${senderName} sent something that needs a newer Tare. Update the app, then ask them to send it again.`}
				</Notice>
			</View>
		);
	}
	if (message.entryId === undefined) return <TextBubble {...props} />;
	return (
		<View className="w-80 max-w-full py-0.5">
			<AttachedEntry
				message={message}
				entryId={message.entryId}
				person={contact.person}
				currentTime={currentTime}
			/>
		</View>
	);
}

function MessageFooter({ message, contact, currentTime }: MessageItemProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { id, direction, state, sentAt, acknowledgedAt } = message;
	if (isUnsent(message))
		return <UnsentMessageFooter key={id} message={message} contact={contact} />;

	// A message can wait for days, and is listed under the day on which this phone wrote or got it.
	const time = acknowledgedAt ?? sentAt;
	const timeText = isSameDay(time, getMessageTime(message))
		? formatter.formatTime(time)
		: formatDayAndTime(formatter, time, currentTime);
	if (direction === 'outgoing') {
		const stateTimeText =
			acknowledgedAt === undefined
				? t({ message: `written at ${timeText}`, comment: 'Follows "Sent · "' })
				: timeText;
		return <DeliveryStatus state={state} timeText={stateTimeText} />;
	}
	return (
		<Text variant="caption" tone="muted">
			{timeText}
		</Text>
	);
}

export function MessageItem(props: MessageItemProps): ReactNode {
	const { message, isFirstOfDay, isLastOfGroup, currentTime } = props;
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
			<MessageContent {...props} />
			{isLastOfGroup && <MessageFooter {...props} />}
		</View>
	);
}
