import { useLingui } from '@lingui/react/macro';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import { type ReactNode, useEffect } from 'react';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { BrandBanner } from '@/components/onboarding/brand-banner';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import type { AppLock } from '@/services/app/app-lock';

const BANNER_HEIGHT_FRACTION = 0.4;

interface LockScreenProps {
	readonly appLock: AppLock;
}

export function LockScreen({ appLock }: LockScreenProps): ReactNode {
	const { t } = useLingui();
	const { height: windowHeight } = useWindowDimensions();
	const shouldPrompt = useStore(appLock.store, (state) => state.shouldPrompt);
	useHardwareBack(() => BackHandler.exitApp());
	const unlockPrompt = t`Unlock Tare`;

	useEffect(() => {
		if (shouldPrompt) void appLock.requestUnlock(unlockPrompt);
	}, [appLock, shouldPrompt, unlockPrompt]);

	// A reminder can open the entry editor, which focuses its note, behind this screen.
	useEffect(() => {
		Keyboard.dismiss();
		const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
		return () => subscription.remove();
	}, []);

	return (
		<Screen isEdgeToEdge>
			<ScrollBody
				banner={
					<BrandBanner isUnderStatusBar height={windowHeight * BANNER_HEIGHT_FRACTION} />
				}
				footer={
					<Button
						icon={LockKeyholeOpen}
						label={t`Unlock`}
						onPress={() => void appLock.requestUnlock(unlockPrompt)}
					/>
				}
			>
				<View className="grow justify-center gap-2 px-1 pt-6">
					<Text role="heading" variant="pageTitle">{t`Tare is locked`}</Text>
					<Text tone="muted">{t`Use your fingerprint, face or PIN to open your journal.`}</Text>
				</View>
			</ScrollBody>
		</Screen>
	);
}
