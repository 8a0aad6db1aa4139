import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import type { FormattedValue } from '@/domain/format/value-format';

import { Text, type Tone } from './text';

interface FigureProps {
	readonly value: FormattedValue;
	readonly label?: string;
	readonly isLarge?: boolean;
	readonly isSmall?: boolean;
	readonly tone?: Tone;
	readonly className?: string;
}

/** A headline value in the serif font, with a small unit and a caption. */
export function Figure({
	value,
	label,
	isLarge = false,
	isSmall = false,
	tone = 'foreground',
	className,
}: FigureProps): ReactNode {
	const secondaryTone = tone === 'white' ? tone : 'muted';
	return (
		<View className={className}>
			<Text
				variant="figure"
				tone={tone}
				className={cn(isLarge && 'text-4xl leading-12', isSmall && 'text-[22px] leading-8')}
			>
				{value.text}
				{value.unit !== undefined && (
					<Text tone={secondaryTone} variant="unit">{` ${value.unit}`}</Text>
				)}
			</Text>
			{label !== undefined && (
				<Text variant="caption" tone={secondaryTone} numberOfLines={2}>
					{label}
				</Text>
			)}
		</View>
	);
}
