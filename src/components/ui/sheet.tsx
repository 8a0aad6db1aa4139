import BottomSheet, {
	BottomSheetBackdrop,
	type BottomSheetBackdropProps,
	BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useThemeColor } from 'heroui-native/hooks';
import { type ReactNode, useEffect, useId, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHardwareBack } from '@/hooks/use-hardware-back';

import { IsInSheetContext } from './sheet-context';
import { Text } from './text';

const CORNER_RADIUS = 28;
const CONTENT_PADDING = 16;
const CLOSE_DURATION_MS = 200;

export interface SheetControlProps {
	readonly isOpen: boolean;
	/** Called when the user dismisses the sheet. It must set `isOpen` to false. */
	readonly onClose: () => void;
}

interface SheetProps extends SheetControlProps {
	readonly title: string;
	readonly description?: string;
	readonly children: ReactNode;
}

function SheetBackdrop(backdropProps: BottomSheetBackdropProps): ReactNode {
	return (
		<BottomSheetBackdrop
			{...backdropProps}
			appearsOnIndex={0}
			disappearsOnIndex={-1}
			accessibilityLabel="Close"
			accessibilityHint=""
		/>
	);
}

function SheetHandle(): ReactNode {
	return (
		<View className="items-center py-3">
			<View className="h-1 w-9 rounded-full bg-muted" />
		</View>
	);
}

function MountedSheet({ isOpen, onClose, title, description, children }: SheetProps): ReactNode {
	const sheetRef = useRef<BottomSheet>(null);
	const insets = useSafeAreaInsets();
	const backgroundColor = useThemeColor('overlay');
	useHardwareBack(onClose);

	useEffect(() => {
		if (isOpen) sheetRef.current?.snapToIndex(0);
		else sheetRef.current?.close({ duration: CLOSE_DURATION_MS });
	}, [isOpen]);

	return (
		<View
			role="dialog"
			aria-modal
			aria-label={title}
			onAccessibilityEscape={onClose}
			style={[StyleSheet.absoluteFill, { pointerEvents: isOpen ? 'auto' : 'none' }]}
		>
			<BottomSheet
				ref={sheetRef}
				accessible={false}
				accessibilityRole={null}
				accessibilityLabel={null}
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
				<BottomSheetScrollView keyboardShouldPersistTaps="handled">
					<View
						className="gap-4 px-4 pt-2"
						style={{ paddingBottom: insets.bottom + CONTENT_PADDING }}
					>
						<View className="gap-1">
							<Text role="heading" variant="title">
								{title}
							</Text>
							{description !== undefined && <Text tone="muted">{description}</Text>}
						</View>
						<IsInSheetContext value>{children}</IsInSheetContext>
					</View>
				</BottomSheetScrollView>
			</BottomSheet>
		</View>
	);
}

/**
 * A bottom sheet as tall as its content. `children` mount on opening, in a portal outside the
 * route: keep the state of their text inputs inside them, and navigate with `router`, not hooks.
 */
export function Sheet(props: SheetProps): ReactNode {
	const { isOpen } = props;
	// The portal host keys nothing, so without this a sheet inherits the state of one that closed.
	const sheetKey = useId();
	const [isMounted, setIsMounted] = useState(isOpen);
	if (isOpen && !isMounted) setIsMounted(true);

	useEffect(() => {
		if (!isMounted) return undefined;
		Keyboard.dismiss();
		if (isOpen) return undefined;
		// A timer, because the library reports no close for a sheet that had not finished opening.
		const timeout = setTimeout(() => setIsMounted(false), CLOSE_DURATION_MS);
		return () => clearTimeout(timeout);
	}, [isMounted, isOpen]);

	if (!isMounted) return null;
	return (
		<Portal>
			<MountedSheet key={sheetKey} {...props} />
		</Portal>
	);
}
