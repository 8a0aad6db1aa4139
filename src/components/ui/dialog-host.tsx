import { useLingui } from '@lingui/react/macro';
import { Dialog } from 'heroui-native/dialog';
import { type ReactNode, useEffect } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { useAnnouncement } from '@/hooks/use-announcement';
import { useApp } from '@/hooks/use-app';

import { Button } from './button';
import { FooterFade } from './edge-fade';

const MAX_HEIGHT_FRACTION = 0.85;
const MAX_TITLE_FONT_SCALE = 1.6;

/** Renders the dialog that `useShowDialog` requests. */
export function DialogHost(): ReactNode {
	const { t } = useLingui();
	const { request, isOpen, closeDialog } = useStore(useApp().dialogStore);
	const { height: windowHeight } = useWindowDimensions();
	useAnnouncement(isOpen ? request?.title : undefined);

	useEffect(() => {
		if (isOpen) Keyboard.dismiss();
	}, [isOpen]);

	if (!request) return null;
	const { title, description, confirmLabel, cancelLabel = t`Cancel`, isDestructive } = request;
	return (
		<Dialog isOpen={isOpen} onOpenChange={() => closeDialog(false)}>
			{/* A separate iOS window would stay visible above the app switcher cover. */}
			<Dialog.Portal disableFullWindowOverlay>
				<Dialog.Overlay accessible={false} />
				<Dialog.Content
					isSwipeable={false}
					onAccessibilityEscape={() => closeDialog(false)}
					style={{ maxHeight: windowHeight * MAX_HEIGHT_FRACTION }}
				>
					<ScrollView contentContainerClassName="gap-2 pb-5" alwaysBounceVertical={false}>
						<Dialog.Title
							maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
							className="font-display text-2xl leading-8"
						>
							{title}
						</Dialog.Title>
						<Dialog.Description>{description}</Dialog.Description>
					</ScrollView>
					<FooterFade themeColor="overlay" />
					<View className="flex-row flex-wrap gap-2">
						{cancelLabel !== null && (
							<Button
								variant="secondary"
								label={cancelLabel}
								onPress={() => closeDialog(false)}
								className="grow px-4"
							/>
						)}
						<Button
							variant={isDestructive ? 'danger' : 'primary'}
							label={confirmLabel}
							onPress={() => closeDialog(true)}
							className="grow px-4"
						/>
					</View>
				</Dialog.Content>
			</Dialog.Portal>
		</Dialog>
	);
}
