import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import type { CustomDateRange } from '@/domain/query/date-range';

import { DateRow } from './date-time-control';
import { SeparatedList } from './list-group';

interface DateRangeRowsProps {
	readonly range: CustomDateRange;
	readonly onChange: (range: CustomDateRange) => void;
}

/** Moving one end past the other moves both, so the range is never reversed. */
export function DateRangeRows({ range, onChange }: DateRangeRowsProps): ReactNode {
	const { t } = useLingui();
	return (
		<SeparatedList>
			<DateRow
				title={t`First day`}
				date={range.from}
				onChange={(from) =>
					onChange({ ...range, from, to: from > range.to ? from : range.to })
				}
			/>
			<DateRow
				title={t`Last day`}
				date={range.to}
				onChange={(to) =>
					onChange({ ...range, from: to < range.from ? to : range.from, to })
				}
			/>
		</SeparatedList>
	);
}
