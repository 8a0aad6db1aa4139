import BottomSheet, {
	BottomSheetBackdrop,
	type BottomSheetBackdropProps,
	BottomSheetScrollView,
	useBottomSheet,
} from '@gorhom/bottom-sheet';
import { PortalHost } from '@gorhom/portal';
import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from 'expo-router';
import { useThemeColor } from 'heroui-native/hooks';
import { type ReactNode, useEffect, useId, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay } from './overlay';
import { SheetIdContext } from './sheet-context';
import { Text } from './text';
import { Touchable } from './touchable';

const CORNER_RADIUS = 28;
const CLOSE_DURATION_MS = 200;
/** Only a vertical drag moves the sheet. On Android it would otherwise capture a pill row's scroll. */
const DRAG_OFFSET_RANGE: [number, number] = [-8, 8];

export interface SheetControlProps {
	readonly isOpen: boolean;
	/** Called when the user dismisses the sheet. It must set `isOpen` to false. */
	readonly onClose: () => void;
}

interface SheetBodyProps {
	readonly title: string;
	readonly description?: string;
	readonly children: ReactNode;
}

type SheetProps = SheetControlProps & SheetBodyProps;

// A screen reader would activate the backdrop by tapping its centre, which a tall sheet covers.
function SheetBackdrop(backdropProps: BottomSheetBackdropProps): ReactNode {
	return (
		<BottomSheetBackdrop
			{...backdropProps}
			appearsOnIndex={0}
			disappearsOnIndex={-1}
			accessible={false}
			accessibilityRole={null}
			accessibilityLabel={null}
		/>
	);
}

function SheetHandle(): ReactNode {
	const { t } = useLingui();
	const { close } = useBottomSheet();
	return (
		<Touchable aria-label={t`Close`} onPress={() => close()} className="items-center py-3">
			<View className="h-1 w-9 rounded-full bg-muted" />
		</Touchable>
	);
}

function SheetBody({ title, description, children }: SheetBodyProps): ReactNode {
	const sheetId = useId();
	const insets = useSafeAreaInsets();
	const [footerHeight, setFooterHeight] = useState(0);
	return (
		<View className="flex-1">
			<BottomSheetScrollView keyboardShouldPersistTaps="handled">
				<View
					className="gap-4 px-4 pt-2 pb-4"
					style={{ marginBottom: Math.max(footerHeight, insets.bottom) }}
				>
					<View className="gap-1">
						<Text role="heading" variant="title">
							{title}
						</Text>
						{description !== undefined && <Text tone="muted">{description}</Text>}
					</View>
					<SheetIdContext value={sheetId}>{children}</SheetIdContext>
				</View>
			</BottomSheetScrollView>
			<View
				className="absolute inset-x-0 bottom-0"
				onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
			>
				<PortalHost name={sheetId} />
			</View>
		</View>
	);
}

function SheetPanel({ isOpen, onClose, ...contentProps }: SheetProps): ReactNode {
	const sheetRef = useRef<BottomSheet>(null);
	const insets = useSafeAreaInsets();
	const backgroundColor = useThemeColor('overlay');

	// The library opens the sheet on mount, and ignores these calls until it has been measured.
	useEffect(() => {
		if (isOpen) sheetRef.current?.snapToIndex(0);
		else sheetRef.current?.close({ duration: CLOSE_DURATION_MS });
	}, [isOpen]);

	return (
		<BottomSheet
			ref={sheetRef}
			accessible={false}
			accessibilityRole={null}
			accessibilityLabel={null}
			activeOffsetY={DRAG_OFFSET_RANGE}
			enablePanDownToClose
			enableBlurKeyboardOnGesture
			keyboardBlurBehavior="restore"
			topInset={insets.top}
			backdropComponent={SheetBackdrop}
			handleComponent={SheetHandle}
			backgroundComponent={null}
			style={{
				backgroundColor,
				borderTopLeftRadius: CORNER_RADIUS,
				borderTopRightRadius: CORNER_RADIUS,
			}}
			onClose={isOpen ? onClose : undefined}
		>
			<SheetBody {...contentProps} />
		</BottomSheet>
	);
}

/**
 * A bottom sheet as tall as its content. `children` mount on opening, in a portal outside the
 * route: keep the state of their text inputs inside them, and navigate with `router`, not hooks.
 */
export function Sheet(props: SheetProps): ReactNode {
	// A notification or a link can open another screen, which the sheet must not cover.
	const isOpen = useIsFocused() && props.isOpen;
	const [isMounted, setIsMounted] = useState(isOpen);
	if (isOpen && !isMounted) setIsMounted(true);

	useEffect(() => {
		if (!isMounted) return undefined;
		Keyboard.dismiss();
		if (props.isOpen) return undefined;
		// A timer, because the library reports no close for a sheet that had not finished opening.
		const timeout = setTimeout(() => setIsMounted(false), CLOSE_DURATION_MS);
		return () => clearTimeout(timeout);
	}, [isMounted, props.isOpen]);

	if (!isMounted) return null;
	return (
		<Overlay accessibilityLabel={props.title} isOpen={isOpen} onClose={props.onClose}>
			<SheetPanel {...props} isOpen={isOpen} />
		</Overlay>
	);
}
