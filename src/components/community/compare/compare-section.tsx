import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Scale from 'lucide-react-native/icons/scale';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ConnectionNotice } from '@/components/community/connection-notice';
import { ScrollBody } from '@/components/layout/scroll-body';
import { Button } from '@/components/ui/button';
import { type Option, OptionSheet } from '@/components/ui/option-sheet';
import { Pill, PillRow } from '@/components/ui/pill';
import { StateMessage } from '@/components/ui/state-message';
import { useJoinedTopics } from '@/hooks/community/use-joined-topics';

import { TopicComparison } from './topic-comparison';

const DEFAULT_WINDOW = { value: 30, title: '30 days' };
const WINDOW_OPTIONS: readonly Option<number | undefined>[] = [
	{ value: 7, title: '7 days' },
	DEFAULT_WINDOW,
	{ value: 90, title: '90 days' },
	{ value: 365, title: '1 year' },
	{ value: undefined, title: 'All time' },
];

interface CompareSectionProps {
	readonly communityId: string;
	readonly onShowTopics: () => void;
}

export function CompareSection({ communityId, onShowTopics }: CompareSectionProps): ReactNode {
	const joinedTopics = useJoinedTopics(communityId);
	const [topicId, setTopicId] = useState<string>();
	const [windowDays, setWindowDays] = useState<number | undefined>(DEFAULT_WINDOW.value);
	const [isChoosingWindow, setIsChoosingWindow] = useState(false);
	const selectedTopic =
		joinedTopics.find(({ communityTopic }) => communityTopic.id === topicId) ?? joinedTopics[0];
	const selectedWindow =
		WINDOW_OPTIONS.find(({ value }) => value === windowDays) ?? DEFAULT_WINDOW;

	if (!selectedTopic) {
		return (
			<ScrollBody>
				<ConnectionNotice communityId={communityId} />
				<StateMessage
					icon={Scale}
					title="Nothing to compare yet"
					description="Join a topic to see your values beside the community’s."
				>
					<Button label="Join a topic" onPress={onShowTopics} />
				</StateMessage>
			</ScrollBody>
		);
	}
	return (
		<ScrollBody>
			<View className="-mb-2">
				<PillRow>
					<Pill
						label={selectedWindow.title}
						accessibilityLabel={`Period: ${selectedWindow.title}`}
						trailingIcon={ChevronDown}
						onPress={() => setIsChoosingWindow(true)}
					/>
					{joinedTopics.map(({ communityTopic: { id, snapshot } }) => (
						<Pill
							key={id}
							label={snapshot.name}
							isSelected={id === selectedTopic.communityTopic.id}
							onPress={() => setTopicId(id)}
						/>
					))}
				</PillRow>
			</View>
			<TopicComparison
				joinedTopic={selectedTopic}
				windowDays={windowDays}
				onShowAllTime={() => setWindowDays(undefined)}
			/>
			<OptionSheet
				title="Period"
				isOpen={isChoosingWindow}
				onClose={() => setIsChoosingWindow(false)}
				options={WINDOW_OPTIONS}
				selectedValue={windowDays}
				onSelect={setWindowDays}
			/>
		</ScrollBody>
	);
}
