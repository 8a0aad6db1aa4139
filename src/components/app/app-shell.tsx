import { StatusBar } from 'expo-status-bar';
import { useThemeColor } from 'heroui-native/hooks';
import { HeroUINativeProvider } from 'heroui-native/provider';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { LockGate } from '@/components/lock/lock-gate';
import { DialogHost } from '@/components/ui/dialog-host';
import { Underlay } from '@/components/ui/underlay';
import { useChosenLanguage } from '@/hooks/settings/use-chosen-language';
import { useApp } from '@/hooks/use-app';
import { useColorScheme } from '@/hooks/use-color-scheme';
import { FormatterProvider } from '@/providers/formatter-provider';

import { useHeroUiConfig } from './use-hero-ui-config';

interface AppShellProps {
	readonly children: ReactNode;
}

/** Everything that a screen needs whether or not the journal is open. */
export function AppShell({ children }: AppShellProps): ReactNode {
	const { adapters, dialogStore } = useApp();
	const isDialogOpen = useStore(dialogStore, (state) => state.isOpen);
	const heroUiConfig = useHeroUiConfig();
	const chosenLanguage = useChosenLanguage();
	const colorScheme = useColorScheme();
	const backgroundColor = useThemeColor('background');

	useEffect(() => {
		void adapters.system.setBackgroundColor(backgroundColor);
	}, [adapters, backgroundColor]);

	return (
		<GestureHandlerRootView style={{ flex: 1, backgroundColor }}>
			<StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
			<KeyboardProvider>
				<FormatterProvider adapters={adapters} chosenLanguage={chosenLanguage}>
					<LockGate>
						<HeroUINativeProvider config={heroUiConfig}>
							<Underlay isCovered={isDialogOpen}>{children}</Underlay>
							<DialogHost />
						</HeroUINativeProvider>
					</LockGate>
				</FormatterProvider>
			</KeyboardProvider>
		</GestureHandlerRootView>
	);
}
