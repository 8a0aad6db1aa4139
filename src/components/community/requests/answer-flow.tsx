import { useLingui } from '@lingui/react/macro';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Layers from 'lucide-react-native/icons/layers';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { useTopicSheet } from '@/components/community/topics/use-topic-sheet';
import { navigateBack } from '@/components/layout/navigate-back';
import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { TopBar } from '@/components/layout/top-bar';
import { Button } from '@/components/ui/button';
import { StateMessage } from '@/components/ui/state-message';
import { findMatchingEntries } from '@/domain/community/data-request';
import type { RequestDetails } from '@/hooks/community/use-data-requests';
import { useJoinedTopics } from '@/hooks/community/use-joined-topics';
import { useJournal } from '@/hooks/use-journal';
import { getTopicEntryList } from '@/stores/selectors';

import { AnswerPicker } from './answer-picker';

interface AnswerFlowProps {
	readonly details: RequestDetails;
}

/** Shows the picker, or why the user has nothing to answer with. */
export function AnswerFlow({ details }: AnswerFlowProps): ReactNode {
	const { t } = useLingui();
	const { request, topic, field, isExpired } = details;
	const { topicSheet, openTopic } = useTopicSheet();
	const { localTopic, fieldPairs = [] } =
		useJoinedTopics(request.communityId).find(
			({ communityTopic }) => communityTopic.id === topic.id,
		) ?? {};
	const fieldPair = fieldPairs.find(({ communityField }) => communityField.id === field.id);
	const entryList = useJournal((state) => getTopicEntryList(state, localTopic?.id ?? ''));
	const entries = fieldPair ? findMatchingEntries(entryList.getAll(), request, fieldPair) : [];

	function renderEmptyState(): ReactNode {
		const backButton = <Button label={t`Go back`} onPress={navigateBack} />;
		if (isExpired) {
			return (
				<StateMessage
					icon={CalendarX}
					title={t`This request has expired`}
					description={t`Requests close after 14 days.`}
				>
					{backButton}
				</StateMessage>
			);
		}
		if (!localTopic) {
			const communityTopicName = topic.snapshot.name;
			return (
				<StateMessage
					icon={Layers}
					title={t`Join the topic first`}
					description={t`Link ${communityTopicName} to one of your topics to pick entries from it.`}
				>
					<Button label={t`Choose a topic`} onPress={() => openTopic(topic.id)} />
				</StateMessage>
			);
		}
		const topicName = localTopic.name;
		const fieldName = field.name;
		return (
			<StateMessage
				icon={SearchX}
				title={t`No matching entries`}
				description={t`None of your ${topicName} entries from those days has ${fieldName}.`}
			>
				{backButton}
			</StateMessage>
		);
	}

	return (
		<Screen>
			{fieldPair && entries.length > 0 && !isExpired ? (
				<AnswerPicker details={details} fieldPair={fieldPair} entries={entries} />
			) : (
				<>
					<TopBar isEditor />
					<ScrollBody>{renderEmptyState()}</ScrollBody>
				</>
			)}
			{topicSheet}
		</Screen>
	);
}
