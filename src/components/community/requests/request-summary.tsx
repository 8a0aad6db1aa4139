import { useLingui } from '@lingui/react/macro';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AuthorRow } from '@/components/community/members/author-row';
import { TopicBadge } from '@/components/community/topic-badge';
import { describeField } from '@/components/community/topics/describe-fields';
import { PageTitle } from '@/components/layout/page-title';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { RequestDetails } from '@/hooks/community/use-data-requests';
import { useFormatter } from '@/hooks/use-formatter';

import { describeDateRange, describeRequestState } from './request-text';

interface RequestSummaryProps {
	readonly details: RequestDetails;
}

export function RequestSummary({ details }: RequestSummaryProps): ReactNode {
	const { t } = useLingui();
	const { request, topic, field, isOwn } = details;
	const formatter = useFormatter();

	return (
		<>
			<PageTitle
				title={isOwn ? t`Your request` : t`Data request`}
				subtitle={describeRequestState(formatter, details)}
			/>
			<ListGroup>
				{!isOwn && <AuthorRow record={request} />}
				<ListRow
					leading={<TopicBadge topic={topic.snapshot} />}
					title={describeField(field)}
					description={topic.snapshot.name}
				/>
				<ListRow
					leading={
						<View className="size-10 items-center justify-center rounded-full bg-default">
							<Icon icon={CalendarRange} tone="muted" />
						</View>
					}
					title={describeDateRange(formatter, request)}
				/>
				{request.payload.note !== undefined && (
					<Text variant="note" className="py-4">
						{request.payload.note}
					</Text>
				)}
			</ListGroup>
		</>
	);
}
