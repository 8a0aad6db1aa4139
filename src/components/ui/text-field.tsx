import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { useAnnouncement } from '@/hooks/use-announcement';

import { Icon } from './icon';
import { SheetIdContext } from './sheet-context';
import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';

interface TextFieldProps extends TextInputProps {
	readonly label: string;
	/** Keeps `label` for screen readers only, as in a search box. */
	readonly isLabelHidden?: boolean;
	/** The field lies on a card rather than on the screen's background. */
	readonly isOnCard?: boolean;
	readonly hint?: string;
	/** Replaces `hint`. */
	readonly errorMessage?: string;
	readonly icon?: LucideIcon;
	readonly trailing?: ReactNode;
}

/** A labelled input with its hint or error. `className` applies to the whole group. */
export function TextField({
	label,
	isLabelHidden = false,
	isOnCard = false,
	hint,
	errorMessage,
	icon,
	trailing,
	className,
	...inputProps
}: TextFieldProps): ReactNode {
	const isInSheet = use(SheetIdContext) !== undefined;
	const hasError = errorMessage !== undefined;
	useAnnouncement(errorMessage);
	return (
		<View className={cn('gap-2', className)}>
			{!isLabelHidden && (
				<Text aria-hidden variant="sectionTitle" tone="muted" className="px-1">
					{label}
				</Text>
			)}
			<View
				className={cn(
					'flex-row items-center gap-2 rounded-2xl border pl-4',
					isInSheet || isOnCard ? 'bg-default' : 'bg-surface shadow-surface',
					hasError ? 'border-danger' : 'border-transparent',
					!trailing && 'pr-4',
				)}
			>
				{icon && <Icon icon={icon} size={18} tone="muted" />}
				<TextInput
					aria-label={label}
					className="min-h-12 flex-1 px-0 py-3 font-normal"
					{...inputProps}
				/>
				{trailing}
			</View>
			{hasError && (
				<Text role="alert" variant="caption" tone="danger" className="px-1">
					{errorMessage}
				</Text>
			)}
			{!hasError && hint !== undefined && (
				<Text variant="caption" tone="muted" className="px-1">
					{hint}
				</Text>
			)}
		</View>
	);
}
