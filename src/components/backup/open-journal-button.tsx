import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { isAlertEnabled } from '@/domain/helpers/alert';
import { useJournal } from '@/hooks/use-journal';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import type { JournalState } from '@/stores/journal-state';

function hasEnabledNotifications({ helpers, reminders }: JournalState): boolean {
	return (
		[...helpers.values()].some(isAlertEnabled) ||
		[...reminders.values()].some(({ enabled }) => enabled)
	);
}

/** Ends a restore. On a new phone, restored alerts and reminders still need the permission. */
export function OpenJournalButton(): ReactNode {
	const { t } = useLingui();
	const needsPermission = useJournal(hasEnabledNotifications);
	const { requestPermission } = useNotificationPermission();

	function handlePress(): void {
		if (needsPermission) requestPermission();
		router.dismissTo('/');
	}

	return <Button label={t`Open my journal`} onPress={handlePress} />;
}
