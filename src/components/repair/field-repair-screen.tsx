import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { type ComponentType, type ReactNode, useState } from 'react';

import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { PageTitle } from '@/components/layout/page-title';
import { Screen } from '@/components/layout/screen';
import { TopBar } from '@/components/layout/top-bar';
import { listNamedOptions, PillPicker } from '@/components/ui/pill-picker';
import type { Topic } from '@/domain/topic';
import { useJournal } from '@/hooks/use-journal';
import type { EntryList } from '@/stores/entry-list';
import { getTopicEntryList } from '@/stores/selectors';
import type { FieldDef } from '@tare/protocol/field';

export interface FieldRepairProps {
	readonly topic: Topic;
	readonly field: FieldDef;
	/** All of the user's own entries in `topic`. */
	readonly entryList: EntryList;
	/** The title and the field picker, which scroll with the editor's content. */
	readonly header: ReactNode;
}

interface FieldRepairScreenProps {
	readonly title: string;
	readonly listFields: (topic: Topic) => readonly FieldDef[];
	readonly editor: ComponentType<FieldRepairProps>;
}

/** Shows `editor` for one of the fields of the route's topic, once the journal is fully loaded. */
export function FieldRepairScreen({
	title,
	listFields,
	editor: Editor,
}: FieldRepairScreenProps): ReactNode {
	const { t } = useLingui();
	const parameters = useLocalSearchParams<{ topicId: string; fieldId?: string }>();
	const { topicId } = parameters;
	const topic = useJournal((state) =>
		state.isFullyLoaded ? state.topics.get(topicId) : undefined,
	);
	const entryList = useJournal((state) => getTopicEntryList(state, topicId));
	const [fieldId = topic?.headlineFieldIds[0], setFieldId] = useState(parameters.fieldId);
	const fields = topic ? listFields(topic) : [];
	const field = fields.find(({ id }) => id === fieldId) ?? fields[0];
	if (!topic || !field) return <NotFoundScreen title={t`Field not found`} />;

	const header = (
		<>
			<PageTitle title={title} subtitle={`${topic.name} · ${field.name}`} />
			{fields.length > 1 && (
				<PillPicker
					title={t`Field`}
					options={listNamedOptions(fields)}
					selectedValue={field.id}
					onSelect={setFieldId}
				/>
			)}
		</>
	);
	return (
		<Screen>
			<TopBar isEditor />
			<Editor
				key={field.id}
				topic={topic}
				field={field}
				entryList={entryList}
				header={header}
			/>
		</Screen>
	);
}
