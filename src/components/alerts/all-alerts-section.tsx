import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { SAFETY_NOTICE } from '@/components/helpers/helper-text';
import { openHelperEditor } from '@/components/helpers/open-helper-editor';
import { Section } from '@/components/layout/section';
import { ListGroup } from '@/components/ui/list-group';
import { findDefaultHelperColumn } from '@/domain/helpers/helper-columns';
import { canTargetAlert } from '@/domain/targets/target-alert';
import { isActiveTopic } from '@/domain/topic';
import { useJournal } from '@/hooks/use-journal';
import { useTopics } from '@/hooks/use-topics';

import { AddToTopicRow } from './add-to-topic-row';
import { AlertRow } from './alert-row';

export function AllAlertsSection(): ReactNode {
	const { t } = useLingui();
	const topics = useTopics();
	const helperById = useJournal((state) => state.helpers);
	const alerts = [...helperById.values()]
		.filter((helper) => helper.kind === 'alert' || helper.kind === 'target')
		.filter((helper) => helper.kind === 'alert' || canTargetAlert(helper));
	return (
		<Section title={t`Your alerts`} footnote={t(SAFETY_NOTICE)}>
			<ListGroup>
				{topics.flatMap((topic) =>
					alerts
						.filter(({ topicId }) => topicId === topic.id)
						.map((helper) => (
							<AlertRow key={helper.id} topic={topic} helper={helper} />
						)),
				)}
				<AddToTopicRow
					title={t`Add alert`}
					description={
						alerts.length === 0
							? t`Find out when a new value crosses a threshold.`
							: undefined
					}
					noTopicsDescription={t`First create a topic with a number or a duration.`}
					topics={topics.filter(
						(topic) => isActiveTopic(topic) && findDefaultHelperColumn(topic, 'alert'),
					)}
					onSelect={({ id }) => openHelperEditor({ topicId: id, kind: 'alert' })}
				/>
			</ListGroup>
		</Section>
	);
}
