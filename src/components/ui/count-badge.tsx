import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Text } from './text';

const MAX_SHOWN_COUNT = 99;

interface BadgeProps {
	readonly text: string;
	readonly className?: string;
}

function Badge({ text, className }: BadgeProps): ReactNode {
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
				{text}
			</Text>
		</View>
	);
}

interface CountBadgeProps {
	readonly count: number;
	readonly className?: string;
}

/** Renders nothing for a count of zero. */
export function CountBadge({ count, className }: CountBadgeProps): ReactNode {
	if (count === 0) return null;
	const text = count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count);
	return <Badge text={text} className={className} />;
}

export function FailureBadge(): ReactNode {
	return <Badge text="!" className="bg-danger" />;
}
