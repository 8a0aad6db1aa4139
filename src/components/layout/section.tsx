import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

interface SectionTitleProps {
	readonly title: string;
}

export function SectionTitle({ title }: SectionTitleProps): ReactNode {
	return (
		<Text role="heading" variant="sectionTitle" tone="muted" className="px-1">
			{title}
		</Text>
	);
}

interface SectionProps extends SectionTitleProps {
	readonly footnote?: string;
	readonly children: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps): ReactNode {
	return (
		<View className="gap-2 pt-1">
			<SectionTitle title={title} />
			{children}
			{footnote !== undefined && (
				<Text variant="caption" tone="muted" className="px-1">
					{footnote}
				</Text>
			)}
		</View>
	);
}
