import { Button as HeroButton } from 'heroui-native/button';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';

/** The bottom padding that lets a list's last row scroll clear of the action button. */
export const ACTION_BUTTON_CLEARANCE = 96;

const EDGE_MARGIN = 16;

interface ActionButtonProps {
	readonly accessibilityLabel: string;
	readonly onPress: () => void;
	/** The bottom safe-area inset, on a screen without the tab bar. */
	readonly bottomInset?: number;
}

/** The round button that floats over the bottom right corner of a screen. */
export function ActionButton({
	accessibilityLabel,
	onPress,
	bottomInset = 0,
}: ActionButtonProps): ReactNode {
	return (
		<View
			className="absolute rounded-full shadow-xl"
			style={{ right: EDGE_MARGIN, bottom: EDGE_MARGIN + bottomInset }}
		>
			<HeroButton
				isIconOnly
				accessibilityLabel={accessibilityLabel}
				onPress={() => onPress()}
				className="size-16 rounded-full"
			>
				<Icon icon={Plus} size={26} tone="inverse" />
			</HeroButton>
		</View>
	);
}
