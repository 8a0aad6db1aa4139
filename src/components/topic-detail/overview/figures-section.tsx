import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Figure } from '@/components/ui/figure';
import type { Overview } from '@/hooks/topics/use-overview';
import { useFormatter } from '@/hooks/use-formatter';

import { listOtherFigures } from './chart-figures';

export function FiguresSection({ chart, settings }: Overview): ReactNode {
	const formatter = useFormatter();
	const figures = chart ? listOtherFigures(formatter, chart, settings.groupStat) : [];
	if (figures.length === 0) return null;
	return (
		<Card className="flex-row flex-wrap gap-x-3 gap-y-2 p-4">
			{figures.map((figure, index) => (
				<Figure key={index} isSmall {...figure} className="max-w-full grow" />
			))}
		</Card>
	);
}
