import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';

interface ProgressScreenProps {
	readonly title: string;
	readonly subtitle: string;
	readonly fraction: number;
}

export function ProgressScreen({ title, subtitle, fraction }: ProgressScreenProps): ReactNode {
	// Leaving would not stop the write, but would lose its report and its undo.
	usePreventRemove(true, () => undefined);
	return (
		<Screen>
			<View className="flex-1 items-center justify-center gap-4 px-8 pb-16">
				<ActivityIndicator aria-hidden colorClassName="accent-muted" />
				<Text role="heading" variant="title" className="text-center">
					{title}
				</Text>
				<ProgressBar label={subtitle} fraction={fraction} />
			</View>
		</Screen>
	);
}
