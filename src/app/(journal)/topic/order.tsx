import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactNode } from 'react';

import { PageTitle } from '@/components/layout/page-title';
import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { TopBar } from '@/components/layout/top-bar';
import { TopicOrderList } from '@/components/topics/topic-order-list';
import { StateMessage } from '@/components/ui/state-message';
import { useActiveTopics } from '@/hooks/use-topics';

export default function TopicOrderScreen(): ReactNode {
	const topics = useActiveTopics();
	return (
		<Screen>
			<TopBar />
			<ScrollBody>
				<PageTitle
					title="Reorder"
					subtitle="Drag a topic by its handle, or tap it. Your Feed follows this order."
				/>
				{topics.length > 1 ? (
					<TopicOrderList topics={topics} />
				) : (
					<StateMessage
						icon={ArrowUpDown}
						title="Nothing to reorder"
						description="Come back once you have two topics or more."
					/>
				)}
			</ScrollBody>
		</Screen>
	);
}
