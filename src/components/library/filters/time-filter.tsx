import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PillPicker } from '@/components/topic-editor/pill-picker';
import { SeparatedList } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { getMinuteOfDay, TIME_PRESETS, type TimeRange } from '@/domain/query/time-range';
import type { QueryControls } from '@/hooks/library/use-library';
import { useAdapters } from '@/hooks/use-app';
import { useColorScheme } from '@/hooks/use-color-scheme';
import { useFormatter } from '@/hooks/use-formatter';

import { describeClockTimes, getClockTime, listOptions, TIME_LABELS } from './filter-text';

interface TimeRowProps {
	readonly title: string;
	readonly minuteOfDay: number;
	readonly onChange: (minuteOfDay: number) => void;
}

function TimeRow({ title, minuteOfDay, onChange }: TimeRowProps): ReactNode {
	const { DateTimePicker } = useAdapters();
	const { formatTime } = useFormatter();
	const colorScheme = useColorScheme();
	const time = getClockTime(minuteOfDay);
	return (
		<ListRow
			title={title}
			trailing={
				<DateTimePicker
					mode="time"
					value={new Date(time)}
					valueLabel={formatTime(time)}
					accessibilityLabel={title}
					colorScheme={colorScheme}
					onChange={(date) => onChange(getMinuteOfDay(date))}
				/>
			}
		/>
	);
}

export function TimeFilter({ query: { timeRange }, updateQuery }: QueryControls): ReactNode {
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
				title="Time of day"
				options={listOptions(TIME_LABELS)}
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
					<TimeRow
						title="From"
						minuteOfDay={timeRange.startMinute}
						onChange={(startMinute) => setCustomRange({ startMinute })}
					/>
					<TimeRow
						title="Until"
						minuteOfDay={timeRange.endMinute}
						onChange={(endMinute) => setCustomRange({ endMinute })}
					/>
				</SeparatedList>
			)}
		</View>
	);
}
