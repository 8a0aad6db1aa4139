import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { StateMessage } from '@/components/ui/state-message';
import { useActiveTopics } from '@/hooks/use-topics';

import { StarterTemplates } from './starter-templates';

export function EmptyFeed(): ReactNode {
	const { t } = useLingui();
	const hasTopics = useActiveTopics().length > 0;
	const description = hasTopics
		? t`Tap a topic above to log your first entry.`
		: t`Pick something you measure, like a brew, a run or a reading.`;
	return (
		<View>
			<StateMessage title={t`No entries yet`} description={description}>
				<Button
					variant={hasTopics ? 'secondary' : 'primary'}
					label={t`New topic`}
					className="px-5"
					onPress={() => router.push('/topic/new')}
				/>
				<Button
					variant="secondary"
					label={t`Try example`}
					className="px-5"
					onPress={() => router.push('/example')}
				/>
				<Button
					variant="ghost"
					label={t`Import a spreadsheet`}
					onPress={() => router.push('/import')}
				/>
			</StateMessage>
			<StarterTemplates />
		</View>
	);
}
