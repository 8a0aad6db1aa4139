import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Figure } from '@/components/ui/figure';
import { useFormatter } from '@/hooks/use-formatter';

interface CountGridProps {
	readonly countByLabel: Readonly<Record<string, number>>;
}

/** Shows counts on one card, three to a row where they fit. */
export function CountGrid({ countByLabel }: CountGridProps): ReactNode {
	const { formatNumber } = useFormatter();
	return (
		<Card className="p-4">
			<View className="flex-row flex-wrap gap-y-3">
				{Object.entries(countByLabel).map(([label, count]) => (
					<View
						key={label}
						accessible
						role="group"
						aria-label={`${label}: ${formatNumber(count)}`}
						className="min-w-[33%] pr-3"
					>
						<Figure value={{ text: formatNumber(count) }} label={label} />
					</View>
				))}
			</View>
		</Card>
	);
}
