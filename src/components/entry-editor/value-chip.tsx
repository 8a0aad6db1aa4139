import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { useTopicPalette } from '@/components/topic/topic-palette';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { TopicColor } from '@tare/protocol/topic-appearance';

const VARIANTS = {
	note: { className: 'border-transparent', tone: 'foreground' },
	kept: { className: 'border-transparent bg-default', tone: 'foreground' },
	unused: { className: 'border-border', tone: 'muted' },
	invalid: { className: 'border-danger', tone: 'danger' },
} as const;

interface ValueChipProps {
	readonly variant: keyof typeof VARIANTS;
	readonly color: TopicColor;
	readonly icon?: LucideIcon;
	readonly trailingIcon?: LucideIcon;
	readonly label?: string;
	readonly valueText: string;
	readonly accessibilityLabel: string;
	readonly accessibilityHint: string;
	readonly onPress: () => void;
}

/** A value below the note. One that came from the note has the tint of its highlight. */
export function ValueChip({
	variant,
	color,
	icon,
	trailingIcon,
	label,
	valueText,
	accessibilityLabel,
	accessibilityHint,
	onPress,
}: ValueChipProps): ReactNode {
	const { tint } = useTopicPalette(color);
	const { className, tone } = VARIANTS[variant];
	const leadingIcon = variant === 'invalid' ? CircleAlert : icon;
	return (
		<Touchable
			aria-label={accessibilityLabel}
			accessibilityHint={accessibilityHint}
			onPress={() => onPress()}
			className="max-w-full py-1"
		>
			<View
				className={cn(
					'flex-row items-center gap-x-1.5 rounded-3xl border px-3 py-[7px]',
					className,
				)}
				style={variant === 'note' ? { backgroundColor: tint } : undefined}
			>
				{leadingIcon && <Icon icon={leadingIcon} size={14} tone={tone} />}
				<View className="shrink flex-row flex-wrap gap-x-1.5">
					{label !== undefined && (
						<Text variant="small" tone={tone} numberOfLines={1} className="max-w-full">
							{label}
						</Text>
					)}
					<Text
						variant="smallLabel"
						tone={tone}
						numberOfLines={1}
						className={cn(
							'max-w-full font-semibold',
							variant === 'unused' && 'line-through',
						)}
					>
						{valueText}
					</Text>
				</View>
				{trailingIcon && <Icon icon={trailingIcon} size={14} tone={tone} />}
			</View>
		</Touchable>
	);
}
