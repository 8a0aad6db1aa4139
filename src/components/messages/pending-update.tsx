import { useLingui } from '@lingui/react/macro';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DeliveryStatus } from '@/components/sharing/delivery-status';
import { UnsentStatus } from '@/components/sharing/unsent-status';
import { Pill } from '@/components/ui/pill';
import type { Person } from '@/domain/sharing/destination';
import { useUnsentItem } from '@/hooks/sharing/use-unsent-item';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { retryEntrySends } from '@/services/sharing/sharing-service';

interface PendingUpdateProps {
	readonly entryId: string;
	readonly person: Person;
}

/** The state of the changes that `person` does not yet have of an attached entry. */
export function PendingUpdate({ entryId, person }: PendingUpdateProps): ReactNode {
	const { t } = useLingui();
	const services = useServices();
	const item = useUnsentItem(entryId, person);
	const retryAction = useAsyncAction(
		() => retryEntrySends(services, entryId, person),
		t`Couldn’t send it again`,
	);
	return (
		<View className="items-end pt-1.5">
			{item ? (
				<UnsentStatus item={item} isUpdate />
			) : (
				<DeliveryStatus state="queued" queuedText={t`Update sent, not yet delivered`} />
			)}
			{item?.failure && (
				<Pill icon={RotateCw} label={t`Send the update again`} onPress={retryAction.run} />
			)}
		</View>
	);
}
