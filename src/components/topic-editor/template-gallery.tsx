import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PageTitle } from '@/components/layout/page-title';
import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { Section } from '@/components/layout/section';
import { TopBar } from '@/components/layout/top-bar';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { copyTopicSnapshot } from '@/domain/revise-topic';
import type { TopicTemplate } from '@/domain/templates/template-fields';
import { createTopicTemplates } from '@/domain/templates/topic-templates';
import { createBlankTopic } from '@/domain/topic-editor/topic-draft';
import { useAdapters } from '@/hooks/use-app';
import { useFormatter } from '@/hooks/use-formatter';
import { useSheetItem } from '@/hooks/use-sheet-item';
import { useTopics } from '@/hooks/use-topics';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { TemplateSheet } from './template-sheet';
import { TemplateTile } from './template-tile';

interface TemplateGalleryProps {
	readonly onCreate: (snapshot: TopicSnapshot) => Promise<void>;
	readonly onCustomize: (snapshot: TopicSnapshot) => void;
}

export function TemplateGallery({ onCreate, onCustomize }: TemplateGalleryProps): ReactNode {
	const { createUuid } = useAdapters().cryptography;
	const topics = useTopics();
	const templates = createTopicTemplates(useFormatter());
	const { item: selectedTemplate, openSheet, sheetProps } = useSheetItem<TopicTemplate>();

	async function createFromTemplate(template: TopicTemplate): Promise<void> {
		await onCreate(copyTopicSnapshot(template, createUuid));
		sheetProps.onClose();
	}

	return (
		<Screen>
			<TopBar isEditor />
			<ScrollBody>
				<PageTitle title="New topic" subtitle="What do you measure?" />
				<ListGroup>
					<ListRow
						icon={PencilRuler}
						title="Start from scratch"
						description="Choose your own fields"
						onPress={() => onCustomize(createBlankTopic(createUuid(), topics))}
					/>
				</ListGroup>
				<Section title="Ready to use">
					<View className="flex-row flex-wrap gap-3">
						{templates.map((template) => (
							<TemplateTile
								key={template.name}
								template={template}
								onPress={() => openSheet(template)}
							/>
						))}
					</View>
				</Section>
			</ScrollBody>
			{selectedTemplate && (
				<TemplateSheet
					template={selectedTemplate}
					{...sheetProps}
					onCreate={() => createFromTemplate(selectedTemplate)}
					onCustomize={() => onCustomize(copyTopicSnapshot(selectedTemplate, createUuid))}
				/>
			)}
		</Screen>
	);
}
