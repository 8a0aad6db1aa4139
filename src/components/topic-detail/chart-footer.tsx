import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ChartFooterProps {
	readonly trailing: ReactNode;
	/** The legend. */
	readonly children: ReactNode;
}

export function ChartFooter({ trailing, children }: ChartFooterProps): ReactNode {
	return (
		<View className="-mt-2 min-h-8 flex-row items-center gap-2">
			<View className="min-w-[33%] flex-1 py-1.5">{children}</View>
			{trailing}
		</View>
	);
}
