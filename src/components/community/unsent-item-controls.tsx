import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CANCEL_SEND_DIALOG } from '@/components/sharing/sharing-text';
import { UnsentStatus } from '@/components/sharing/unsent-status';
import { Pill } from '@/components/ui/pill';
import type { OutboxItem } from '@/domain/sharing/outbox-item';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useShowDialog } from '@/hooks/use-show-dialog';
import { retryItem } from '@/services/outbox/outbox-service';

interface UnsentItemControlsProps {
	readonly item: OutboxItem;
	/** Completes the buttons' accessibility labels, such as "reply". */
	readonly noun: string;
	readonly onCancel: () => Promise<void>;
}

/** The state of a queued or failed record, with Cancel, and "Send again" after a failure. */
export function UnsentItemControls({ item, noun, onCancel }: UnsentItemControlsProps): ReactNode {
	const services = useServices();
	const showDialog = useShowDialog();
	const retryAction = useAsyncAction(
		() => retryItem(services, item.id),
		'Couldn’t send it again',
	);
	const cancelAction = useAsyncAction(async () => {
		if (await showDialog(CANCEL_SEND_DIALOG)) await onCancel();
	}, `Couldn’t cancel the ${noun}`);
	return (
		<View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
			<UnsentStatus item={item} />
			<View className="flex-row gap-2">
				{item.failure && (
					<Pill
						icon={RotateCw}
						label="Send again"
						accessibilityLabel={`Send ${noun} again`}
						onPress={retryAction.run}
					/>
				)}
				<Pill
					label="Cancel"
					accessibilityLabel={`Cancel ${noun}`}
					onPress={cancelAction.run}
				/>
			</View>
		</View>
	);
}
