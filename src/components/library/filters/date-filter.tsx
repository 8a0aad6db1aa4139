import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DateRangeRows } from '@/components/ui/date-range-rows';
import { PillPicker } from '@/components/ui/pill-picker';
import { createCustomRange, type DateRange, getDateInterval } from '@/domain/query/date-range';
import type { QueryControls } from '@/hooks/library/use-library';
import { useAdapters } from '@/hooks/use-app';
import { useFormatter } from '@/hooks/use-formatter';

import { DATE_LABELS, listOptions } from './filter-text';

export function DateFilter({ query: { dateRange }, updateQuery }: QueryControls): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { clock } = useAdapters();

	function selectKind(kind: DateRange['kind'] | 'any'): void {
		if (kind !== 'custom') {
			updateQuery({ dateRange: kind === 'any' ? undefined : { kind } });
			return;
		}
		const interval = getDateInterval(dateRange ?? { kind: 'last30Days' }, clock.getTime());
		updateQuery({ dateRange: createCustomRange(interval) });
	}

	return (
		<View>
			<PillPicker
				title={t`Date`}
				options={listOptions(formatter, DATE_LABELS)}
				selectedValue={dateRange?.kind ?? 'any'}
				onSelect={selectKind}
			/>
			{dateRange?.kind === 'custom' && (
				<DateRangeRows
					range={dateRange}
					onChange={(range) => updateQuery({ dateRange: range })}
				/>
			)}
		</View>
	);
}
