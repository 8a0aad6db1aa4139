import { StatusBar } from 'expo-status-bar';
import { useThemeColor } from 'heroui-native/hooks';
import { type HeroUINativeConfig, HeroUINativeProvider } from 'heroui-native/provider';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { LockGate } from '@/components/lock/lock-gate';
import { DialogHost } from '@/components/ui/dialog-host';
import { Underlay } from '@/components/ui/underlay';
import { useApp } from '@/hooks/use-app';
import { useColorScheme } from '@/hooks/use-color-scheme';
import { FormatterProvider } from '@/providers/formatter-provider';

const HERO_UI_CONFIG: HeroUINativeConfig = {
	devInfo: { stylingPrinciples: false },
	// A separate iOS window would stay visible above the app switcher cover.
	toast: { disableFullWindowOverlay: true, defaultProps: { placement: 'top' } },
};

interface AppShellProps {
	readonly children: ReactNode;
}

/** Everything that a screen needs whether or not the journal is open. */
export function AppShell({ children }: AppShellProps): ReactNode {
	const { adapters, dialogStore } = useApp();
	const isDialogOpen = useStore(dialogStore, (state) => state.isOpen);
	const colorScheme = useColorScheme();
	const backgroundColor = useThemeColor('background');

	useEffect(() => {
		void adapters.system.setBackgroundColor(backgroundColor);
	}, [adapters, backgroundColor]);

	return (
		<GestureHandlerRootView style={{ flex: 1, backgroundColor }}>
			<StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
			<KeyboardProvider>
				<LockGate>
					<HeroUINativeProvider config={HERO_UI_CONFIG}>
						<Underlay isCovered={isDialogOpen}>
							<FormatterProvider adapters={adapters}>{children}</FormatterProvider>
						</Underlay>
						<DialogHost />
					</HeroUINativeProvider>
				</LockGate>
			</KeyboardProvider>
		</GestureHandlerRootView>
	);
}
