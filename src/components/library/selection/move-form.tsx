import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { TopicIcon } from '@/components/topic/topic-icon';
import { Button } from '@/components/ui/button';
import { SeparatedList } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { LoadingMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { type MovePlan, type MoveRequest, planMove } from '@/domain/repair/plan-move';
import { useRepairFeedback } from '@/hooks/repair/use-repair-feedback';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';
import { useSlicedResult } from '@/hooks/use-sliced-result';
import { useActiveTopics } from '@/hooks/use-topics';
import { moveEntries } from '@/services/repair/bulk-service';

import { MovePreview } from './move-preview';
import type { BulkFormProps } from './own-entries-gate';

/** Asks for the target topic, then previews the move. */
export function MoveForm({ entries, onDone }: BulkFormProps): ReactNode {
	const { t } = useLingui();
	const services = useServices();
	const { locale, formatNumber } = useFormatter();
	const reportSuccess = useRepairFeedback();
	const topics = useJournal((state) => state.topics);
	const targetTopics = useActiveTopics().filter(({ id }) =>
		entries.some(({ topicId }) => topicId !== id),
	);
	const [request, setRequest] = useState<MoveRequest>();
	const plan = useSlicedResult(request, planMove);
	const entryCount = plan?.movedEntries.length ?? 0;
	const count = formatNumber(entryCount);

	const moveAction = useAsyncAction(
		async ({ movedEntries, request: { targetTopic } }: MovePlan) => {
			const entryIds = movedEntries.map(({ id }) => id);
			await moveEntries(services, entryIds, targetTopic.id, locale);
			const topicName = targetTopic.name;
			reportSuccess(
				t`${plural(entryCount, {
					one: `${count} entry moved to ${topicName}`,
					other: `${count} entries moved to ${topicName}`,
				})}`,
			);
			onDone();
		},
		t`Couldn’t move the entries`,
	);

	if (targetTopics.length === 0) {
		return (
			<>
				<Text tone="muted">{t`There is no other topic to move to.`}</Text>
				<Button label={t`New topic`} onPress={() => router.push('/topic/new')} />
			</>
		);
	}
	if (!request) {
		return (
			<SeparatedList>
				{targetTopics.map((targetTopic) => (
					<ListRow
						key={targetTopic.id}
						title={targetTopic.name}
						leading={<TopicIcon topic={targetTopic} />}
						onPress={() => setRequest({ entries, topics, targetTopic, locale })}
					/>
				))}
			</SeparatedList>
		);
	}
	if (plan?.request !== request) return <LoadingMessage label={t`Checking what fits…`} />;

	return (
		<>
			<MovePreview plan={plan} entries={entries} />
			<SheetFooter className="flex-row flex-wrap">
				<Button
					variant="secondary"
					label={t`Back`}
					className="grow"
					isDisabled={moveAction.isPending}
					onPress={() => setRequest(undefined)}
				/>
				<Button
					label={t`${plural(entryCount, {
						one: `Move ${count} entry`,
						other: `Move ${count} entries`,
					})}`}
					className="grow"
					isDisabled={plan.errors.length > 0}
					isPending={moveAction.isPending}
					onPress={() => moveAction.run(plan)}
				/>
			</SheetFooter>
		</>
	);
}
