import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { getItemState, type OutboxItem } from '@/domain/sharing/outbox-item';
import { useServices } from '@/hooks/use-app';
import { useFormatter } from '@/hooks/use-formatter';

import { DeliveryStatus } from './delivery-status';
import { useQueuedText } from './use-queued-text';

interface UnsentStatusProps {
	readonly item: OutboxItem;
	/** The destination already has an earlier version. */
	readonly isUpdate?: boolean;
}

/** Says what an item is waiting for, how far its transfer is, or why it failed. */
export function UnsentStatus({ item, isUpdate = false }: UnsentStatusProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const fraction = useStore(useServices().transferStore, (fractions) => fractions.get(item.id));
	const waitingText = useQueuedText(item.destination);

	function describeQueuedItem(): string | undefined {
		if (fraction === undefined) return isUpdate ? t`Update waiting to send` : waitingText;
		const percentage = formatter.formatNumber(Math.floor(fraction * 100));
		return isUpdate ? t`Sending the update… ${percentage}%` : t`Sending… ${percentage}%`;
	}

	return (
		<DeliveryStatus
			state={getItemState(item)}
			failure={item.failure}
			queuedText={describeQueuedItem()}
			isUpdate={isUpdate}
		/>
	);
}
