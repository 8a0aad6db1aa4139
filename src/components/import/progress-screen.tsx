import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/screen';
import { ProgressMessage } from '@/components/ui/progress-message';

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
			<ProgressMessage title={title} label={subtitle} fraction={fraction} />
		</Screen>
	);
}
