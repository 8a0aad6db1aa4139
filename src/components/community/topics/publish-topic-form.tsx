import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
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
import { getVisibleFields } from '@/domain/columns';
import { usePublishTopicMutation } from '@/hooks/community/use-community-calls';
import { useCommunityTopics, useUnlinkedTopics } from '@/hooks/community/use-joined-topics';
import { getNameKey } from '@tare/protocol/community/name-key';

import { describeFields } from './describe-fields';

interface PublishTopicFormProps {
	readonly communityId: string;
	readonly onDone: () => void;
}

export function PublishTopicForm({ communityId, onDone }: PublishTopicFormProps): ReactNode {
	const { t } = useLingui();
	const topics = useUnlinkedTopics(communityId).filter(
		(topic) => getVisibleFields(topic).length > 0,
	);
	const mutation = usePublishTopicMutation(communityId);
	const [topicId, setTopicId] = useState<string>();
	const selectedTopic = topics.find(({ id }) => id === topicId);
	const topicName = selectedTopic?.name ?? '';
	const takenNameKeys = useCommunityTopics(communityId).map(({ snapshot }) =>
		getNameKey(snapshot.name),
	);
	// The added topic can arrive before the service's response does.
	const isNameTaken =
		selectedTopic !== undefined &&
		!mutation.isPending &&
		takenNameKeys.includes(getNameKey(topicName));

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
				<Text>{t`You have no topic to add yet. Make one with at least one field first.`}</Text>
				<Button label={t`New topic`} onPress={openTopicEditor} />
			</>
		);
	}
	return (
		<>
			<View role="radiogroup" aria-label={t`Your topics`}>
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
			<Notice
				icon={Lock}
			>{t`The community’s copy of the topic can’t be changed later.`}</Notice>
			<SheetFooter>
				{isNameTaken ? (
					<Notice
						icon={CircleAlert}
						isError
					>{t`This community already has “${topicName}”. Join that topic, or rename yours first.`}</Notice>
				) : (
					<CallErrorNotice error={mutation.error} />
				)}
				<Button
					label={t`Add to community`}
					isDisabled={!selectedTopic || isNameTaken}
					isPending={mutation.isPending}
					onPress={submitTopic}
				/>
			</SheetFooter>
		</>
	);
}
