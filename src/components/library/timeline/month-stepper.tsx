import { useLingui } from '@lingui/react/macro';
import { addMonths } from 'date-fns/addMonths';
import { clamp } from 'date-fns/clamp';
import { isSameMonth } from 'date-fns/isSameMonth';
import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeEntryCount } from '@/components/ui/common-text';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import type { TimeInterval } from '@/domain/series/period';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFormatter } from '@/hooks/use-formatter';

/** The title lies between four buttons, so it grows less than other text. */
const MAX_FONT_SCALE = 1.4;

interface MonthStepperProps {
	readonly monthStart: number;
	readonly entryCount: number;
	/** The months that the buttons can reach. */
	readonly interval: TimeInterval;
	readonly onChange: (monthStart: number) => void;
}

export function MonthStepper({
	monthStart,
	entryCount,
	interval,
	onChange,
}: MonthStepperProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { formatDate } = formatter;
	const title = formatDate(monthStart, 'monthYear');
	useAnnouncement(title);

	function renderButton(icon: LucideIcon, label: string, monthOffset: number): ReactNode {
		const targetMonth = clamp(addMonths(monthStart, monthOffset), interval).getTime();
		return (
			<IconButton
				icon={icon}
				accessibilityLabel={label}
				isDisabled={isSameMonth(targetMonth, monthStart)}
				onPress={() => onChange(targetMonth)}
			/>
		);
	}

	return (
		<View className="flex-row items-center">
			{renderButton(ChevronsLeft, t`Previous year`, -12)}
			{renderButton(ChevronLeft, t`Previous month`, -1)}
			<View className="flex-1">
				<Text
					role="heading"
					variant="label"
					numberOfLines={1}
					adjustsFontSizeToFit
					maxFontSizeMultiplier={MAX_FONT_SCALE}
					className="text-center"
				>
					{title}
				</Text>
				<Text
					variant="caption"
					tone="muted"
					maxFontSizeMultiplier={MAX_FONT_SCALE}
					className="text-center"
				>
					{describeEntryCount(formatter, entryCount)}
				</Text>
			</View>
			{renderButton(ChevronRight, t`Next month`, 1)}
			{renderButton(ChevronsRight, t`Next year`, 12)}
		</View>
	);
}
