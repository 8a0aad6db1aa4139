import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Text } from '@/components/ui/text';
import type { Column } from '@/domain/columns';
import { useFormatter } from '@/hooks/use-formatter';

import { describeSubject } from './helper-text';

interface OutputPlaceholderProps {
	readonly text: string;
}

/** Replaces the figure of a helper that has no result, at the same height. */
export function OutputPlaceholder({ text }: OutputPlaceholderProps): ReactNode {
	return (
		<View className="min-h-9 justify-center">
			<Text tone="muted">{text}</Text>
		</View>
	);
}

interface OutputHeaderProps {
	readonly column: Column;
	readonly entryName: string | undefined;
	readonly caption: string;
	/** Puts the result below the caption rather than beside it. */
	readonly isStacked?: boolean;
	/** The result. */
	readonly children?: ReactNode;
}

export function OutputHeader({
	column,
	entryName,
	caption,
	isStacked = false,
	children,
}: OutputHeaderProps): ReactNode {
	const formatter = useFormatter();
	return (
		<View
			className={cn(
				'justify-between gap-x-3 gap-y-1',
				isStacked ? 'grow' : 'flex-row flex-wrap items-center',
			)}
		>
			<View className="max-w-full">
				<Text variant="label">{describeSubject(formatter, column, entryName)}</Text>
				<Text variant="caption" tone="muted">
					{caption}
				</Text>
			</View>
			{children}
		</View>
	);
}
