import type { ReactNode } from 'react';
import { View } from 'react-native';

interface UnderlayProps {
	readonly isCovered: boolean;
	readonly children: ReactNode;
}

/** Fills its parent, and hides `children` from screen readers while a modal view covers them. */
export function Underlay({ isCovered, children }: UnderlayProps): ReactNode {
	return (
		<View
			// Flattening would move the native screens to another parent whenever `isCovered` changes.
			collapsable={false}
			accessibilityElementsHidden={isCovered}
			importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
			className="flex-1"
		>
			{children}
		</View>
	);
}
