import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Figure } from '@/components/ui/figure';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';

/** `title` precedes the count in the accessibility label. The caption is shown with the count. */
const RECORD_LABELS = [
	{
		kind: 'entry',
		title: msg`Entries`,
		getCaption: (count: number) => msg`${plural(count, { one: 'Entry', other: 'Entries' })}`,
	},
	{
		kind: 'photo',
		title: msg`Photos`,
		getCaption: (count: number) => msg`${plural(count, { one: 'Photo', other: 'Photos' })}`,
	},
	{
		kind: 'message',
		title: msg`Messages`,
		getCaption: (count: number) => msg`${plural(count, { one: 'Message', other: 'Messages' })}`,
	},
	{
		kind: 'topic',
		title: msg`Topics`,
		getCaption: (count: number) => msg`${plural(count, { one: 'Topic', other: 'Topics' })}`,
	},
	{
		kind: 'helper',
		title: msg`Helpers`,
		getCaption: (count: number) => msg`${plural(count, { one: 'Helper', other: 'Helpers' })}`,
	},
	{
		kind: 'reminder',
		title: msg`Reminders`,
		getCaption: (count: number) =>
			msg`${plural(count, { one: 'Reminder', other: 'Reminders' })}`,
	},
] as const;

/** A larger count is wider than a third of the card. */
const MAX_NARROW_COUNT = 9999;

interface CountGridProps {
	readonly counts: Readonly<Partial<Record<(typeof RECORD_LABELS)[number]['kind'], number>>>;
}

/** Shows record counts on one card, three to a row where they fit and otherwise two. */
export function CountGrid({ counts }: CountGridProps): ReactNode {
	const { t } = useLingui();
	const { formatNumber } = useFormatter();
	const isNarrowWindow = useIsNarrowWindow();
	const isWide = isNarrowWindow || Math.max(...Object.values(counts)) > MAX_NARROW_COUNT;
	return (
		<Card className="p-4">
			<View className="flex-row flex-wrap gap-y-3">
				{RECORD_LABELS.map(({ kind, title, getCaption }) => {
					const count = counts[kind];
					if (count === undefined) return null;
					return (
						<View
							key={kind}
							accessible
							role="group"
							aria-label={`${t(title)}: ${formatNumber(count)}`}
							className={isWide ? 'min-w-[49%] pr-3' : 'min-w-[33%] pr-3'}
						>
							<Figure
								value={{ text: formatNumber(count) }}
								label={t(getCaption(count))}
							/>
						</View>
					);
				})}
			</View>
		</Card>
	);
}
