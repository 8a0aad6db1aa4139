import { useLingui } from '@lingui/react/macro';
import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { type TextInput, useWindowDimensions, View } from 'react-native';
import { cn } from 'tailwind-variants';

import { RestoreLink } from '@/components/backup/restore-link';
import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { BrandBanner, BrandStatusBarBackground } from '@/components/onboarding/brand-banner';
import { DisplayNameField } from '@/components/onboarding/display-name-field';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { validateName } from '@/domain/validate-topic';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { createIdentity } from '@/services/identity-service';

/** The height of everything below the banner, which takes the rest of the screen. */
const FORM_HEIGHT = 610;
const MIN_BANNER_HEIGHT_FRACTION = 0.16;

export default function OnboardingScreen(): ReactNode {
	const { t } = useLingui();
	const isFocused = useIsFocused();
	const services = useServices();
	const { height: windowHeight } = useWindowDimensions();
	const minBannerHeight = windowHeight * MIN_BANNER_HEIGHT_FRACTION;
	const isCompact = useHasLargeText() || windowHeight < FORM_HEIGHT + minBannerHeight;
	const nameInputRef = useRef<TextInput>(null);
	const [displayName, setDisplayName] = useState('');
	const [isSubmitted, setIsSubmitted] = useState(false);
	const startAction = useAsyncAction(
		() => createIdentity(services, displayName),
		t`Couldn’t start your journal`,
	);

	function handleStart(): void {
		setIsSubmitted(true);
		if (validateName(displayName)) nameInputRef.current?.focus();
		else startAction.run();
	}

	return (
		<Screen isEdgeToEdge>
			<ScrollBody
				banner={
					<View>
						<BrandBanner
							isUnderStatusBar={isFocused}
							height={isCompact ? minBannerHeight : windowHeight - FORM_HEIGHT}
						/>
						<RestoreLink />
					</View>
				}
				footer={
					<>
						<Button
							label={t`Start my journal`}
							isPending={startAction.isPending}
							onPress={handleStart}
						/>
						<Button
							variant="ghost"
							label={t`Try an example post`}
							onPress={() => router.push('/example')}
						/>
					</>
				}
			>
				<View className={cn('gap-2 px-1', isCompact ? 'pt-4' : 'pt-6 pb-3')}>
					<Text
						role="heading"
						variant="pageTitle"
						className={isCompact ? 'text-3xl leading-9' : 'text-[44px] leading-13'}
					>
						{t`Measure anything.\nKeep it yours.`}
					</Text>
					<Text tone="muted">{t`Write a note and Tare turns it into numbers. No account, no cloud. It all stays on this phone.`}</Text>
				</View>
				<DisplayNameField
					ref={nameInputRef}
					value={displayName}
					isSubmitted={isSubmitted}
					onChangeText={setDisplayName}
					onSubmit={handleStart}
				/>
			</ScrollBody>
			<BrandStatusBarBackground />
		</Screen>
	);
}
