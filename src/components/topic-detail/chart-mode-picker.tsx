import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import { type ReactNode, useState } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { type Option, OptionSheet } from '@/components/ui/option-sheet';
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
			<IconButton
				variant={period ? 'primary' : 'filled'}
				icon={ChartColumn}
				accessibilityLabel="Show values or totals"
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
