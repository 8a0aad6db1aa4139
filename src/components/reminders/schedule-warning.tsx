import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useServices } from '@/hooks/use-app';

/** Shows while the phone has refused to schedule or cancel a reminder. */
export function ScheduleWarning(): ReactNode {
	const { t } = useLingui();
	const { reminders } = useServices();
	const hasFailed = useStore(reminders.statusStore, (status) => status.hasFailed);
	if (!hasFailed) return null;
	return (
		<ListGroup>
			<ListRow
				isDestructive
				icon={CircleAlert}
				title={t`Your reminders may not arrive`}
				description={t`Your phone didn’t accept their schedule. Tap to try again.`}
				hasChevron={false}
				onPress={() => void reminders.reconcileSchedule()}
			/>
		</ListGroup>
	);
}
