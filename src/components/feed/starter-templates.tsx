import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Section } from '@/components/layout/section';
import { TemplateGrid } from '@/components/topic-editor/template-grid';
import { TemplateSheet } from '@/components/topic-editor/template-sheet';
import type { TopicTemplate } from '@/domain/templates/template-fields';
import { createTranslatedTemplates } from '@/domain/templates/translate-template';
import { useCopyTemplate } from '@/hooks/topics/use-copy-template';
import { useServices } from '@/hooks/use-app';
import { useFormatter } from '@/hooks/use-formatter';
import { useSheetItem } from '@/hooks/use-sheet-item';
import { useTopics } from '@/hooks/use-topics';
import { createTopic } from '@/services/topic/topic-service';

/** The later ones replace those that the user has already added. */
const TEMPLATE_KEYS = ['water', 'running', 'blood-pressure', 'mood', 'sleep', 'body-weight'];
const TEMPLATE_COUNT = 4;

/** A few templates, each of which leads straight to its first entry. */
export function StarterTemplates(): ReactNode {
	const { t } = useLingui();
	const services = useServices();
	const copyTemplate = useCopyTemplate();
	const { item: selectedTemplate, openSheet, sheetProps } = useSheetItem<TopicTemplate>();
	const topicNames = useTopics().map(({ name }) => name);
	const unusedTemplates = createTranslatedTemplates(useFormatter()).filter(
		({ name }) => !topicNames.includes(name),
	);
	const templates = TEMPLATE_KEYS.flatMap((templateKey) =>
		unusedTemplates.filter(({ key }) => key === templateKey),
	).slice(0, TEMPLATE_COUNT);

	async function createFromTemplate(template: TopicTemplate): Promise<void> {
		const topic = await createTopic(services, {
			...copyTemplate(template),
			defaultVisibility: 'private',
		});
		services.adapters.haptics.playEffect('success');
		sheetProps.onClose();
		if (!topic.oneTapValues) router.push(`/entry/new?topicId=${topic.id}`);
	}

	return (
		<>
			{templates.length > 0 && (
				<Section title={t`Start from a template`}>
					<TemplateGrid templates={templates} onSelect={openSheet} />
				</Section>
			)}
			{selectedTemplate && (
				<TemplateSheet
					template={selectedTemplate}
					{...sheetProps}
					onCreate={() => createFromTemplate(selectedTemplate)}
				/>
			)}
		</>
	);
}
