import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionTitle } from '@/components/layout/section';

interface PillGroupProps {
	readonly title: string;
	readonly children: ReactNode;
}

/** Titled pills that wrap onto several lines. For a single choice, use `PillPicker`. */
export function PillGroup({ title, children }: PillGroupProps): ReactNode {
	return (
		<View className="gap-1">
			<SectionTitle title={title} />
			<View role="group" aria-label={title} className="flex-row flex-wrap gap-x-2">
				{children}
			</View>
		</View>
	);
}
