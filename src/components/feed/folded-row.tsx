import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TopicIcon } from '@/components/topic/topic-icon';
import { Button } from '@/components/ui/button';
import { describeEntryCount } from '@/components/ui/common-text';
import { Figure } from '@/components/ui/figure';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { joinValueAndUnit } from '@/domain/format/value-format';
import { getOneTapIncrement, isOneTapEntry } from '@/domain/one-tap';
import { createSeries } from '@/domain/series/create-series';
import { createDayInterval } from '@/domain/series/period';
import { getSeriesKind, isSeriesLoaded, type SeriesPoint } from '@/domain/series/series';
import { summarizePoints } from '@/domain/series/summary';
import { formatTotal } from '@/domain/series/summary-format';
import type { Topic } from '@/domain/topic';
import { useFeedSource } from '@/hooks/feed/use-feed-source';
import { useServices } from '@/hooks/use-app';
import { useFormatter } from '@/hooks/use-formatter';

/** The entries are not virtualised, and an import can put thousands on one day. */
const PAGE_ENTRY_COUNT = 30;

interface FoldedRowProps {
	readonly topic: Topic;
	readonly dayStart: number;
	/** The number of entries to list below the total. Zero collapses the row. */
	readonly entryLimit: number;
	readonly onChangeEntryLimit: (entryLimit: number) => void;
}

/** A day's one-tap entries of a topic. It reads the whole day, of which the Feed may hold a part. */
export function FoldedRow({
	topic,
	dayStart,
	entryLimit,
	onChangeEntryLimit,
}: FoldedRowProps): ReactNode {
	const { t } = useLingui();
	const { oneTap } = useServices();
	const formatter = useFormatter();
	const source = useFeedSource(topic);
	const { column } = getOneTapIncrement(topic);
	const interval = createDayInterval(dayStart);
	const points = createSeries(source, column, interval).points.filter(({ entry }) =>
		isOneTapEntry(topic, entry),
	);
	const summary = isSeriesLoaded(source, column, interval) ? summarizePoints(points) : undefined;
	const isAmount = getSeriesKind(column) === 'amount';
	const isExpanded = entryLimit > 0;

	async function openEntry(entryId: string): Promise<void> {
		await oneTap.commitEntries();
		router.push(`/entry/${entryId}`);
	}

	function renderPoint({ entry, value }: SeriesPoint): ReactNode {
		return (
			<ListRow
				key={entry.id}
				title={formatter.formatTime(entry.measuredAt)}
				description={entry.visibility === 'public' ? t`Public` : undefined}
				valueText={
					isAmount ? joinValueAndUnit(formatTotal(formatter, column, value)) : undefined
				}
				onPress={() => void openEntry(entry.id)}
			/>
		);
	}

	return (
		<ListGroup>
			<Touchable
				aria-expanded={isExpanded}
				onPress={() => onChangeEntryLimit(isExpanded ? 0 : PAGE_ENTRY_COUNT)}
				className="min-h-14 flex-row items-center gap-2 py-2"
			>
				<TopicIcon topic={topic} size={16} />
				<View className="flex-1 flex-row flex-wrap items-center gap-x-2">
					<Text variant="smallLabel" numberOfLines={2} className="max-w-full">
						{topic.name}
					</Text>
					<Text variant="small" tone="muted" className="grow">
						{summary ? describeEntryCount(formatter, summary.count) : t`Loading…`}
					</Text>
					{summary && isAmount && (
						<Figure isSmall value={formatTotal(formatter, column, summary.sum)} />
					)}
				</View>
				<Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} tone="muted" />
			</Touchable>
			{isExpanded && points.slice(-entryLimit).reverse().map(renderPoint)}
			{isExpanded && points.length > entryLimit && (
				<Button
					variant="ghost"
					label={t`Show more`}
					onPress={() => onChangeEntryLimit(entryLimit + PAGE_ENTRY_COUNT)}
				/>
			)}
		</ListGroup>
	);
}
