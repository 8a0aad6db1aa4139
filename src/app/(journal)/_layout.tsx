import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useStackOptions } from '@/hooks/use-stack-options';

/** Puts the tabs behind a screen that a link or a notification opens. */
export const unstable_settings = { anchor: '(tabs)' };

export default function JournalLayout(): ReactNode {
	return <Stack screenOptions={useStackOptions()} />;
}
