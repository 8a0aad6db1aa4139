import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';

/** A longer title does not fit one line of the large size. */
const MAX_LARGE_TITLE_LENGTHS = { regular: 11, narrow: 10, narrowWithTrailing: 7 };

interface PageTitleProps {
	readonly title: string;
	readonly subtitle?: string;
	readonly trailing?: ReactNode;
}

/** Its parent has the screen's 16-point padding. */
export function PageTitle({ title, subtitle, trailing }: PageTitleProps): ReactNode {
	const isNarrowWindow = useIsNarrowWindow();
	const narrowLayout = trailing ? 'narrowWithTrailing' : 'narrow';
	const isLarge =
		title.length <= MAX_LARGE_TITLE_LENGTHS[isNarrowWindow ? narrowLayout : 'regular'];
	return (
		<View className="flex-row items-center gap-2 pl-1">
			<View className="flex-1">
				<Text
					role="heading"
					variant={isLarge ? 'pageTitle' : 'title'}
					numberOfLines={isLarge ? 1 : undefined}
					adjustsFontSizeToFit={isLarge}
				>
					{title}
				</Text>
				{subtitle !== undefined && (
					<Text variant="small" tone="muted">
						{subtitle}
					</Text>
				)}
			</View>
			{trailing}
		</View>
	);
}
