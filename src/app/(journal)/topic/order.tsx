import { useLingui } from '@lingui/react/macro';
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
	const { t } = useLingui();
	const topics = useActiveTopics();
	return (
		<Screen>
			<TopBar />
			<ScrollBody>
				<PageTitle
					title={t({
						message: 'Reorder',
						comment: 'Title of the screen that orders topics',
					})}
					subtitle={t`Drag a topic by its handle, or tap it. Your Feed follows this order.`}
				/>
				{topics.length > 1 ? (
					<TopicOrderList topics={topics} />
				) : (
					<StateMessage
						icon={ArrowUpDown}
						title={t`Nothing to reorder`}
						description={t`Come back once you have two topics or more.`}
					/>
				)}
			</ScrollBody>
		</Screen>
	);
}
