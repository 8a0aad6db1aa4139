import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { Column } from '@/domain/columns';

import { describeColumn } from './helper-text';

interface OutputPlaceholderProps {
	readonly text: string;
}

/** Replaces the figure of a helper that has no result, at the same height. */
export function OutputPlaceholder({ text }: OutputPlaceholderProps): ReactNode {
	return (
		<View className="min-h-9 justify-center">
			<Text variant="heading" tone="muted" className="font-normal">
				{text}
			</Text>
		</View>
	);
}

interface OutputCaptionProps {
	readonly column: Column;
	readonly text: string;
}

export function OutputCaption({ column, text }: OutputCaptionProps): ReactNode {
	return (
		<View className="max-w-full">
			<Text variant="smallLabel">{describeColumn(column)}</Text>
			<Text variant="caption" tone="muted">
				{text}
			</Text>
		</View>
	);
}
