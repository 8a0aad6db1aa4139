import { formatISO } from 'date-fns/formatISO';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DateRow } from '@/components/ui/date-time-control';
import { SeparatedList } from '@/components/ui/list-group';
import { PillPicker } from '@/components/ui/pill-picker';
import { type DateRange, getDateInterval } from '@/domain/query/date-range';
import type { QueryControls } from '@/hooks/library/use-library';
import { useAdapters } from '@/hooks/use-app';

import { DATE_LABELS, listOptions } from './filter-text';

export function DateFilter({ query: { dateRange }, updateQuery }: QueryControls): ReactNode {
	const { clock } = useAdapters();

	function setCustomRange(from: string, to: string): void {
		updateQuery({ dateRange: { kind: 'custom', from, to } });
	}

	function selectKind(kind: DateRange['kind'] | 'any'): void {
		if (kind !== 'custom') {
			updateQuery({ dateRange: kind === 'any' ? undefined : { kind } });
			return;
		}
		const { start, end } = getDateInterval(
			dateRange ?? { kind: 'last30Days' },
			clock.getTime(),
		);
		setCustomRange(
			formatISO(start, { representation: 'date' }),
			formatISO(end, { representation: 'date' }),
		);
	}

	// Moving one end past the other moves both, so the range is never reversed.
	return (
		<View>
			<PillPicker
				title="Date"
				options={listOptions(DATE_LABELS)}
				selectedValue={dateRange?.kind ?? 'any'}
				onSelect={selectKind}
			/>
			{dateRange?.kind === 'custom' && (
				<SeparatedList>
					<DateRow
						title="First day"
						date={dateRange.from}
						onChange={(from) =>
							setCustomRange(from, from > dateRange.to ? from : dateRange.to)
						}
					/>
					<DateRow
						title="Last day"
						date={dateRange.to}
						onChange={(to) =>
							setCustomRange(to < dateRange.from ? to : dateRange.from, to)
						}
					/>
				</SeparatedList>
			)}
		</View>
	);
}
