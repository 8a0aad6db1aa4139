import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { cn } from 'tailwind-variants';

/** A pressable area with press feedback, light enough for every row of a long list. */
export function Touchable({ className, ...pressableProps }: Readonly<PressableProps>): ReactNode {
	return (
		<Pressable
			role="button"
			className={cn('active:opacity-60', className)}
			{...pressableProps}
		/>
	);
}
