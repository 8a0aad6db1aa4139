import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { cn } from 'tailwind-variants';

import { useHasLargeText } from '@/hooks/use-has-large-text';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface PillProps {
	readonly label: string;
	readonly onPress: () => void;
	readonly isSelected?: boolean;
	/** Defaults to `radio` if `isSelected` is given, and otherwise to `button`. */
	readonly role?: 'button' | 'radio' | 'checkbox';
	readonly icon?: LucideIcon;
	readonly iconColor?: string;
	readonly trailingIcon?: LucideIcon;
	readonly isDisabled?: boolean;
	/** Truncates the label even under large text, where it otherwise takes a second line. */
	readonly isSingleLine?: boolean;
	readonly accessibilityLabel?: string;
}

/** A 36-point pill inside a 44-point target. */
export function Pill({
	label,
	onPress,
	isSelected,
	role = isSelected === undefined ? 'button' : 'radio',
	icon,
	iconColor,
	trailingIcon,
	isDisabled = false,
	isSingleLine = false,
	accessibilityLabel,
}: PillProps): ReactNode {
	const tone = isSelected ? 'inverse' : 'foreground';
	const hasLargeText = useHasLargeText();
	return (
		<Touchable
			role={role}
			aria-label={accessibilityLabel ?? label}
			aria-checked={role === 'button' ? undefined : isSelected}
			disabled={isDisabled}
			onPress={() => onPress()}
			className={cn(
				'shrink py-1',
				hasLargeText ? 'max-w-88' : 'max-w-72',
				isDisabled && 'opacity-50',
			)}
		>
			<View
				className={cn(
					'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-3xl py-1',
					icon ? 'pl-3' : 'pl-4',
					trailingIcon ? 'pr-3' : 'pr-4',
					isSelected ? 'bg-accent' : 'bg-default',
				)}
			>
				{icon && (
					<Icon
						icon={icon}
						size={16}
						tone={tone}
						color={isSelected ? undefined : iconColor}
					/>
				)}
				<Text
					variant="smallLabel"
					tone={tone}
					numberOfLines={hasLargeText && !isSingleLine ? 2 : 1}
					className="shrink"
				>
					{label}
				</Text>
				{trailingIcon && <Icon icon={trailingIcon} size={16} tone={tone} />}
			</View>
		</Touchable>
	);
}

interface PillRowProps {
	readonly children: ReactNode;
}

/** Scrolls pills sideways to the screen's edges. Its parent has the screen's 16-point padding. */
export function PillRow({ children }: PillRowProps): ReactNode {
	return (
		<View className="-mx-4">
			<ScrollView
				horizontal
				showsHorizontalScrollIndicator={false}
				keyboardShouldPersistTaps="handled"
				contentContainerClassName="items-center gap-2 px-4"
			>
				{children}
			</ScrollView>
		</View>
	);
}
