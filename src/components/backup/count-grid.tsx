import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Figure } from '@/components/ui/figure';
import { useFormatter } from '@/hooks/use-formatter';
import { useHasLargeText } from '@/hooks/use-has-large-text';

const RECORD_LABELS = [
	{ kind: 'entry', singular: 'Entry', plural: 'Entries' },
	{ kind: 'photo', singular: 'Photo', plural: 'Photos' },
	{ kind: 'message', singular: 'Message', plural: 'Messages' },
	{ kind: 'topic', singular: 'Topic', plural: 'Topics' },
	{ kind: 'helper', singular: 'Helper', plural: 'Helpers' },
	{ kind: 'reminder', singular: 'Reminder', plural: 'Reminders' },
] as const;

/** A larger count is wider than a third of the narrowest phone. */
const MAX_NARROW_COUNT = 9999;

interface CountGridProps {
	readonly counts: Readonly<Partial<Record<(typeof RECORD_LABELS)[number]['kind'], number>>>;
}

/** Shows record counts on one card, three to a row where they fit and otherwise two. */
export function CountGrid({ counts }: CountGridProps): ReactNode {
	const { formatNumber } = useFormatter();
	const hasLargeText = useHasLargeText();
	const isWide = hasLargeText || Math.max(...Object.values(counts)) > MAX_NARROW_COUNT;
	return (
		<Card className="p-4">
			<View className="flex-row flex-wrap gap-y-3">
				{RECORD_LABELS.map(({ kind, singular, plural }) => {
					const count = counts[kind];
					if (count === undefined) return null;
					return (
						<View
							key={kind}
							accessible
							role="group"
							aria-label={`${plural}: ${formatNumber(count)}`}
							className={isWide ? 'min-w-[49%] pr-3' : 'min-w-[33%] pr-3'}
						>
							<Figure
								value={{ text: formatNumber(count) }}
								label={count === 1 ? singular : plural}
							/>
						</View>
					);
				})}
			</View>
		</Card>
	);
}
