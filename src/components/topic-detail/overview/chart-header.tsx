import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Figure } from '@/components/ui/figure';
import { IconButton } from '@/components/ui/icon-button';
import { type FormattedValue, joinValueAndUnit } from '@/domain/format/value-format';
import { useAnnouncement } from '@/hooks/use-announcement';

/** A longer value does not fit one line of the large size on the narrowest phone. */
const MAX_LARGE_VALUE_LENGTH = 11;

/** The same limit for a selected value and its unit, which share their line with two buttons. */
const MAX_LARGE_SELECTION_LENGTH = 8;

export interface ChartReading {
	readonly value: FormattedValue;
	readonly label: string;
	readonly trailing?: ReactNode;
}

interface ChartHeaderProps {
	readonly summary: ChartReading;
	/** Replaces `summary`. */
	readonly selection?: ChartReading;
	readonly onClearSelection: () => void;
}

export function ChartHeader({ summary, selection, onClearSelection }: ChartHeaderProps): ReactNode {
	// A shorter header would move the chart under the user's finger.
	const [summaryHeight, setSummaryHeight] = useState(0);
	useAnnouncement(selection && `${joinValueAndUnit(selection.value)}, ${selection.label}`);

	if (selection) {
		return (
			<View className="flex-row items-center" style={{ minHeight: summaryHeight }}>
				<View className="flex-1">
					<Figure
						isLarge={
							joinValueAndUnit(selection.value).length <= MAX_LARGE_SELECTION_LENGTH
						}
						value={selection.value}
						label={selection.label}
					/>
				</View>
				{selection.trailing}
				<View className="-mr-3">
					<IconButton
						icon={X}
						accessibilityLabel="Clear selection"
						onPress={onClearSelection}
					/>
				</View>
			</View>
		);
	}
	return (
		<View
			className="min-h-18 flex-row flex-wrap items-start justify-between gap-x-2 pb-2"
			onLayout={(event) => setSummaryHeight(event.nativeEvent.layout.height)}
		>
			<Figure
				isLarge={summary.value.text.length <= MAX_LARGE_VALUE_LENGTH}
				value={summary.value}
				label={summary.label}
				className="max-w-full"
			/>
			{summary.trailing}
		</View>
	);
}
