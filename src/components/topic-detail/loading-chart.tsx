import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Text } from '@/components/ui/text';

import { ChartPlaceholder } from './chart-placeholder';

export function LoadingChart(): ReactNode {
	return (
		<ChartPlaceholder>
			<ActivityIndicator aria-hidden colorClassName="accent-muted" />
			<Text variant="small" tone="muted" className="pt-2 text-center">
				Loading your entries…
			</Text>
		</ChartPlaceholder>
	);
}
