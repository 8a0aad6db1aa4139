import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import type { Formatter } from '@/domain/format/formatter';
import type { Grant } from '@/domain/sharing/grant';
import type { OutboxItem } from '@/domain/sharing/outbox-item';
import { useUnsentItem } from '@/hooks/sharing/use-unsent-item';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';
import { useShowDialog } from '@/hooks/use-show-dialog';
import { retryItem } from '@/services/outbox/outbox-service';
import { retryEntrySends, stopSharingEntry } from '@/services/sharing/sharing-service';
import type { DialogRequest } from '@/stores/dialog-store';

import { DeliveryStatus } from './delivery-status';
import { DestinationAvatar } from './destination-avatar';
import {
	createCancelSendDialog,
	describeGrant,
	describeSentCopies,
	formatDayAndTime,
} from './sharing-text';
import { UnsentStatus } from './unsent-status';

function createStopDialog(formatter: Formatter, grant: Grant): DialogRequest {
	const { destinationName, sentAt } = grant;
	if (sentAt === undefined) return createCancelSendDialog(formatter);
	const copiesNotice = describeSentCopies(formatter, [grant]);
	return {
		title: formatter.translate(msg`Stop sharing with ${destinationName}?`),
		description: formatter.translate(msg`Your later changes won’t be sent. ${copiesNotice}`),
		confirmLabel: formatter.translate(msg`Stop sharing`),
	};
}

interface GrantRowProps {
	readonly entryId: string;
	readonly grant: Grant;
}

/** One recipient of an entry: what they get, when they got it, and what is still unsent. */
export function GrantRow({ entryId, grant }: GrantRowProps): ReactNode {
	const { t } = useLingui();
	const { destination, destinationName, sentAt } = grant;
	const services = useServices();
	const showDialog = useShowDialog();
	const formatter = useFormatter();
	const currentTime = useCurrentTime();
	const unsentItem = useUnsentItem(entryId, destination);
	const isSent = sentAt !== undefined;
	const linkState = useJournal((state) => state.partnerLinks.get(grant.linkId ?? '')?.state);

	const retryAction = useAsyncAction(
		({ id, kind }: OutboxItem) =>
			kind === 'answer'
				? retryItem(services, id)
				: retryEntrySends(services, entryId, destination),
		t`Couldn’t send it again`,
	);
	const stopAction = useAsyncAction(
		async () => {
			if (await showDialog(createStopDialog(formatter, grant)))
				await stopSharingEntry(services, entryId, destination);
		},
		t`Couldn’t stop sharing`,
	);

	return (
		<View className="flex-row items-start gap-3 py-3">
			<DestinationAvatar destination={destination} name={destinationName} />
			<View className="flex-1 items-start gap-0.5">
				<Text variant="label" className="max-w-full">
					{destinationName}
				</Text>
				<Text variant="small" tone="muted">
					{t(describeGrant(grant))}
				</Text>
				{isSent && (
					<DeliveryStatus
						state={destination.kind === 'peer' ? 'delivered' : 'sent'}
						timeText={formatDayAndTime(formatter, sentAt, currentTime)}
					/>
				)}
				{linkState === 'invited' && !isSent && (
					<DeliveryStatus
						state="queued"
						queuedText={t`Goes once they accept your invitation`}
					/>
				)}
				{unsentItem && <UnsentStatus item={unsentItem} isUpdate={isSent} />}
				{unsentItem?.failure && (
					<Pill
						icon={RotateCw}
						label={t`Send again`}
						accessibilityLabel={t`Send again to ${destinationName}`}
						onPress={() => retryAction.run(unsentItem)}
					/>
				)}
			</View>
			<IconButton
				icon={X}
				accessibilityLabel={
					isSent
						? t`Stop sharing with ${destinationName}`
						: t`Cancel sending to ${destinationName}`
				}
				onPress={stopAction.run}
			/>
		</View>
	);
}
