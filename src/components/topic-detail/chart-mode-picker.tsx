import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';

import { type Option, OptionSheet } from '@/components/ui/option-sheet';
import { Pill } from '@/components/ui/pill';
import type { TotalPeriod } from '@/domain/chart/period-totals';

const OPTIONS: readonly Option<TotalPeriod | undefined>[] = [
	{ value: undefined, title: 'Each value', icon: ChartSpline },
	{ value: 'day', title: 'Daily totals', icon: ChartColumn },
	{ value: 'week', title: 'Weekly totals', icon: ChartColumn },
	{ value: 'month', title: 'Monthly totals', icon: ChartColumn },
];

interface ChartModePickerProps {
	/** Undefined while the chart shows each value. */
	readonly period?: TotalPeriod;
	readonly onSelect: (period: TotalPeriod | undefined) => void;
}

export function ChartModePicker({ period, onSelect }: ChartModePickerProps): ReactNode {
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<Pill
				label={period ? 'Totals' : 'Values'}
				trailingIcon={ChevronDown}
				onPress={() => setIsOpen(true)}
			/>
			<OptionSheet
				title="Show on the chart"
				isOpen={isOpen}
				onClose={() => setIsOpen(false)}
				options={OPTIONS}
				selectedValue={period}
				onSelect={onSelect}
			/>
		</>
	);
}
