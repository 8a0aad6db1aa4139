import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { StateMessage } from '@/components/ui/state-message';
import { useActiveTopics } from '@/hooks/use-topics';

import { StarterTemplates } from './starter-templates';

export function EmptyFeed(): ReactNode {
	const hasTopics = useActiveTopics().length > 0;
	const description = hasTopics
		? 'Tap a topic above to log your first entry.'
		: 'Pick something you measure, like a brew, a run or a reading.';
	return (
		<View>
			<StateMessage title="No entries yet" description={description}>
				<Button
					variant={hasTopics ? 'secondary' : 'primary'}
					label="New topic"
					className="px-5"
					onPress={() => router.push('/topic/new')}
				/>
				<Button
					variant="secondary"
					label="Try example"
					className="px-5"
					onPress={() => router.push('/example')}
				/>
				<Button
					variant="ghost"
					label="Import a spreadsheet"
					onPress={() => router.push('/import')}
				/>
			</StateMessage>
			<StarterTemplates />
		</View>
	);
}
