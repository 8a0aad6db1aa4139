import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PageTitle } from '@/components/layout/page-title';
import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { Section } from '@/components/layout/section';
import { TopBar } from '@/components/layout/top-bar';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { foldText } from '@/domain/fold-text';
import {
	TEMPLATE_GROUPS,
	type TemplateGroup,
	type TopicTemplate,
} from '@/domain/templates/template-fields';
import { createTranslatedTemplates } from '@/domain/templates/translate-template';
import { createBlankTopic } from '@/domain/topic-editor/topic-draft';
import { useCopyTemplate } from '@/hooks/topics/use-copy-template';
import { useAdapters } from '@/hooks/use-app';
import { useFormatter } from '@/hooks/use-formatter';
import { useSheetItem } from '@/hooks/use-sheet-item';
import { useTopics } from '@/hooks/use-topics';
import type { TopicDefinition } from '@tare/protocol/topic-snapshot';

import { TemplateSheet } from './template-sheet';
import { TemplateTile } from './template-tile';

const GROUP_TITLES: Readonly<Record<TemplateGroup, string>> = {
	everyday: 'Every day',
	food: 'Food and drink',
	exercise: 'Exercise',
	health: 'Body and care',
	home: 'Home and car',
};

/** What users may call a template, by its key, besides the words that it contains. */
const SEARCH_KEYWORDS: Readonly<Record<string, string>> = {
	espresso: 'coffee',
	'coffee-count': 'tea cups counter',
	lifting: 'gym workout strength',
	meals: 'diet nutrition',
	glucose: 'diabetes',
	medication: 'pills supplements',
	aquarium: 'fish tank',
	'reef-tank': 'aquarium coral',
	plants: 'garden',
	meter: 'electricity gas water energy',
	fuel: 'petrol diesel gas mpg',
};

function matchesSearch(template: TopicTemplate, searchText: string): boolean {
	const { key, name, group, fields } = template;
	const fieldWords = fields.flatMap((field) => [field.name, ...(field.choices ?? [])]);
	const text = foldText(
		[name, GROUP_TITLES[group], SEARCH_KEYWORDS[key], ...fieldWords].join(' '),
	);
	return foldText(searchText)
		.split(/\s+/)
		.every((word) => text.includes(word));
}

interface TemplateGalleryProps {
	readonly onCreate: (snapshot: TopicDefinition) => Promise<void>;
	readonly onCustomize: (snapshot: TopicDefinition) => void;
}

export function TemplateGallery({ onCreate, onCustomize }: TemplateGalleryProps): ReactNode {
	const { createUuid } = useAdapters().cryptography;
	const topics = useTopics();
	const copyTemplate = useCopyTemplate();
	const [searchText, setSearchText] = useState('');
	const templates = createTranslatedTemplates(useFormatter()).filter((template) =>
		matchesSearch(template, searchText),
	);
	const { item: selectedTemplate, openSheet, sheetProps } = useSheetItem<TopicTemplate>();

	async function createFromTemplate(template: TopicTemplate): Promise<void> {
		await onCreate(copyTemplate(template));
		sheetProps.onClose();
	}

	function renderGroup(group: TemplateGroup): ReactNode {
		const groupTemplates = templates.filter((template) => template.group === group);
		if (groupTemplates.length === 0) return null;
		return (
			<Section key={group} title={GROUP_TITLES[group]}>
				<View className="-m-1.5 flex-row flex-wrap">
					{groupTemplates.map((template) => (
						<TemplateTile
							key={template.key}
							template={template}
							onPress={() => openSheet(template)}
						/>
					))}
				</View>
			</Section>
		);
	}

	return (
		<Screen>
			<TopBar isEditor />
			<ScrollBody>
				<PageTitle title="New topic" subtitle="What do you measure?" />
				<TextField
					isLabelHidden
					icon={Search}
					label="Search templates"
					placeholder="Search templates"
					value={searchText}
					autoCapitalize="none"
					autoCorrect={false}
					returnKeyType="search"
					onChangeText={setSearchText}
				/>
				<ListGroup>
					<ListRow
						icon={PencilRuler}
						title="Start from scratch"
						description="Choose your own fields"
						onPress={() => onCustomize(createBlankTopic(createUuid(), topics))}
					/>
				</ListGroup>
				{TEMPLATE_GROUPS.map(renderGroup)}
				{templates.length === 0 && (
					<Notice icon={SearchX}>
						No template matches. Try another word, or start from scratch.
					</Notice>
				)}
			</ScrollBody>
			{selectedTemplate && (
				<TemplateSheet
					template={selectedTemplate}
					{...sheetProps}
					onCreate={() => createFromTemplate(selectedTemplate)}
					onCustomize={() => onCustomize(copyTemplate(selectedTemplate))}
				/>
			)}
		</Screen>
	);
}
