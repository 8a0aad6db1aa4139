import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { cn } from 'tailwind-variants';

import { Icon } from './icon';
import { Touchable } from './touchable';

const VARIANTS = {
	plain: { className: '', tone: 'muted' },
	filled: { className: 'bg-default', tone: 'foreground' },
	primary: { className: 'bg-accent', tone: 'inverse' },
	overPhoto: { className: 'bg-black/60', tone: 'white' },
} as const;

interface IconButtonProps {
	readonly icon: LucideIcon;
	readonly accessibilityLabel: string;
	readonly onPress: () => void;
	readonly variant?: keyof typeof VARIANTS;
	/** Matches the height of a `Button`. */
	readonly isLarge?: boolean;
	readonly isDisabled?: boolean;
}

export function IconButton({
	icon,
	accessibilityLabel,
	onPress,
	variant = 'plain',
	isLarge = false,
	isDisabled = false,
}: IconButtonProps): ReactNode {
	const { className, tone } = VARIANTS[variant];
	return (
		<Touchable
			aria-label={accessibilityLabel}
			disabled={isDisabled}
			onPress={() => onPress()}
			className={cn(
				'items-center justify-center rounded-full',
				isLarge ? 'size-13' : 'size-11',
				className,
				isDisabled && 'opacity-40',
			)}
		>
			<Icon icon={icon} size={22} tone={tone} />
		</Touchable>
	);
}
