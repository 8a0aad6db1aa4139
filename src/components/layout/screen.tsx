import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
	/** Lets a photo or a banner extend under the status bar. */
	readonly isEdgeToEdge?: boolean;
	readonly children: ReactNode;
}

export function Screen({ isEdgeToEdge = false, children }: ScreenProps): ReactNode {
	const insets = useSafeAreaInsets();
	return (
		<View
			className="flex-1 bg-background"
			style={{ paddingTop: isEdgeToEdge ? 0 : insets.top }}
		>
			{children}
		</View>
	);
}
