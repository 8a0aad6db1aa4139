import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';

import { Icon } from './icon';
import { SlidingIndicator, useItemLayouts } from './sliding-indicator';
import { Text } from './text';
import { Touchable } from './touchable';

/** Keeps the labels at one size, where each would shrink to its own. */
const MAX_FONT_SCALES = { twoSegments: 1.6, manySegments: 1.3 };

export interface Segment<Value> {
	readonly value: Value;
	readonly label: string;
	readonly icon?: LucideIcon;
	/** Shows a dot, where the label leaves no space for a count. */
	readonly hasUnread?: boolean;
}

interface SegmentedControlProps<Value> {
	readonly accessibilityLabel: string;
	readonly segments: readonly Segment<Value>[];
	readonly selectedValue: Value;
	readonly onSelect: (value: Value) => void;
}

export function SegmentedControl<Value>({
	accessibilityLabel,
	segments,
	selectedValue,
	onSelect,
}: SegmentedControlProps<Value>): ReactNode {
	const { t } = useLingui();
	const isNarrowWindow = useIsNarrowWindow();
	const selectedIndex = segments.findIndex(({ value }) => value === selectedValue);
	const { selectedLayout, recordLayout } = useItemLayouts(selectedIndex);
	const hasManySegments = segments.length > 2;
	const maxFontScale = MAX_FONT_SCALES[hasManySegments ? 'manySegments' : 'twoSegments'];
	const isCompact = hasManySegments && isNarrowWindow;
	return (
		<View
			role="radiogroup"
			aria-label={accessibilityLabel}
			className="flex-row rounded-full bg-default"
		>
			{selectedLayout && (
				<SlidingIndicator layout={selectedLayout}>
					<View className="m-[3px] flex-1 rounded-full bg-segment shadow-surface" />
				</SlidingIndicator>
			)}
			{segments.map(({ value, label, icon, hasUnread }, index) => {
				const tone = index === selectedIndex ? 'foreground' : 'muted';
				return (
					<Touchable
						key={index}
						role="radio"
						aria-label={hasUnread ? t`${label}, unread` : label}
						aria-checked={index === selectedIndex}
						onPress={() => onSelect(value)}
						onLayout={(event) => recordLayout(index, event)}
						className={cn(
							'min-h-11 flex-row items-center justify-center gap-2 px-1',
							isCompact ? 'shrink grow' : 'flex-1',
						)}
					>
						{icon && !isCompact && <Icon icon={icon} size={16} tone={tone} />}
						<Text
							variant="smallLabel"
							tone={tone}
							numberOfLines={1}
							maxFontSizeMultiplier={maxFontScale}
							adjustsFontSizeToFit
							className="shrink"
						>
							{label}
						</Text>
						{hasUnread && (
							<View className="absolute top-1.5 right-3 size-2 rounded-full bg-accent" />
						)}
					</Touchable>
				);
			})}
		</View>
	);
}
