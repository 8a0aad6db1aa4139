import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Plus from 'lucide-react-native/icons/plus';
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
import { type ImportPlan, isSavedTopic } from '@/domain/import/import-plan';
import type { Sheet, Spreadsheet } from '@/domain/import/sheet';
import type { Topic } from '@/domain/topic';
import { useFormatter } from '@/hooks/use-formatter';
import { useTopics } from '@/hooks/use-topics';

import { takeExcerpts } from './cell-excerpts';
import { StepScreen } from './step-screen';

/** Returns, for example, "Dose, Yield, Time +4". */
function describeFields(topic: Topic): string {
	const names = getVisibleFields(topic).map(({ name }) => name);
	const listedNames = takeExcerpts(names);
	const otherCount = names.length - listedNames.length;
	return listedNames.join(', ') + (otherCount > 0 ? ` +${otherCount}` : '');
}

interface SourceStepProps {
	readonly spreadsheet: Spreadsheet;
	readonly plan: ImportPlan;
	readonly onSelect: (sheet: Sheet, topic: Topic | undefined) => void;
	readonly onPickFile: () => void;
	readonly onContinue: () => void;
}

export function SourceStep({
	spreadsheet: { fileName, sheets },
	plan,
	onSelect,
	onPickFile,
	onContinue,
}: SourceStepProps): ReactNode {
	const { formatCount } = useFormatter();
	const topics = useTopics();
	const [isSheetListOpen, setIsSheetListOpen] = useState(false);
	const selectedTopic = isSavedTopic(plan.topic) ? plan.topic : undefined;

	function describeSheet({ rows, headers }: Sheet): string {
		return `${formatCount(rows.length, 'row', 'rows')} · ${formatCount(headers.length, 'column', 'columns')}`;
	}

	function handleSelect(sheet: Sheet, topic: Topic | undefined): void {
		if (sheet !== plan.sheet || topic?.id !== selectedTopic?.id) onSelect(sheet, topic);
	}

	return (
		<StepScreen
			stepNumber={1}
			title="Choose a topic"
			subtitle="Each row becomes an entry in it."
			footer={<Button label="Continue" onPress={onContinue} />}
		>
			<ListGroup>
				<ListRow
					icon={FileSpreadsheet}
					title={fileName}
					description={describeSheet(plan.sheet)}
					trailing={
						<IconButton
							icon={FolderOpen}
							variant="filled"
							accessibilityLabel="Change file"
							onPress={onPickFile}
						/>
					}
				/>
				{sheets.length > 1 && (
					<ListRow
						icon={Table}
						title="Sheet"
						valueText={plan.sheet.name}
						onPress={() => setIsSheetListOpen(true)}
					/>
				)}
			</ListGroup>
			<Section title="Add to">
				<ListGroup>
					<ChoiceRow
						role="radio"
						icon={Plus}
						title="New topic"
						description="With a field for each column"
						isSelected={!selectedTopic}
						onPress={() => handleSelect(plan.sheet, undefined)}
					/>
					{topics.map((topic) => (
						<ChoiceRow
							key={topic.id}
							role="radio"
							leading={<TopicIcon topic={topic} />}
							title={topic.name}
							description={describeFields(topic)}
							isSelected={topic.id === selectedTopic?.id}
							onPress={() => handleSelect(plan.sheet, topic)}
						/>
					))}
				</ListGroup>
			</Section>
			<OptionSheet
				title="Choose a sheet"
				isOpen={isSheetListOpen}
				onClose={() => setIsSheetListOpen(false)}
				options={sheets.map((sheet, sheetIndex) => ({
					value: sheetIndex,
					title: sheet.name,
					description: describeSheet(sheet),
				}))}
				selectedValue={sheets.indexOf(plan.sheet)}
				onSelect={(sheetIndex) =>
					handleSelect(sheets[sheetIndex] ?? plan.sheet, selectedTopic)
				}
			/>
		</StepScreen>
	);
}
