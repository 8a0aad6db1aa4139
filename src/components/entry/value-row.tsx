import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { FormattedValue } from '@/domain/format/value-format';

interface ValueRowProps {
	readonly label: string;
	readonly caption?: string;
	readonly value?: FormattedValue;
	readonly isMuted?: boolean;
}

/** A read-only value beside its label. A value that does not fit there moves below the label. */
export function ValueRow({ label, caption, value, isMuted = false }: ValueRowProps): ReactNode {
	return (
		<View
			accessible
			className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-1 py-3.5"
		>
			<View className="max-w-full">
				<Text tone={isMuted ? 'muted' : 'foreground'}>{label}</Text>
				{caption !== undefined && (
					<Text variant="caption" tone="muted">
						{caption}
					</Text>
				)}
			</View>
			<Text variant="label" tone={value ? 'foreground' : 'muted'} className="max-w-full">
				{value?.text ?? '–'}
				{value?.unit !== undefined && <Text tone="muted">{` ${value.unit}`}</Text>}
			</Text>
		</View>
	);
}
