import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DateTimeRow } from '@/components/ui/date-time-control';
import { SeparatedList } from '@/components/ui/list-group';
import { PillPicker } from '@/components/ui/pill-picker';
import { Text } from '@/components/ui/text';
import { getMinuteOfDay, TIME_PRESETS, type TimeRange } from '@/domain/query/time-range';
import type { QueryControls } from '@/hooks/library/use-library';
import { useFormatter } from '@/hooks/use-formatter';

import { describeClockTimes, getClockTime, listOptions, TIME_LABELS } from './filter-text';

export function TimeFilter({ query: { timeRange }, updateQuery }: QueryControls): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();

	function setCustomRange(changes?: Partial<TimeRange>): void {
		updateQuery({
			timeRange: { ...(timeRange ?? TIME_PRESETS.morning), ...changes, kind: 'custom' },
		});
	}

	function selectKind(kind: TimeRange['kind'] | 'any'): void {
		if (kind === 'custom') setCustomRange();
		else updateQuery({ timeRange: kind === 'any' ? undefined : TIME_PRESETS[kind] });
	}

	return (
		<View>
			<PillPicker
				title={t`Time of day`}
				options={listOptions(formatter, TIME_LABELS)}
				selectedValue={timeRange?.kind ?? 'any'}
				onSelect={selectKind}
			/>
			{timeRange && timeRange.kind !== 'custom' && (
				<Text variant="caption" tone="muted" className="px-1 pt-1">
					{describeClockTimes(formatter, timeRange)}
				</Text>
			)}
			{timeRange?.kind === 'custom' && (
				<SeparatedList>
					<DateTimeRow
						mode="time"
						title={t({ message: 'From', context: 'Start of a range of times' })}
						timestamp={getClockTime(timeRange.startMinute)}
						onChange={(date) => setCustomRange({ startMinute: getMinuteOfDay(date) })}
					/>
					<DateTimeRow
						mode="time"
						title={t({ message: 'Until', context: 'End of a range of times' })}
						timestamp={getClockTime(timeRange.endMinute)}
						onChange={(date) => setCustomRange({ endMinute: getMinuteOfDay(date) })}
					/>
				</SeparatedList>
			)}
		</View>
	);
}
