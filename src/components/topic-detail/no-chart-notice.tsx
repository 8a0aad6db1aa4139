import { router } from 'expo-router';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';

interface NoChartNoticeProps {
	readonly topicId: string;
}

export function NoChartNotice({ topicId }: NoChartNoticeProps): ReactNode {
	return (
		<ListGroup>
			<ListRow
				icon={ChartSpline}
				title="Nothing to chart"
				description="Add a number or duration field to see it over time."
				onPress={() => router.push(`/topic/${topicId}/edit`)}
			/>
		</ListGroup>
	);
}
