import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { TopicSheet } from '@/components/topic/topic-sheet';
import { ListRow } from '@/components/ui/list-row';
import type { Topic } from '@/domain/topic';

interface AddToTopicRowProps {
	readonly title: string;
	readonly description?: string;
	/** Replaces `description` if `topics` is empty. The row then opens the topic editor. */
	readonly noTopicsDescription: string;
	readonly topics: readonly Topic[];
	readonly onSelect: (topic: Topic) => void;
}

/** Asks which topic a new alert or reminder is for, if there are several. */
export function AddToTopicRow({
	title,
	description,
	noTopicsDescription,
	topics,
	onSelect,
}: AddToTopicRowProps): ReactNode {
	const { t } = useLingui();
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const [firstTopic] = topics;

	function handlePress(): void {
		if (!firstTopic) router.push('/topic/new');
		else if (topics.length === 1) onSelect(firstTopic);
		else setIsSheetOpen(true);
	}

	return (
		<>
			<ListRow
				icon={Plus}
				title={title}
				description={firstTopic ? description : noTopicsDescription}
				hasChevron={false}
				onPress={handlePress}
			/>
			<TopicSheet
				title={t`For which topic?`}
				topics={topics}
				onSelect={onSelect}
				isOpen={isSheetOpen}
				onClose={() => setIsSheetOpen(false)}
			/>
		</>
	);
}
