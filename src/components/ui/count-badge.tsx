import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Text } from './text';

const MAX_SHOWN_COUNT = 99;

interface CountBadgeProps {
	readonly count: number;
	readonly className?: string;
}

/** Renders nothing for a count of zero. */
export function CountBadge({ count, className }: CountBadgeProps): ReactNode {
	if (count === 0) return null;
	return (
		<View
			className={cn(
				'min-h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1',
				className,
			)}
		>
			<Text
				variant="smallLabel"
				tone="inverse"
				maxFontSizeMultiplier={1.2}
				className="text-xs"
			>
				{count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
			</Text>
		</View>
	);
}
