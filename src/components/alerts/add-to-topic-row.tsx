import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { TopicIcon } from '@/components/topic/topic-icon';
import { ListRow } from '@/components/ui/list-row';
import { OptionSheet } from '@/components/ui/option-sheet';
import type { Topic } from '@/domain/topic';

interface AddToTopicRowProps {
	readonly title: string;
	readonly description?: string;
	/** Replaces `description` if `topics` is empty. The row then opens the topic editor. */
	readonly noTopicsDescription: string;
	readonly topics: readonly Topic[];
	readonly onSelect: (topicId: string) => void;
}

/** Asks which topic a new alert or reminder is for. */
export function AddToTopicRow({
	title,
	description,
	noTopicsDescription,
	topics,
	onSelect,
}: AddToTopicRowProps): ReactNode {
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const hasTopics = topics.length > 0;
	return (
		<>
			<ListRow
				icon={Plus}
				title={title}
				description={hasTopics ? description : noTopicsDescription}
				hasChevron={false}
				onPress={() => (hasTopics ? setIsSheetOpen(true) : router.push('/topic/new'))}
			/>
			<OptionSheet
				title="For which topic?"
				options={topics.map((topic) => ({
					value: topic.id,
					title: topic.name,
					leading: <TopicIcon topic={topic} />,
				}))}
				selectedValue={undefined}
				onSelect={onSelect}
				isOpen={isSheetOpen}
				onClose={() => setIsSheetOpen(false)}
			/>
		</>
	);
}
