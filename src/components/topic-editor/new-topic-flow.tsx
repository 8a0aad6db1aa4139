import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { inferSharedMeanings } from '@/domain/fields/infer-shared-meanings';
import { copyTopicSnapshot } from '@/domain/revise-topic';
import { createTranslatedTemplates } from '@/domain/templates/translate-template';
import type { TopicInput } from '@/domain/topic';
import { useServices } from '@/hooks/use-app';
import { useFormatter } from '@/hooks/use-formatter';
import { createTopic } from '@/services/topic/topic-service';
import type { TopicDefinition, TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { TemplateGallery } from './template-gallery';
import { TopicEditor } from './topic-editor';

interface NewTopicFlowProps {
	/** Skips the gallery and opens the editor on a topic of this shape. */
	readonly sourceTopic?: TopicSnapshot;
}

function createPrivateInput(snapshot: TopicDefinition): TopicInput {
	return { ...snapshot, defaultVisibility: 'private' };
}

/** Leads from the gallery, or through the editor, to the new topic's first entry. */
export function NewTopicFlow({ sourceTopic }: NewTopicFlowProps): ReactNode {
	const { t } = useLingui();
	const services = useServices();
	const { cryptography, haptics } = services.adapters;
	const formatter = useFormatter();
	const [editedSnapshot, setEditedSnapshot] = useState(() => {
		if (!sourceTopic) return undefined;
		const topic = inferSharedMeanings(sourceTopic, createTranslatedTemplates(formatter));
		return copyTopicSnapshot(topic, cryptography.createUuid);
	});

	async function saveTopic(input: TopicInput, allowExit?: () => void): Promise<void> {
		const topic = await createTopic(services, input);
		haptics.playEffect('success');
		allowExit?.();
		router.replace(`/entry/new?topicId=${topic.id}`);
	}

	if (!editedSnapshot) {
		return (
			<TemplateGallery
				onCreate={(snapshot) => saveTopic(createPrivateInput(snapshot))}
				onCustomize={setEditedSnapshot}
			/>
		);
	}
	return (
		<TopicEditor
			title={t`New topic`}
			saveLabel={t`Create topic`}
			initialTopic={createPrivateInput(editedSnapshot)}
			onSave={saveTopic}
		/>
	);
}
