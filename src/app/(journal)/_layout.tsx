import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useOpenPendingInvitation } from '@/hooks/community/use-pending-invitation';
import { useOneTapAlerts } from '@/hooks/feed/use-one-tap-alerts';
import { useNotificationTaps } from '@/hooks/use-notification-taps';
import { useStackOptions } from '@/hooks/use-stack-options';

/** Puts the tabs behind a screen that a link or a notification opens. */
export const unstable_settings = { anchor: '(tabs)' };

export default function JournalLayout(): ReactNode {
	useNotificationTaps();
	useOneTapAlerts();
	useOpenPendingInvitation();
	return <Stack screenOptions={useStackOptions()} />;
}
