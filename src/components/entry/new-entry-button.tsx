import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { ActionButton } from '@/components/ui/action-button';
import { useActiveTopics } from '@/hooks/use-topics';

interface NewEntryButtonProps {
	readonly scrollOffset: SharedValue<number>;
}

/** The action button of the Feed and the Library. It appears once there is a topic to log. */
export function NewEntryButton({ scrollOffset }: NewEntryButtonProps): ReactNode {
	const { t } = useLingui();
	if (useActiveTopics().length === 0) return null;
	return (
		<ActionButton
			accessibilityLabel={t`New entry`}
			scrollOffset={scrollOffset}
			onPress={() => router.push('/entry/new')}
		/>
	);
}
