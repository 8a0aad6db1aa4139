import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { cn } from 'tailwind-variants';

import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';

import { Icon } from './icon';
import { Text } from './text';

/** In a shorter window, the full-size icon would push the buttons out of view. */
const MIN_FULL_SIZE_WINDOW_HEIGHT = 700;

interface StateMessageProps {
	/** Omit it where the keyboard leaves little space. */
	readonly icon?: LucideIcon;
	readonly title: string;
	readonly description: string;
	/** Buttons that offer the next step. */
	readonly children?: ReactNode;
}

/** An empty, error, offline or permission-denied state, centred in the available space. */
export function StateMessage({ icon, title, description, children }: StateMessageProps): ReactNode {
	const hasLargeText = useHasLargeText();
	const isNarrowWindow = useIsNarrowWindow();
	const isCompact = useWindowDimensions().height < MIN_FULL_SIZE_WINDOW_HEIGHT || hasLargeText;
	return (
		<View className={cn('grow items-center justify-center', isCompact ? 'py-4' : 'px-4 py-8')}>
			{icon && (
				<View
					className={cn(
						'items-center justify-center rounded-full bg-default',
						isCompact ? 'size-16' : 'size-28',
					)}
				>
					<Icon icon={icon} size={isCompact ? 28 : 48} tone="muted" />
				</View>
			)}
			<Text role="heading" variant="heading" className="mt-4 text-center">
				{title}
			</Text>
			<Text tone="muted" className="mt-1 max-w-80 text-center">
				{description}
			</Text>
			{children !== undefined && (
				<View
					className={cn(
						'mt-6 gap-2',
						isNarrowWindow ? 'self-stretch' : 'flex-row flex-wrap justify-center',
					)}
				>
					{children}
				</View>
			)}
		</View>
	);
}

interface LoadingMessageProps {
	readonly label: string;
}

export function LoadingMessage({ label }: LoadingMessageProps): ReactNode {
	return (
		<View
			collapsable={false}
			aria-live="polite"
			className="grow items-center justify-center gap-3 px-4 py-8"
		>
			<ActivityIndicator aria-hidden colorClassName="accent-muted" />
			<Text variant="small" tone="muted" className="text-center">
				{label}
			</Text>
		</View>
	);
}
