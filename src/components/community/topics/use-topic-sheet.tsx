import { type ReactNode, useState } from 'react';

import { Sheet } from '@/components/ui/sheet';
import { useJournal } from '@/hooks/use-journal';

import { describeFields } from './describe-fields';
import { TopicMembership } from './topic-membership';

interface TopicSheetControl {
	readonly topicSheet: ReactNode;
	readonly openTopic: (topicId: string) => void;
}

/** The sheet on which the user joins or leaves a community topic. */
export function useTopicSheet(): TopicSheetControl {
	const [{ topicId, isOpen }, setSelection] = useState({ topicId: '', isOpen: false });
	const topic = useJournal((state) => state.communityTopics.get(topicId));
	const closeSheet = (): void => setSelection({ topicId, isOpen: false });

	return {
		openTopic: (id) => setSelection({ topicId: id, isOpen: true }),
		topicSheet: topic && (
			<Sheet
				title={topic.snapshot.name}
				description={describeFields(topic.snapshot)}
				isOpen={isOpen}
				onClose={closeSheet}
			>
				<TopicMembership key={topic.id} topic={topic} onDone={closeSheet} />
			</Sheet>
		),
	};
}
