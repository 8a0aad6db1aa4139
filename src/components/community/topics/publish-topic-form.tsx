import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { CallErrorNotice } from '@/components/community/call-error-notice';
import { TopicIcon } from '@/components/topic/topic-icon';
import { Button } from '@/components/ui/button';
import { SeparatedList } from '@/components/ui/list-group';
import { ChoiceRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { Text } from '@/components/ui/text';
import { usePublishTopicMutation } from '@/hooks/community/use-community-calls';
import { useUnlinkedTopics } from '@/hooks/community/use-joined-topics';

import { describeFields } from './describe-fields';

interface PublishTopicFormProps {
	readonly communityId: string;
	readonly onDone: () => void;
}

export function PublishTopicForm({ communityId, onDone }: PublishTopicFormProps): ReactNode {
	const topics = useUnlinkedTopics(communityId);
	const mutation = usePublishTopicMutation(communityId);
	const [topicId, setTopicId] = useState<string>();
	const selectedTopic = topics.find(({ id }) => id === topicId);

	function openTopicEditor(): void {
		onDone();
		router.push('/topic/new');
	}

	function submitTopic(): void {
		if (selectedTopic) mutation.mutate(selectedTopic, { onSuccess: onDone });
	}

	if (topics.length === 0 && mutation.isIdle) {
		return (
			<>
				<Text>You have no topic to add yet. Make one in your journal first.</Text>
				<Button label="New topic" onPress={openTopicEditor} />
			</>
		);
	}
	return (
		<>
			<View role="radiogroup" aria-label="Your topics">
				<SeparatedList>
					{topics.map((topic) => (
						<ChoiceRow
							key={topic.id}
							role="radio"
							leading={<TopicIcon topic={topic} />}
							title={topic.name}
							description={describeFields(topic)}
							isSelected={topic.id === topicId}
							onPress={() => setTopicId(topic.id)}
						/>
					))}
				</SeparatedList>
			</View>
			<Notice icon={Lock}>The community’s copy of the topic can’t be changed later.</Notice>
			<SheetFooter>
				<CallErrorNotice error={mutation.error} />
				<Button
					label="Add to community"
					isDisabled={!selectedTopic}
					isPending={mutation.isPending}
					onPress={submitTopic}
				/>
			</SheetFooter>
		</>
	);
}
