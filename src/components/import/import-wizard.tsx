import type { ReactNode } from 'react';

import type { Spreadsheet } from '@/domain/import/sheet';
import { useImportPlan } from '@/hooks/import/use-import-plan';
import { useImportSteps } from '@/hooks/import/use-import-steps';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useJournal } from '@/hooks/use-journal';

import { MappingStep } from './mapping-step';
import { PreviewStep } from './preview-step';
import { ProgressScreen } from './progress-screen';
import { ReportScreen } from './report-screen';
import { SourceStep } from './source-step';

interface ImportWizardProps {
	readonly spreadsheet: Spreadsheet;
	readonly topicId: string | undefined;
	readonly onPickFile: () => void;
}

export function ImportWizard({ spreadsheet, topicId, onPickFile }: ImportWizardProps): ReactNode {
	const { plan, setPlan, resetPlan } = useImportPlan(spreadsheet, topicId);
	const hasTopics = useJournal(({ topics }) => topics.size > 0);
	const hasSourceChoice = hasTopics || spreadsheet.sheets.length > 1;
	const { step, showSource, showMapping, showPreview, startImport } = useImportSteps(
		plan,
		hasSourceChoice ? 'source' : 'mapping',
	);
	useDiscardGuard({
		hasUnsavedChanges: step.name === 'mapping' || step.name === 'preview',
		title: 'Discard this import?',
	});
	const subtitle = `${spreadsheet.fileName} → ${plan.topic.name.trim() || 'New topic'}`;

	switch (step.name) {
		case 'source':
			return (
				<SourceStep
					spreadsheet={spreadsheet}
					plan={plan}
					onSelect={resetPlan}
					onPickFile={onPickFile}
					onContinue={showMapping}
				/>
			);
		case 'mapping':
			return (
				<MappingStep
					subtitle={subtitle}
					plan={plan}
					onChange={setPlan}
					onBack={showSource}
					onContinue={showPreview}
				/>
			);
		case 'converting':
			return (
				<ProgressScreen
					title="Checking your rows"
					subtitle={subtitle}
					fraction={step.fraction}
				/>
			);
		case 'preview':
			return (
				<PreviewStep
					subtitle={subtitle}
					plan={plan}
					preview={step.preview}
					onBack={showMapping}
					onImport={() => startImport(step.preview)}
				/>
			);
		case 'saving':
			return (
				<ProgressScreen
					title="Adding your rows"
					subtitle={subtitle}
					fraction={step.fraction}
				/>
			);
		case 'report':
			return (
				<ReportScreen subtitle={subtitle} result={step.result} conversion={step.preview} />
			);
	}
}
