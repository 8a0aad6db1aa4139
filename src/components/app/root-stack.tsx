import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useApplySettings } from '@/hooks/settings/use-apply-settings';
import { useJournal } from '@/hooks/use-journal';
import { useStackOptions } from '@/hooks/use-stack-options';
import { findIdentity } from '@/stores/selectors';

/** Routes outside `(journal)`, such as the example, are also open before onboarding. */
export function RootStack(): ReactNode {
	useApplySettings();
	const isOnboarded = useJournal((state) => findIdentity(state) !== undefined);
	return (
		<Stack screenOptions={useStackOptions()}>
			<Stack.Protected guard={isOnboarded}>
				<Stack.Screen name="(journal)" />
			</Stack.Protected>
			<Stack.Protected guard={!isOnboarded}>
				<Stack.Screen name="onboarding" />
			</Stack.Protected>
		</Stack>
	);
}
