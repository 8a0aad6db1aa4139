import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

interface ProgressBarProps {
	readonly label: string;
	/** From 0 to 1. */
	readonly fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
	const percent = Math.round(fraction * 100);
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			className="gap-2 self-stretch"
		>
			<View className="h-2 overflow-hidden rounded-full bg-default">
				<View className="h-full rounded-full bg-accent" style={{ width: `${percent}%` }} />
			</View>
			<Text variant="small" tone="muted" className="text-center">
				{label}
			</Text>
		</View>
	);
}
