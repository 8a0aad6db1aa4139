import { useLingui } from '@lingui/react/macro';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';

import { PageTitle } from '@/components/layout/page-title';
import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { Section } from '@/components/layout/section';
import { TopBar } from '@/components/layout/top-bar';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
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

import { TemplateGrid } from './template-grid';
import { GROUP_TITLES, matchesSearch } from './template-search';
import { TemplateSheet } from './template-sheet';

interface TemplateGalleryProps {
	readonly onCreate: (snapshot: TopicDefinition) => Promise<void>;
	readonly onCustomize: (snapshot: TopicDefinition) => void;
}

export function TemplateGallery({ onCreate, onCustomize }: TemplateGalleryProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { createUuid } = useAdapters().cryptography;
	const topics = useTopics();
	const copyTemplate = useCopyTemplate();
	const [searchText, setSearchText] = useState('');
	const templates = createTranslatedTemplates(formatter).filter((template) =>
		matchesSearch(formatter, template, searchText),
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
			<Section key={group} title={t(GROUP_TITLES[group])}>
				<TemplateGrid templates={groupTemplates} onSelect={openSheet} />
			</Section>
		);
	}

	return (
		<Screen>
			<TopBar isEditor />
			<ScrollBody>
				<PageTitle title={t`New topic`} subtitle={t`What do you measure?`} />
				<TextField
					isLabelHidden
					icon={Search}
					label={t`Search templates`}
					placeholder={t`Search templates`}
					value={searchText}
					autoCapitalize="none"
					autoCorrect={false}
					returnKeyType="search"
					onChangeText={setSearchText}
				/>
				<ListGroup>
					<ListRow
						icon={PencilRuler}
						title={t`Start from scratch`}
						description={t`Choose your own fields`}
						onPress={() => onCustomize(createBlankTopic(createUuid(), topics))}
					/>
				</ListGroup>
				{TEMPLATE_GROUPS.map(renderGroup)}
				{templates.length === 0 && (
					<Notice
						icon={SearchX}
					>{t`No template matches. Try another word, or start from scratch.`}</Notice>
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
