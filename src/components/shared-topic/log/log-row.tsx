import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { isSameDay } from 'date-fns/isSameDay';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { SectionTitle } from '@/components/layout/section';
import { describeValues } from '@/components/library/entry-text';
import { Avatar } from '@/components/messages/avatar';
import { Figure } from '@/components/ui/figure';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { getColumnValues, getHeadlineColumns, isNumericField } from '@/domain/columns';
import type { Entry } from '@/domain/entry';
import { getEntryName } from '@/domain/fields/entry-name';
import { formatFigure } from '@/domain/format/figure-format';
import type { Formatter } from '@/domain/format/formatter';
import { joinHeadlineValues } from '@/domain/format/value-format';
import type { Topic } from '@/domain/topic';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useEntryValues } from '@/hooks/use-entry-values';
import { useFormatter } from '@/hooks/use-formatter';
import { useHasLargeText } from '@/hooks/use-has-large-text';

function describeAuthor(
	{ translate }: Formatter,
	{ source, visibility, grants }: Entry,
	isUndelivered: boolean,
): string {
	if (source) {
		const { authorName } = source;
		return source.isWithdrawn ? translate(msg`${authorName} · withdrawn`) : authorName;
	}
	if (visibility === 'private') return translate(msg`You · Only me`);
	const linkGrants = grants.filter(({ linkId }) => linkId !== undefined);
	if (linkGrants.length === 0) return translate(msg`You`);
	const isWaiting = isUndelivered || linkGrants.some(({ sentAt }) => sentAt === undefined);
	return isWaiting ? translate(msg`You · waiting`) : translate(msg`You · delivered`);
}

interface LogValueProps {
	readonly topic: Topic;
	readonly entry: Entry;
}

/** The headline value, or the others of an entry that lacks it. */
function LogValue({ topic, entry }: LogValueProps): ReactNode {
	const formatter = useFormatter();
	const values = useEntryValues(entry);
	const headlineValue = joinHeadlineValues(
		getColumnValues(getHeadlineColumns(topic).filter(isNumericField), values).map(
			({ column, value }) => formatFigure(formatter, column, value),
		),
	);
	const isWithdrawn = entry.source?.isWithdrawn;
	if (headlineValue && !isWithdrawn) return <Figure isSmall value={headlineValue} />;
	return (
		<Text
			variant="smallLabel"
			tone={isWithdrawn ? 'muted' : 'foreground'}
			numberOfLines={2}
			className={cn(isWithdrawn && 'line-through')}
		>
			{describeValues(formatter, topic, { ...entry, values })}
		</Text>
	);
}

interface LogRowProps extends LogValueProps {
	readonly previousEntry?: Entry;
	readonly nextEntry?: Entry;
	readonly isUndelivered: boolean;
}

/** One entry with its author. The rows of a day join into one card under its heading. */
export function LogRow({
	topic,
	entry,
	previousEntry,
	nextEntry,
	isUndelivered,
}: LogRowProps): ReactNode {
	const { t } = useLingui();
	const { measuredAt } = entry;
	const formatter = useFormatter();
	const currentTime = useCurrentTime();
	const hasLargeText = useHasLargeText();
	const isFirstOfDay = !previousEntry || !isSameDay(previousEntry.measuredAt, measuredAt);
	const isLastOfDay = !nextEntry || !isSameDay(nextEntry.measuredAt, measuredAt);
	const timeText = formatter.formatTime(measuredAt);
	const entryName = getEntryName(topic, entry.values);
	return (
		<View>
			{isFirstOfDay && (
				<View className="pt-4 pb-2">
					<SectionTitle title={formatter.formatRelativeDay(measuredAt, currentTime)} />
				</View>
			)}
			<Touchable
				className={cn(
					'bg-surface px-4',
					isFirstOfDay && 'rounded-t-3xl',
					isLastOfDay && 'rounded-b-3xl',
				)}
				onPress={() => router.push(`/entry/${entry.id}`)}
			>
				{!isFirstOfDay && <View className="h-px bg-separator" />}
				<View className="flex-row items-center gap-3 py-3">
					<Avatar name={entry.source?.authorName ?? t`You`} colorKey={entry.authorKey} />
					<View className={cn('flex-1', !hasLargeText && 'flex-row items-center gap-3')}>
						<View className={cn(!hasLargeText && 'flex-1')}>
							<Text variant="label" numberOfLines={2}>
								{entryName === undefined ? timeText : `${timeText} · ${entryName}`}
							</Text>
							<Text variant="small" tone="muted">
								{describeAuthor(formatter, entry, isUndelivered)}
							</Text>
						</View>
						<View className={cn(!hasLargeText && 'max-w-[55%]')}>
							<LogValue topic={topic} entry={entry} />
						</View>
					</View>
				</View>
			</Touchable>
		</View>
	);
}
