import { useThemeColor } from 'heroui-native/hooks';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { getCellStyle, ROW_PADDING } from './cell-style';
import type { TableColumn } from './table-columns';

interface PinnedCellProps {
	readonly column: TableColumn;
	/** How far the table's left edge has scrolled out of the window. */
	readonly pinOffset: SharedValue<number>;
	readonly children: ReactNode;
}

/** Keeps a row's first cell in view while the others scroll under it. */
export function PinnedCell({ column, pinOffset, children }: PinnedCellProps): ReactNode {
	const [separatorColor, surfaceColor] = useThemeColor(['separator', 'surface']);
	const animatedStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: pinOffset.get() }],
		borderColor: pinOffset.get() > 0 ? separatorColor : surfaceColor,
	}));
	return (
		<Animated.View
			style={[
				{ flexDirection: 'row', borderRightWidth: 1, zIndex: 1 },
				getCellStyle(column),
				animatedStyle,
			]}
		>
			<View
				className="absolute inset-y-0 right-0 bg-surface"
				style={{ left: -ROW_PADDING }}
			/>
			{children}
		</Animated.View>
	);
}
