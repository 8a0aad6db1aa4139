import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { sort } from 'd3-array';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Split from 'lucide-react-native/icons/split';
import Table from 'lucide-react-native/icons/table';
import { type ReactNode, useState } from 'react';

import { Section } from '@/components/layout/section';
import { TopicIcon } from '@/components/topic/topic-icon';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ListGroup } from '@/components/ui/list-group';
import { ChoiceRow, ListRow } from '@/components/ui/list-row';
import { OptionSheet } from '@/components/ui/option-sheet';
import { getVisibleFields } from '@/domain/columns';
import type { Formatter } from '@/domain/format/formatter';
import { formatName } from '@/domain/import/infer/format-name';
import { type ImportPlans, isSavedTopic } from '@/domain/import/plan/import-plan';
import type { Destination } from '@/domain/import/plan/plan-import';
import type { Sheet, Spreadsheet } from '@/domain/import/sheet';
import { isActiveTopic } from '@/domain/topic';
import { useFormatter } from '@/hooks/use-formatter';
import { useTopics } from '@/hooks/use-topics';

import { takeExcerpts } from './cell-excerpts';
import { describeRowCount } from './describe-row-count';
import { StepScreen } from './step-screen';

/** Returns, for example, "Dose, Yield, Time +4". */
function describeNames(names: readonly string[]): string {
	const listedNames = takeExcerpts(names);
	const otherCount = names.length - listedNames.length;
	return listedNames.join(', ') + (otherCount > 0 ? ` +${otherCount}` : '');
}

function describeSheet(formatter: Formatter, { rows, headers, isTransposed }: Sheet): string {
	if (isTransposed) {
		const dateCount = rows.length;
		const count = formatter.formatNumber(dateCount);
		return formatter.translate(
			msg`${plural(dateCount, {
				one: `${count} date across the top`,
				other: `${count} dates across the top`,
			})}`,
		);
	}
	const columnCount = headers.length;
	const count = formatter.formatNumber(columnCount);
	const columnsText = formatter.translate(
		msg`${plural(columnCount, { one: `${count} column`, other: `${count} columns` })}`,
	);
	return `${describeRowCount(formatter, rows.length)} · ${columnsText}`;
}

function getDestination([{ topic, sheet }, ...otherPlans]: ImportPlans): Destination {
	if (isSavedTopic(topic) && otherPlans.every((plan) => plan.topic === topic)) return topic;
	return sheet.partName === undefined ? 'new-topic' : 'topic-per-name';
}

interface SourceStepProps {
	readonly spreadsheet: Spreadsheet;
	readonly sheet: Sheet;
	readonly plans: ImportPlans;
	readonly isRemembered: boolean;
	/** Without a destination, the suggested one is selected. */
	readonly onSelect: (sheet: Sheet, destination?: Destination) => void;
	readonly onReviewColumns: () => void;
	readonly onPickFile: () => void;
	readonly onContinue: () => void;
}

export function SourceStep({
	spreadsheet: { fileName, sheets },
	sheet: selectedSheet,
	plans,
	isRemembered,
	onSelect,
	onReviewColumns,
	onPickFile,
	onContinue,
}: SourceStepProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const [isSheetListOpen, setIsSheetListOpen] = useState(false);
	const destination = getDestination(plans);
	const selectedTopic = typeof destination === 'object' ? destination : undefined;
	const topicName = selectedTopic?.name;
	// The suggested topic comes first, so that it is visible without scrolling.
	const [suggestedTopicId] = useState(selectedTopic?.id);
	const topics = sort(
		useTopics().filter((topic) => isActiveTopic(topic) || topic.id === suggestedTopicId),
		({ id }) => id !== suggestedTopicId,
	);

	function selectDestination(newDestination: Destination): void {
		if (newDestination !== destination) onSelect(selectedSheet, newDestination);
	}

	function selectSheet(sheetIndex: number): void {
		const sheet = sheets[sheetIndex];
		if (sheet && sheet !== selectedSheet) onSelect(sheet, selectedTopic);
	}

	return (
		<StepScreen
			stepNumber={1}
			title={t`Choose a topic`}
			subtitle={
				isRemembered && topicName
					? t`New rows go to ${topicName}, as last time.`
					: t`Each row becomes an entry.`
			}
			footer={<Button label={t`Continue`} onPress={onContinue} />}
		>
			<ListGroup>
				<ListRow
					icon={FileSpreadsheet}
					title={fileName}
					description={describeSheet(formatter, selectedSheet)}
					trailing={
						<IconButton
							icon={FolderOpen}
							variant="filled"
							accessibilityLabel={t`Change file`}
							onPress={onPickFile}
						/>
					}
				/>
				{sheets.length > 1 && (
					<ListRow
						icon={Table}
						title={t({ message: 'Sheet', comment: 'A sheet of a spreadsheet file' })}
						valueText={selectedSheet.name}
						onPress={() => setIsSheetListOpen(true)}
					/>
				)}
				{isRemembered && (
					<ListRow
						icon={ListChecks}
						title={t`Columns`}
						description={t`Matched as last time`}
						onPress={onReviewColumns}
					/>
				)}
			</ListGroup>
			<Section title={t`Add to`}>
				<ListGroup>
					{selectedSheet.parts.length > 0 && (
						<ChoiceRow
							role="radio"
							icon={Split}
							title={t`A topic for each name`}
							description={describeNames(
								selectedSheet.parts.map(({ partName = '' }) =>
									formatName(partName),
								),
							)}
							isSelected={destination === 'topic-per-name'}
							onPress={() => selectDestination('topic-per-name')}
						/>
					)}
					<ChoiceRow
						role="radio"
						icon={Plus}
						title={t`New topic`}
						description={t`With a field for each column`}
						isSelected={destination === 'new-topic'}
						onPress={() => selectDestination('new-topic')}
					/>
					{topics.map((topic) => (
						<ChoiceRow
							key={topic.id}
							role="radio"
							leading={<TopicIcon topic={topic} />}
							title={topic.name}
							description={
								describeNames(getVisibleFields(topic).map(({ name }) => name)) ||
								t`Counts entries`
							}
							isSelected={topic.id === selectedTopic?.id}
							onPress={() => selectDestination(topic)}
						/>
					))}
				</ListGroup>
			</Section>
			<OptionSheet
				title={t`Choose a sheet`}
				isOpen={isSheetListOpen}
				onClose={() => setIsSheetListOpen(false)}
				options={sheets.map((sheet, sheetIndex) => ({
					value: sheetIndex,
					title: sheet.name,
					description: describeSheet(formatter, sheet),
				}))}
				selectedValue={sheets.indexOf(selectedSheet)}
				onSelect={selectSheet}
			/>
		</StepScreen>
	);
}
