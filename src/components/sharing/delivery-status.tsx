import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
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

function describeFailure(formatter: Formatter, failure: OutboxFailure, isUpdate: boolean): string {
	const { translate } = formatter;
	const notSentLabel = translate(isUpdate ? msg`Update not sent` : msg`Not sent`);
	switch (failure.code) {
		case 'expired':
			return translate(
				isUpdate ? msg`Update not sent after 7 days` : msg`Not sent after 7 days`,
			);
		case 'too-large':
			return translate(msg`${notSentLabel}: too large. Try it without a photo.`);
		case 'unsupported':
			return translate(msg`${notSentLabel}: they need to update Tare to open it.`);
		case 'not-accepted':
			return translate(
				msg`${notSentLabel}: their phone didn’t take it. They may need to update Tare or free some space.`,
			);
		case 'recipient-left':
			return translate(msg`${notSentLabel}: they left the community before it arrived.`);
		case 'uncollected':
			return translate(msg`${notSentLabel}: their phone didn’t collect it within 30 days.`);
		case 'lost':
			return translate(
				msg`${notSentLabel}: the community lost it when it was restored from a backup.`,
			);
		case 'interrupted':
			return translate(msg`${notSentLabel}: sending stopped when your journal was damaged.`);
		case 'no-joined-topic':
			return translate(
				msg`${notSentLabel}: Join a matching topic in this community, then try again.`,
			);
		case 'refused': {
			const reason = describeRefusal(formatter, failure);
			return translate(msg`${notSentLabel}: ${reason}`);
		}
	}
}

interface DeliveryStatusProps {
	readonly state: MessageState;
	readonly failure?: OutboxFailure;
	/** Says what a queued record is waiting for. */
	readonly queuedText?: string;
	/** The destination already has an earlier version. */
	readonly isUpdate?: boolean;
	/** Describes a failed record that has no `failure`. */
	readonly failedText?: string;
	/** Shown once the record is sent or delivered. */
	readonly timeText?: string;
}

/** The state of anything that the user sends. */
export function DeliveryStatus({
	state,
	failure,
	queuedText,
	isUpdate = false,
	failedText,
	timeText,
}: DeliveryStatusProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const tone = state === 'failed' ? 'danger' : 'muted';
	const timeSuffix = timeText === undefined ? '' : ` · ${timeText}`;
	const textByState = {
		queued: queuedText ?? t`Waiting to send`,
		sent: t`Sent` + timeSuffix,
		delivered: t`Delivered` + timeSuffix,
		failed: failure
			? describeFailure(formatter, failure, isUpdate)
			: (failedText ?? t`Not sent`),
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
