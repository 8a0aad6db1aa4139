import { range } from 'd3-array';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';

const CARD_OPACITIES = [1, 0.7, 0.4];
const VALUE_COUNT = 3;

/** The outlines of entry cards, shown until the first result. */
export function ResultSkeleton(): ReactNode {
	return (
		<View aria-hidden className="gap-3">
			{CARD_OPACITIES.map((opacity) => (
				<Card key={opacity} className="gap-5 p-4" style={{ opacity }}>
					<View className="flex-row items-center gap-2">
						<View className="size-5 rounded-full bg-default" />
						<View className="h-3 w-24 rounded-full bg-default" />
					</View>
					<View className="flex-row">
						{range(VALUE_COUNT).map((index) => (
							<View key={index} className="flex-1 gap-2">
								<View className="h-7 w-16 rounded-lg bg-default" />
								<View className="h-2.5 w-10 rounded-full bg-default" />
							</View>
						))}
					</View>
				</Card>
			))}
		</View>
	);
}
