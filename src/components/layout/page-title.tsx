import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

/** A longer title does not fit one line of the large size on the narrowest phone. */
const MAX_LARGE_TITLE_LENGTH = 11;

interface PageTitleProps {
	readonly title: string;
	readonly subtitle?: string;
	readonly trailing?: ReactNode;
}

/** Its parent has the screen's 16-point padding. */
export function PageTitle({ title, subtitle, trailing }: PageTitleProps): ReactNode {
	return (
		<View className="flex-row items-center gap-2 pl-1">
			<View className="flex-1">
				<Text
					role="heading"
					variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'pageTitle'}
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
