import { useLingui } from '@lingui/react/macro';
import Info from 'lucide-react-native/icons/info';
import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/layout/section';
import { useTopicPalette } from '@/components/topic/topic-palette';
import { Button } from '@/components/ui/button';
import { Figure } from '@/components/ui/figure';
import { Notice } from '@/components/ui/notice';
import { Sheet, type SheetControlProps } from '@/components/ui/sheet';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { Text } from '@/components/ui/text';
import { getColumns, getColumnValue, getColumnValues } from '@/domain/columns';
import { formatValue } from '@/domain/format/value-format';
import { parseNote } from '@/domain/parser/parse-note';
import type { TopicTemplate } from '@/domain/templates/template-fields';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useTopics } from '@/hooks/use-topics';

interface TemplatePreviewProps {
	readonly template: TopicTemplate;
}

/** Shows the values that the parser reads from the template's example note. */
function TemplatePreview({ template }: TemplatePreviewProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { tint } = useTopicPalette(template.color);
	const { values } = parseNote(template.exampleNote, template.fields, {
		locale: formatter.locale,
		language: formatter.language,
		referenceTime: new Date(useCurrentTime()),
	});
	const columns = getColumns(template);
	const otherFieldNames = columns
		.filter((column) => getColumnValue(column, values) === undefined)
		.map(({ name, unit }) => (unit ? `${name} (${unit})` : name));

	return (
		<>
			<Section title={t`You write`}>
				<Text variant="note" className="px-1">
					{template.exampleNote}
				</Text>
			</Section>
			<Section
				title={t({
					message: 'Tare records',
					comment: '“Records” is a verb. Follows the heading “You write”',
				})}
			>
				<View
					className="flex-row flex-wrap gap-x-6 gap-y-3 rounded-3xl p-4"
					style={{ backgroundColor: tint }}
				>
					{columns.length === 0 && (
						<Figure value={{ text: '+1' }} label={t`Today’s count`} />
					)}
					{getColumnValues(columns, values).map(({ column, value }) => (
						<Figure
							key={column.id}
							value={formatValue(formatter, column, value)}
							label={column.name}
							className="grow"
						/>
					))}
				</View>
			</Section>
			{otherFieldNames.length > 0 && (
				<Section title={t`More fields`}>
					<Text className="px-1">{otherFieldNames.join(', ')}</Text>
				</Section>
			)}
			{template.oneTapValues && (
				<Notice
					icon={Pointer}
				>{t`Or write nothing: one tap on the Feed saves an entry.`}</Notice>
			)}
		</>
	);
}

interface TemplateSheetProps extends SheetControlProps, TemplatePreviewProps {
	readonly onCreate: () => Promise<void>;
	readonly onCustomize?: () => void;
}

export function TemplateSheet({
	template,
	onCreate,
	onCustomize,
	...sheetProps
}: TemplateSheetProps): ReactNode {
	const { t } = useLingui();
	const createAction = useAsyncAction(onCreate, t`Couldn’t create the topic`);
	const isNameUsed = useTopics().some(({ name }) => name === template.name);
	return (
		<Sheet title={template.name} {...sheetProps}>
			<TemplatePreview template={template} />
			{isNameUsed && sheetProps.isOpen && !createAction.isPending && (
				<Notice
					icon={Info}
				>{t`You already have a topic with this name. This adds another.`}</Notice>
			)}
			<SheetFooter>
				<Button
					label={t`Start logging`}
					isPending={createAction.isPending}
					onPress={createAction.run}
				/>
				{onCustomize && (
					<Button variant="secondary" label={t`Customise first`} onPress={onCustomize} />
				)}
			</SheetFooter>
		</Sheet>
	);
}
