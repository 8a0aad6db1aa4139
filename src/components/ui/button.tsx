import { Button as HeroButton } from 'heroui-native/button';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { cn } from 'tailwind-variants';

import { useHasLargeText } from '@/hooks/use-has-large-text';

import { Icon } from './icon';
import { Text } from './text';

const VARIANTS = {
	primary: { heroVariant: 'primary', tone: 'inverse' },
	secondary: { heroVariant: 'tertiary', tone: 'foreground' },
	ghost: { heroVariant: 'ghost', tone: 'foreground' },
	danger: { heroVariant: 'danger', tone: 'inverse' },
	dangerGhost: { heroVariant: 'ghost', tone: 'danger' },
} as const;

export interface ButtonProps {
	readonly label: string;
	readonly onPress: () => void;
	readonly variant?: keyof typeof VARIANTS;
	readonly icon?: LucideIcon;
	readonly isCompact?: boolean;
	readonly isDisabled?: boolean;
	/** Shows a spinner and ignores presses. */
	readonly isPending?: boolean;
	readonly accessibilityLabel?: string;
	readonly maxFontSizeMultiplier?: number;
	readonly className?: string;
}

export function Button({
	label,
	onPress,
	variant = 'primary',
	icon,
	isCompact = false,
	isDisabled = false,
	isPending = false,
	accessibilityLabel,
	maxFontSizeMultiplier,
	className,
}: ButtonProps): ReactNode {
	const { heroVariant, tone } = VARIANTS[variant];
	const hasLargeText = useHasLargeText();
	return (
		<HeroButton
			variant={heroVariant}
			isDisabled={isDisabled || isPending}
			accessibilityLabel={accessibilityLabel ?? label}
			onPress={() => onPress()}
			className={cn(
				'h-auto rounded-4xl py-2',
				isCompact ? 'min-h-11' : 'min-h-13',
				isCompact || hasLargeText ? 'px-4' : 'px-6',
				className,
			)}
		>
			{isPending && <ActivityIndicator aria-hidden colorClassName="accent-muted" />}
			{icon && !isPending && <Icon icon={icon} size={18} tone={tone} />}
			<Text
				variant={isCompact ? 'smallLabel' : 'label'}
				tone={tone}
				maxFontSizeMultiplier={maxFontSizeMultiplier}
				className="shrink text-center"
			>
				{label}
			</Text>
		</HeroButton>
	);
}
