import { useLingui } from '@lingui/react/macro';
import { extent } from 'd3-array';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TopicBanner } from '@/components/topic/topic-banner';
import { TopicIcon } from '@/components/topic/topic-icon';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import type { ConvertedRow } from '@/domain/import/converted-row';
import type { Topic } from '@/domain/topic';
import { listBannerValues, OVERVIEW_ENTRY_COUNT } from '@/domain/topic-overview';
import { useFormatter } from '@/hooks/use-formatter';
import { useNewestEntries } from '@/hooks/use-newest-entries';

const BANNER_HEIGHT = 72;

interface ImportedTopicCardProps {
	readonly topic: Topic;
	readonly rows: readonly ConvertedRow[];
}

/** Shows the topic after an import, with the dates that the file's valid rows span. */
export function ImportedTopicCard({ topic, rows }: ImportedTopicCardProps): ReactNode {
	const { t } = useLingui();
	const { formatDate } = useFormatter();
	const entries = useNewestEntries(OVERVIEW_ENTRY_COUNT, topic.id);
	const bannerValues = listBannerValues(topic, entries);
	const [firstDate = '', lastDate = ''] = extent(rows, ({ measuredAt }) => measuredAt).map(
		(timestamp = 0) => formatDate(timestamp, 'dayMonthYear'),
	);
	return (
		<Card>
			<TopicBanner color={topic.color} values={bannerValues} height={BANNER_HEIGHT} />
			<View className="px-4">
				<ListRow
					leading={<TopicIcon topic={topic} />}
					title={topic.name}
					description={
						firstDate === lastDate ? firstDate : t`${firstDate} to ${lastDate}`
					}
				/>
			</View>
		</Card>
	);
}
