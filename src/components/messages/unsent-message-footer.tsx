import { useLingui } from '@lingui/react/macro';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DeliveryStatus } from '@/components/sharing/delivery-status';
import { createCancelSendDialog } from '@/components/sharing/sharing-text';
import { UnsentStatus } from '@/components/sharing/unsent-status';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Message } from '@/domain/message';
import { findGrant } from '@/domain/sharing/grant';
import type { Contact } from '@/hooks/messages/use-contact';
import { useOutboxItem } from '@/hooks/sharing/use-unsent-item';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useBanner } from '@/hooks/use-banner';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';
import { useShowDialog } from '@/hooks/use-show-dialog';
import { cancelMessage, resendMessage } from '@/services/message/message-service';

interface UnsentMessageFooterProps {
	readonly message: Message;
	readonly contact: Contact;
}

/** The state of a queued or failed message, with the controls to cancel it or send it again. */
export function UnsentMessageFooter({ message, contact }: UnsentMessageFooterProps): ReactNode {
	const formatter = useFormatter();
	const { t } = useLingui();
	const { id, entryId, state } = message;
	const services = useServices();
	const showBanner = useBanner();
	const showDialog = useShowDialog();
	const item = useOutboxItem(id);
	const isGranted = useJournal(
		({ entries }) =>
			!entryId || findGrant(entries.get(entryId)?.grants ?? [], contact.person) !== undefined,
	);

	const resendAction = useAsyncAction(
		() => resendMessage(services, id),
		t`Couldn’t send it again`,
	);
	const cancelAction = useAsyncAction(
		async () => {
			const dialog = createCancelSendDialog(formatter);
			const stopsSharing = entryId && item && !item.heldEntry;
			const description = [
				stopsSharing && t`This stops sharing the entry with them.`,
				dialog.description,
			]
				.filter(Boolean)
				.join(' ');
			if (!(await showDialog({ ...dialog, description }))) return;
			if (!(await cancelMessage(services, id)))
				showBanner({ title: t`It had already been sent` });
		},
		t`Couldn’t cancel the message`,
	);

	// Unpairing, leaving and restoring a backup remove the item of an unsent message.
	const status = item ? (
		<UnsentStatus item={item} />
	) : (
		<DeliveryStatus state={state} failedText={t`Not sent: you were no longer connected.`} />
	);
	if (state === 'queued') {
		return (
			<View className="max-w-full flex-row items-center gap-2">
				{status}
				<Touchable
					aria-label={t`Cancel sending`}
					onPress={() => cancelAction.run()}
					className="-my-3 min-h-11 min-w-11 items-end justify-center"
				>
					<Text variant="smallLabel" className="text-xs">{t`Cancel`}</Text>
				</Touchable>
			</View>
		);
	}
	return (
		<>
			<View className="max-w-[88%]">{status}</View>
			<View className="max-w-full flex-row flex-wrap justify-end gap-x-2">
				<Pill label={t`Remove`} onPress={cancelAction.run} />
				{contact.reachability === 'reachable' && isGranted && (
					<Pill icon={RotateCw} label={t`Send again`} onPress={resendAction.run} />
				)}
			</View>
		</>
	);
}
