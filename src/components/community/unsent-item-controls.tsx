import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createCancelSendDialog } from '@/components/sharing/sharing-text';
import { UnsentStatus } from '@/components/sharing/unsent-status';
import { Pill } from '@/components/ui/pill';
import type { OutboxItem } from '@/domain/sharing/outbox-item';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useFormatter } from '@/hooks/use-formatter';
import { useShowDialog } from '@/hooks/use-show-dialog';
import { retryItem } from '@/services/outbox/outbox-service';

const LABELS_BY_KIND = {
	post: {
		retry: msg`Send post again`,
		cancel: msg`Cancel post`,
		cancelFailure: msg`Couldn’t cancel the post`,
	},
	reply: {
		retry: msg`Send reply again`,
		cancel: msg`Cancel reply`,
		cancelFailure: msg`Couldn’t cancel the reply`,
	},
	request: {
		retry: msg`Send request again`,
		cancel: msg`Cancel request`,
		cancelFailure: msg`Couldn’t cancel the request`,
	},
	answer: {
		retry: msg`Send answer again`,
		cancel: msg`Cancel answer`,
		cancelFailure: msg`Couldn’t cancel the answer`,
	},
};

interface UnsentItemControlsProps {
	readonly item: OutboxItem;
	readonly kind: keyof typeof LABELS_BY_KIND;
	readonly onCancel: () => Promise<void>;
}

/** The state of a queued or failed record, with Cancel, and "Send again" after a failure. */
export function UnsentItemControls({ item, kind, onCancel }: UnsentItemControlsProps): ReactNode {
	const formatter = useFormatter();
	const { t } = useLingui();
	const services = useServices();
	const showDialog = useShowDialog();
	const labels = LABELS_BY_KIND[kind];
	const retryAction = useAsyncAction(
		() => retryItem(services, item.id),
		t`Couldn’t send it again`,
	);
	const cancelAction = useAsyncAction(async () => {
		if (await showDialog(createCancelSendDialog(formatter))) await onCancel();
	}, t(labels.cancelFailure));
	return (
		<View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
			<UnsentStatus item={item} />
			<View className="flex-row gap-2">
				{item.failure && (
					<Pill
						icon={RotateCw}
						label={t`Send again`}
						accessibilityLabel={t(labels.retry)}
						onPress={retryAction.run}
					/>
				)}
				<Pill
					label={t`Cancel`}
					accessibilityLabel={t(labels.cancel)}
					onPress={cancelAction.run}
				/>
			</View>
		</View>
	);
}
