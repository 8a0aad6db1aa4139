import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { MessageState } from '@/domain/message';
import type { OutboxFailure } from '@/domain/sharing/outbox-item';

const ICONS = { queued: Clock, sent: Check, delivered: CheckCheck, failed: CircleAlert };

function describeFailure(failedText: string, failure: OutboxFailure | undefined): string {
	if (!failure) return failedText;
	switch (failure.code) {
		case 'expired':
			return `${failedText} after 7 days`;
		case 'too-large':
			return `${failedText}: too large. Try it without a photo.`;
		case 'unsupported':
			return `${failedText}: they need to update Tare to open it.`;
		case 'not-accepted':
			return `${failedText}: their phone didn’t take it. They may need to update Tare or free some space.`;
		case 'recipient-left':
			return `${failedText}: they left the community before it arrived.`;
		case 'uncollected':
			return `${failedText}: their phone didn’t collect it within 30 days.`;
		case 'lost':
			return `${failedText}: the community lost it when it was restored from a backup.`;
		case 'interrupted':
			return `${failedText}: sending stopped when your journal was damaged.`;
		case 'refused':
			return `${failedText}: ${failure.reason}`;
	}
}

interface DeliveryStatusProps {
	readonly state: MessageState;
	readonly failure?: OutboxFailure;
	/** Says what a queued record is waiting for. */
	readonly queuedText?: string;
	/** Precedes the reason for `failure`. */
	readonly failedText?: string;
	/** Shown once the record is sent or delivered. */
	readonly timeText?: string;
}

/** The state of anything that the user sends. */
export function DeliveryStatus({
	state,
	failure,
	queuedText = 'Waiting to send',
	failedText = 'Not sent',
	timeText,
}: DeliveryStatusProps): ReactNode {
	const tone = state === 'failed' ? 'danger' : 'muted';
	const timeSuffix = timeText === undefined ? '' : ` · ${timeText}`;
	const textByState = {
		queued: queuedText,
		sent: `Sent${timeSuffix}`,
		delivered: `Delivered${timeSuffix}`,
		failed: describeFailure(failedText, failure),
	};
	return (
		<View className="max-w-full shrink flex-row items-center gap-1">
			<Icon icon={ICONS[state]} size={13} tone={tone} />
			<Text variant="caption" tone={tone} className="shrink">
				{textByState[state]}
			</Text>
		</View>
	);
}
