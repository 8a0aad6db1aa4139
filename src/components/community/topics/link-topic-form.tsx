import { useLingui } from '@lingui/react/macro';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { SectionTitle } from '@/components/layout/section';
import { TopicIcon } from '@/components/topic/topic-icon';
import { Button } from '@/components/ui/button';
import { SeparatedList } from '@/components/ui/list-group';
import { ChoiceRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SheetFooter } from '@/components/ui/sheet-footer';
import type { CommunityTopic } from '@/domain/community/community-topic';
import { findLinkCandidates } from '@/domain/community/link-candidates';
import { useUnlinkedTopics } from '@/hooks/community/use-joined-topics';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useFormatter } from '@/hooks/use-formatter';
import { joinCommunityTopic } from '@/services/community/community-topic-service';

import { describeFieldPairs } from './describe-fields';

interface LinkTopicFormProps {
	readonly topic: CommunityTopic;
	readonly submitLabel: string;
	readonly onDone: () => void;
}

/** Lets the user choose the topic of their own that holds their entries for a community topic. */
export function LinkTopicForm({ topic, submitLabel, onDone }: LinkTopicFormProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const services = useServices();
	const candidates = findLinkCandidates(useUnlinkedTopics(topic.communityId), topic.snapshot);
	const [localTopicId, setLocalTopicId] = useState(
		candidates.find(({ hasSameName }) => hasSameName)?.localTopic.id,
	);

	const joinAction = useAsyncAction(
		async () => {
			await joinCommunityTopic(services, topic.id, localTopicId);
			services.adapters.haptics.playEffect('success');
			onDone();
		},
		t`Couldn’t join the topic`,
	);

	return (
		<>
			<View role="radiogroup" aria-label={t`Keep your entries in`}>
				<SectionTitle title={t`Keep your entries in`} />
				<SeparatedList>
					{candidates.map(({ localTopic, fieldPairs }) => (
						<ChoiceRow
							key={localTopic.id}
							role="radio"
							leading={<TopicIcon topic={localTopic} />}
							title={localTopic.name}
							description={describeFieldPairs(formatter, fieldPairs, topic.snapshot)}
							isSelected={localTopic.id === localTopicId}
							onPress={() => setLocalTopicId(localTopic.id)}
						/>
					))}
					<ChoiceRow
						role="radio"
						icon={Plus}
						title={t`A new topic`}
						description={t`Made with these fields`}
						isSelected={localTopicId === undefined}
						onPress={() => setLocalTopicId(undefined)}
					/>
				</SeparatedList>
			</View>
			<Notice
				icon={Lock}
			>{t`Joining lets you open its posts, reply and compare, and adds them to your Feed. Your own entries stay on this phone until you post one.`}</Notice>
			<SheetFooter>
				<Button
					label={submitLabel}
					isPending={joinAction.isPending}
					onPress={joinAction.run}
				/>
			</SheetFooter>
		</>
	);
}
