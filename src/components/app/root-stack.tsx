import { DarkTheme, DefaultTheme, Stack, type Theme, ThemeProvider } from 'expo-router';
import { useThemeColor } from 'heroui-native/hooks';
import type { ReactNode } from 'react';

import { useApplySettings } from '@/hooks/settings/use-apply-settings';
import { useColorScheme } from '@/hooks/use-color-scheme';
import { useJournal } from '@/hooks/use-journal';
import { useStackOptions } from '@/hooks/use-stack-options';
import { findIdentity } from '@/stores/selectors';

/** The native stack shows this theme's background around the screens during a transition. */
function useNavigationTheme(): Theme {
	const theme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
	const background = useThemeColor('background');
	return { ...theme, colors: { ...theme.colors, background } };
}

/** Routes outside `(journal)`, such as the example, are also open before onboarding. */
export function RootStack(): ReactNode {
	useApplySettings();
	const isOnboarded = useJournal((state) => findIdentity(state) !== undefined);
	return (
		<ThemeProvider value={useNavigationTheme()}>
			<Stack screenOptions={useStackOptions()}>
				<Stack.Protected guard={isOnboarded}>
					<Stack.Screen name="(journal)" />
				</Stack.Protected>
				<Stack.Protected guard={!isOnboarded}>
					<Stack.Screen name="onboarding" />
				</Stack.Protected>
			</Stack>
		</ThemeProvider>
	);
}
