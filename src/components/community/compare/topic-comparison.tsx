import { useLingui } from '@lingui/react/macro';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';

import { describeCallError } from '@/components/community/describe-call-error';
import { describeRefusal } from '@/components/community/describe-refusal';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { LoadingMessage, StateMessage } from '@/components/ui/state-message';
import { compareFields, MIN_MEMBER_COUNT, MIN_POST_COUNT } from '@/domain/community/comparison';
import { compareFormulas } from '@/domain/community/formula-comparison';
import { getWindowInterval } from '@/domain/series/period';
import { useConnectionStatus } from '@/hooks/community/use-community';
import { useStatisticsQuery } from '@/hooks/community/use-community-calls';
import { useServices } from '@/hooks/use-app';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';
import type { JoinedTopic } from '@/services/community/joined-topics';
import { getTopicEntryList } from '@/stores/selectors';

import { ComparisonCard } from './comparison-card';

interface TopicComparisonProps {
	readonly joinedTopic: JoinedTopic;
	/** Undefined for all time. */
	readonly windowDays: number | undefined;
	readonly onShowAllTime: () => void;
}

export function TopicComparison({
	joinedTopic,
	windowDays,
	onShowAllTime,
}: TopicComparisonProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { communityTopic, localTopic, fieldPairs } = joinedTopic;
	const { communities } = useServices();
	const currentTime = useCurrentTime();
	const startTime = windowDays && getWindowInterval(windowDays, currentTime).start;
	const status = useConnectionStatus(communityTopic.communityId);
	const {
		data: figures,
		error,
		isFetching,
		refetch,
	} = useStatisticsQuery(joinedTopic, startTime);
	const entryList = useJournal((state) => getTopicEntryList(state, localTopic?.id ?? ''));

	function retryQuery(): void {
		if (status.state === 'connected') void refetch();
		else communities.reconnect();
	}

	if (!figures) {
		if (isFetching || status.state === 'connecting')
			return <LoadingMessage label={t`Loading the community’s figures…`} />;
		return (
			<StateMessage
				icon={CloudOff}
				title={t`Can’t compare right now`}
				description={
					status.state === 'refused'
						? describeRefusal(formatter, status)
						: describeCallError(formatter, error)
				}
			>
				<Button label={t`Try again`} onPress={retryQuery} />
			</StateMessage>
		);
	}

	const ownEntries = entryList.getSince(startTime ?? -Infinity);
	const { statistics, samples } = figures;
	const comparisons = [
		...compareFields(communityTopic.snapshot, statistics, fieldPairs, ownEntries),
		...compareFormulas(joinedTopic, samples, ownEntries),
	];
	if (comparisons.length === 0) {
		return (
			<StateMessage
				icon={Scale}
				title={t`No numbers to compare`}
				description={t`This topic has no number or duration field.`}
			/>
		);
	}
	if (!comparisons.some(({ community }) => community)) {
		return (
			<StateMessage
				icon={Scale}
				title={t`Too few posts to compare`}
				description={t`A comparison needs ${MIN_POST_COUNT} posts from at least ${MIN_MEMBER_COUNT} members in this period.`}
			>
				{windowDays !== undefined && (
					<Button variant="secondary" label={t`Show all time`} onPress={onShowAllTime} />
				)}
			</StateMessage>
		);
	}
	return (
		<>
			<ComparisonCard
				color={communityTopic.snapshot.color}
				comparisons={comparisons}
				statistics={statistics}
			/>
			<Notice icon={Lock}>{t`Compared on this phone. No values were sent.`}</Notice>
		</>
	);
}
