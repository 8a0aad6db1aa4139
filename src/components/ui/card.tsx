import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { cn } from 'tailwind-variants';

export function Card({ className, ...viewProps }: Readonly<ViewProps>): ReactNode {
	return (
		<View
			className={cn('overflow-hidden rounded-3xl bg-surface shadow-surface', className)}
			{...viewProps}
		/>
	);
}
