import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useActiveLock } from '@/hooks/settings/use-active-lock';

import { LockScreen } from './lock-screen';

interface LockGateProps {
	readonly children: ReactNode;
}

/**
 * Covers every route, sheet, dialog and banner while the app is locked, so a link or a notification
 * reveals nothing. They stay mounted, because Android also locks the app while a picker is open.
 */
export function LockGate({ children }: LockGateProps): ReactNode {
	const activeLock = useActiveLock();
	return (
		<>
			<View
				collapsable={false}
				aria-hidden={activeLock !== undefined}
				className="flex-1"
				style={{ opacity: activeLock ? 0 : 1 }}
			>
				{children}
			</View>
			{activeLock && (
				<View className="absolute inset-0">
					<HeroUINativeProviderRaw config={{ devInfo: { stylingPrinciples: false } }}>
						<LockScreen appLock={activeLock} />
					</HeroUINativeProviderRaw>
				</View>
			)}
		</>
	);
}
