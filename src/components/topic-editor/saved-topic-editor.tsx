import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { navigateBack } from '@/components/layout/navigate-back';
import { useTopicDeletion } from '@/components/topics/use-topic-deletion';
import { findHelperColumn } from '@/domain/helpers/helper-columns';
import { renewRedefinedFieldIds } from '@/domain/revise-topic';
import type { Topic, TopicInput } from '@/domain/topic';
import { useServices } from '@/hooks/use-app';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';
import { useNewestEntries } from '@/hooks/use-newest-entries';
import { useShowDialog } from '@/hooks/use-show-dialog';
import { updateTopic } from '@/services/topic/topic-service';

import { TopicEditor } from './topic-editor';

const PREVIEW_ENTRY_COUNT = 50;

interface SavedTopicEditorProps {
	readonly topic: Topic;
}

export function SavedTopicEditor({ topic }: SavedTopicEditorProps): ReactNode {
	const { t } = useLingui();
	const services = useServices();
	const { cryptography, haptics } = services.adapters;
	const formatter = useFormatter();
	const showDialog = useShowDialog();
	const requestDeletion = useTopicDeletion();
	const helpers = useJournal((state) => state.helpers);
	const recentEntries = useNewestEntries(PREVIEW_ENTRY_COUNT, topic.id);
	const hasEntries = recentEntries.length > 0;

	async function confirmHelperRemoval(input: TopicInput): Promise<boolean> {
		const revision = renewRedefinedFieldIds(input, topic.fields, cryptography.createUuid);
		const removedCount = [...helpers.values()].filter(
			(helper) => helper.topicId === topic.id && !findHelperColumn(revision, helper),
		).length;
		if (removedCount === 0) return true;
		const count = formatter.formatNumber(removedCount);
		return showDialog({
			title: t`${plural(removedCount, { one: `Remove ${count} helper too?`, other: `Remove ${count} helpers too?` })}`,
			description: t`When a field is removed, or its type or unit changes, its target, numbers, trends and alerts go with it.`,
			confirmLabel: t`Save and remove`,
			isDestructive: true,
		});
	}

	async function saveTopic(input: TopicInput, allowExit: () => void): Promise<void> {
		if (!(await confirmHelperRemoval(input))) return;
		await updateTopic(services, topic.id, input);
		haptics.playEffect('success');
		allowExit();
		navigateBack();
	}

	function handleDelete(allowExit: () => void): void {
		requestDeletion(topic, () => {
			allowExit();
			router.dismissAll();
		});
	}

	return (
		<TopicEditor
			title={t`Edit topic`}
			saveLabel={t`Save topic`}
			initialTopic={topic}
			topicId={topic.id}
			lockedFieldIds={hasEntries ? topic.fields.map(({ id }) => id) : []}
			recentEntries={recentEntries}
			onSave={saveTopic}
			onDelete={handleDelete}
		/>
	);
}
