import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';

import type { NotificationPermission } from '@/adapters/notifications';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useAdapters } from '@/hooks/use-app';
import { useNotificationPermission } from '@/hooks/use-notification-permission';

const TITLES: Record<NotificationPermission, MessageDescriptor> = {
	granted: msg`Notifications are on`,
	denied: msg`Notifications are off`,
	undetermined: msg`Notifications aren’t allowed yet`,
};

/** The notification permission, with the way to change it. */
export function PermissionCard(): ReactNode {
	const { t } = useLingui();
	const { system } = useAdapters();
	const { permission, requestPermission } = useNotificationPermission();
	const openSettings = (): void => void system.openSettings();
	if (!permission) return null;

	if (permission === 'granted') {
		return (
			<ListGroup>
				<ListRow
					icon={BellRing}
					title={t(TITLES.granted)}
					description={t`They never show a value. Change them in your phone’s settings.`}
					onPress={openSettings}
				/>
			</ListGroup>
		);
	}
	return (
		<Card className="px-4 pb-4">
			<ListRow
				icon={BellOff}
				title={t(TITLES[permission])}
				description={t`Alerts show only as a banner inside Tare, and reminders can’t reach you.`}
			/>
			{permission === 'denied' ? (
				<Button isCompact label={t`Open Settings`} onPress={openSettings} />
			) : (
				<Button isCompact label={t`Allow notifications`} onPress={requestPermission} />
			)}
		</Card>
	);
}

interface PermissionWarningProps {
	/** What the user misses without the permission. */
	readonly description: string;
}

/** Links to the Alerts screen while notifications are not allowed. */
export function PermissionWarning({ description }: PermissionWarningProps): ReactNode {
	const { t } = useLingui();
	const { permission } = useNotificationPermission();
	if (!permission || permission === 'granted') return null;
	return (
		<ListGroup>
			<ListRow
				icon={BellOff}
				title={t(TITLES[permission])}
				description={description}
				onPress={() => router.push('/alerts')}
			/>
		</ListGroup>
	);
}
