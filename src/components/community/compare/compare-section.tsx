import { useLingui } from '@lingui/react/macro';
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

const DEFAULT_WINDOW_DAYS = 30;

interface CompareSectionProps {
	readonly communityId: string;
	readonly onShowTopics: () => void;
}

export function CompareSection({ communityId, onShowTopics }: CompareSectionProps): ReactNode {
	const { t } = useLingui();
	const joinedTopics = useJoinedTopics(communityId);
	const [topicId, setTopicId] = useState<string>();
	const [windowDays, setWindowDays] = useState<number | undefined>(DEFAULT_WINDOW_DAYS);
	const [isChoosingWindow, setIsChoosingWindow] = useState(false);
	const selectedTopic =
		joinedTopics.find(({ communityTopic }) => communityTopic.id === topicId) ?? joinedTopics[0];
	const defaultWindow = { value: DEFAULT_WINDOW_DAYS, title: t`30 days` };
	const windowOptions: readonly Option<number | undefined>[] = [
		{ value: 7, title: t`7 days` },
		defaultWindow,
		{ value: 90, title: t`90 days` },
		{ value: 365, title: t`1 year` },
		{ value: undefined, title: t`All time` },
	];
	const { title: periodName } =
		windowOptions.find(({ value }) => value === windowDays) ?? defaultWindow;

	if (!selectedTopic) {
		return (
			<ScrollBody>
				<ConnectionNotice communityId={communityId} />
				<StateMessage
					icon={Scale}
					title={t`Nothing to compare yet`}
					description={t`Join a topic to see your values beside the community’s.`}
				>
					<Button label={t`Join a topic`} onPress={onShowTopics} />
				</StateMessage>
			</ScrollBody>
		);
	}

	return (
		<ScrollBody>
			<View className="-mb-2">
				<PillRow>
					<Pill
						label={periodName}
						accessibilityLabel={t`Period: ${periodName}`}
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
				title={t`Period`}
				isOpen={isChoosingWindow}
				onClose={() => setIsChoosingWindow(false)}
				options={windowOptions}
				selectedValue={windowDays}
				onSelect={setWindowDays}
			/>
		</ScrollBody>
	);
}
