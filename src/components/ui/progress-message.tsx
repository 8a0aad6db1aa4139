import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';

interface ProgressMessageProps {
	readonly title: string;
	readonly label: string;
	readonly fraction: number;
}

/** The progress of work that takes over the screen, centred in the available space. */
export function ProgressMessage({ title, label, fraction }: ProgressMessageProps): ReactNode {
	return (
		<View className="flex-1 items-center justify-center gap-4 px-8 pb-16">
			<ActivityIndicator aria-hidden colorClassName="accent-muted" />
			<Text role="heading" variant="title" className="text-center">
				{title}
			</Text>
			<ProgressBar label={label} fraction={fraction} />
		</View>
	);
}
