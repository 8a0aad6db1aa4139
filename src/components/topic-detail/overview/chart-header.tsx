import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Figure } from '@/components/ui/figure';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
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
	const { t } = useLingui();
	// A shorter header would move the chart under the user's finger.
	const [summaryHeight, setSummaryHeight] = useState(0);
	useAnnouncement(selection && `${joinValueAndUnit(selection.value)}, ${selection.label}`);

	const { value, label, trailing } = selection ?? summary;
	const isLarge = selection
		? joinValueAndUnit(value).length <= MAX_LARGE_SELECTION_LENGTH
		: value.text.length <= MAX_LARGE_VALUE_LENGTH;
	return (
		<View
			className="pb-2"
			style={{ minHeight: selection ? summaryHeight : undefined }}
			onLayout={(event) => {
				if (!selection) setSummaryHeight(event.nativeEvent.layout.height);
			}}
		>
			<View className="min-h-12 flex-row flex-wrap items-center justify-between gap-x-2">
				<Figure
					isLarge={isLarge}
					value={value}
					className={selection ? 'flex-1' : 'max-w-full'}
				/>
				<View className="max-w-full flex-row items-center">
					{trailing}
					{selection && (
						<View className="-mr-3">
							<IconButton
								icon={X}
								accessibilityLabel={t`Clear selection`}
								onPress={onClearSelection}
							/>
						</View>
					)}
				</View>
			</View>
			<Text variant="caption" tone="muted">
				{label}
			</Text>
		</View>
	);
}
