import { router } from 'expo-router';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { StateMessage } from '@/components/ui/state-message';
import { useJournal } from '@/hooks/use-journal';

export function EmptyFeed(): ReactNode {
	const hasTopics = useJournal((state) => state.topics.size > 0);
	const description = hasTopics
		? 'Tap a topic above to write your first entry.'
		: 'Pick something you measure, like a brew, a run or a reading.';
	return (
		<StateMessage icon={Ruler} title="No entries yet" description={description}>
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
	);
}
