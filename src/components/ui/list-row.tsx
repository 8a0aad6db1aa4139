import { Switch } from 'heroui-native/switch';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { useHasLargeText } from '@/hooks/use-has-large-text';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 py-3';

interface RowContentProps {
	readonly title: string;
	readonly description?: string;
	readonly icon?: LucideIcon;
	/** An avatar or a topic's icon, in place of `icon`. */
	readonly leading?: ReactNode;
	readonly isDestructive?: boolean;
}

function RowContent({
	title,
	description,
	icon,
	leading,
	isDestructive,
	children,
}: PropsWithChildren<RowContentProps>): ReactNode {
	return (
		<>
			{icon ? <Icon icon={icon} tone={isDestructive ? 'danger' : 'muted'} /> : leading}
			<View className="flex-1">
				<Text variant="label" tone={isDestructive ? 'danger' : 'foreground'}>
					{title}
				</Text>
				{description !== undefined && (
					<Text variant="small" tone="muted">
						{description}
					</Text>
				)}
				{children}
			</View>
		</>
	);
}

interface ListRowProps extends RowContentProps {
	/** The row's current setting, shown at its end. */
	readonly valueText?: string;
	/** A control or badge at the end. It is outside the row's own pressable area. */
	readonly trailing?: ReactNode;
	readonly onPress?: () => void;
	readonly onLongPress?: () => void;
	/** Defaults to true for a pressable row without `trailing`. */
	readonly hasChevron?: boolean;
}

export function ListRow({
	valueText,
	trailing,
	onPress,
	onLongPress,
	hasChevron = !trailing,
	...contentProps
}: ListRowProps): ReactNode {
	const hasLargeText = useHasLargeText();
	const content = hasLargeText ? (
		<RowContent {...contentProps}>
			{valueText !== undefined && <Text tone="muted">{valueText}</Text>}
		</RowContent>
	) : (
		<>
			<RowContent {...contentProps} />
			{valueText !== undefined && (
				<View className="max-w-[45%]">
					<Text tone="muted" numberOfLines={1}>
						{valueText}
					</Text>
				</View>
			)}
		</>
	);
	// Under large text, a `trailing` control that is wider than a switch moves to its own line.
	const contentClassName = cn(ROW_CLASS_NAME, 'flex-1', hasLargeText && 'min-w-[65%]');
	return (
		<View
			className={cn(
				'flex-row items-center justify-end gap-x-3',
				hasLargeText && 'flex-wrap py-1',
			)}
		>
			{onPress ? (
				<Touchable
					onPress={() => onPress()}
					onLongPress={onLongPress}
					className={contentClassName}
				>
					{content}
					{hasChevron && <Icon icon={ChevronRight} size={18} tone="muted" />}
				</Touchable>
			) : (
				<View className={contentClassName}>{content}</View>
			)}
			{trailing}
		</View>
	);
}

interface SwitchRowProps extends RowContentProps {
	readonly isOn: boolean;
	readonly onChange: (isOn: boolean) => void;
	/** Makes the row beside the switch pressable. */
	readonly onPress?: () => void;
	readonly isDisabled?: boolean;
}

export function SwitchRow({
	isOn,
	onChange,
	isDisabled,
	...contentProps
}: SwitchRowProps): ReactNode {
	const control = (
		<Switch
			aria-label={contentProps.title}
			isSelected={isOn}
			onSelectedChange={onChange}
			isDisabled={isDisabled}
			hitSlop={12}
		/>
	);
	return <ListRow {...contentProps} trailing={control} />;
}

interface ChoiceMarkProps {
	readonly role: 'radio' | 'checkbox';
	readonly isSelected: boolean;
}

export function ChoiceMark({ role, isSelected }: ChoiceMarkProps): ReactNode {
	return (
		<View
			className={cn(
				'size-6 items-center justify-center border',
				role === 'radio' ? 'rounded-full' : 'rounded-lg',
				isSelected ? 'border-accent bg-accent' : 'border-muted',
			)}
		>
			{isSelected && <Icon icon={Check} size={14} tone="inverse" />}
		</View>
	);
}

interface ChoiceRowProps extends RowContentProps, ChoiceMarkProps {
	readonly onPress: () => void;
	readonly isDisabled?: boolean;
}

export function ChoiceRow({
	role,
	isSelected,
	onPress,
	isDisabled = false,
	...contentProps
}: ChoiceRowProps): ReactNode {
	return (
		<Touchable
			role={role}
			aria-checked={isSelected}
			disabled={isDisabled}
			onPress={() => onPress()}
			className={cn(ROW_CLASS_NAME, isDisabled && 'opacity-50')}
		>
			<RowContent {...contentProps} />
			<ChoiceMark role={role} isSelected={isSelected} />
		</Touchable>
	);
}
