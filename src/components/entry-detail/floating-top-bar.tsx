import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cn } from 'tailwind-variants';

import { navigateBack } from '@/components/layout/navigate-back';
import { IconButton } from '@/components/ui/icon-button';

/** Without the top safe-area inset. */
export const FLOATING_TOP_BAR_HEIGHT = 56;

interface FloatingTopBarProps {
	/** Gives the bar a background, for content to scroll under. */
	readonly isOpaque: boolean;
	readonly onOpenMenu: () => void;
}

/** The back and menu buttons, over an entry's photo or banner. */
export function FloatingTopBar({ isOpaque, onOpenMenu }: FloatingTopBarProps): ReactNode {
	const insets = useSafeAreaInsets();
	const variant = isOpaque ? 'plain' : 'overPhoto';
	return (
		<View
			className={cn(
				'absolute inset-x-0 top-0 z-10 flex-row items-center justify-between px-4',
				isOpaque && 'bg-background',
			)}
			style={{ paddingTop: insets.top, height: insets.top + FLOATING_TOP_BAR_HEIGHT }}
		>
			<IconButton
				icon={ChevronLeft}
				variant={variant}
				accessibilityLabel="Back"
				onPress={navigateBack}
			/>
			<IconButton
				icon={EllipsisVertical}
				variant={variant}
				accessibilityLabel="Entry options"
				onPress={onOpenMenu}
			/>
		</View>
	);
}
