import { msg } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeRefusal } from '@/components/community/describe-refusal';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Formatter } from '@/domain/format/formatter';
import type { MessageState } from '@/domain/message';
import type { OutboxFailure } from '@/domain/sharing/outbox-item';
import { useFormatter } from '@/hooks/use-formatter';

const ICONS = { queued: Clock, sent: Check, delivered: CheckCheck, failed: CircleAlert };

function describeFailure(
	formatter: Formatter,
	failedText: string,
	failure: OutboxFailure | undefined,
): string {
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
		case 'no-joined-topic':
			return `${failedText}: ${formatter.translate(msg`Join a matching topic in this community, then try again.`)}`;
		case 'refused':
			return `${failedText}: ${describeRefusal(formatter, failure)}`;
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
	const formatter = useFormatter();
	const tone = state === 'failed' ? 'danger' : 'muted';
	const timeSuffix = timeText === undefined ? '' : ` · ${timeText}`;
	const textByState = {
		queued: queuedText,
		sent: `Sent${timeSuffix}`,
		delivered: `Delivered${timeSuffix}`,
		failed: describeFailure(formatter, failedText, failure),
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
