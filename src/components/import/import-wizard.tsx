import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import type { Formatter } from '@/domain/format/formatter';
import {
	type ImportPlan,
	listIncludedPlans,
	validateMapping,
} from '@/domain/import/plan/import-plan';
import type { Spreadsheet } from '@/domain/import/sheet';
import { useImportPlans } from '@/hooks/import/use-import-plans';
import { useImportSteps } from '@/hooks/import/use-import-steps';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';

import { MappingStep } from './mapping-step';
import { PartsStep } from './parts-step';
import { PreviewStep } from './preview-step';
import { ProgressScreen } from './progress-screen';
import { ReportScreen } from './report-screen';
import { SourceStep } from './source-step';

interface ImportWizardProps {
	readonly spreadsheet: Spreadsheet;
	readonly topicId: string | undefined;
	readonly onPickFile: () => void;
}

function describeDestination(
	{ formatNumber, translate }: Formatter,
	plans: readonly ImportPlan[],
): string {
	const topics = [...new Set(plans.map(({ topic }) => topic))];
	const topicCount = topics.length;
	if (topicCount === 1)
		return topics.map(({ name }) => name.trim()).join() || translate(msg`New topic`);
	const count = formatNumber(topicCount);
	return translate(
		msg`${plural(topicCount, { one: `${count} topic`, other: `${count} topics` })}`,
	);
}

export function ImportWizard({ spreadsheet, topicId, onPickFile }: ImportWizardProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { sheet, plans, updatePlan, resetPlans, resetPart } = useImportPlans(
		spreadsheet,
		topicId,
	);
	const includedPlans = listIncludedPlans(plans);
	const isRemembered =
		includedPlans.length > 0 &&
		includedPlans.every((plan) => plan.isRemembered && !validateMapping(plan));
	const hasTopics = useJournal(({ topics }) => topics.size > 0);
	const hasSourceChoice = hasTopics || spreadsheet.sheets.length > 1 || sheet.parts.length > 0;
	const { step, showSource, showMapping, showPreview, setOmitsConflicts, startImport } =
		useImportSteps(plans, hasSourceChoice ? 'source' : 'mapping');
	useDiscardGuard({
		hasUnsavedChanges: step.name === 'mapping' || step.name === 'preview',
		title: t`Discard this import?`,
	});
	const subtitle = `${spreadsheet.fileName} → ${describeDestination(formatter, includedPlans)}`;

	switch (step.name) {
		case 'source':
			return (
				<SourceStep
					spreadsheet={spreadsheet}
					sheet={sheet}
					plans={plans}
					isRemembered={isRemembered}
					onSelect={resetPlans}
					onReviewColumns={showMapping}
					onPickFile={onPickFile}
					onContinue={isRemembered ? showPreview : showMapping}
				/>
			);
		case 'mapping':
			return plans[0].sheet !== sheet ? (
				<PartsStep
					subtitle={subtitle}
					plans={plans}
					onChange={updatePlan}
					onSelectDestination={resetPart}
					onBack={showSource}
					onContinue={showPreview}
				/>
			) : (
				<MappingStep
					subtitle={subtitle}
					plan={plans[0]}
					onChange={updatePlan}
					onBack={showSource}
					onContinue={showPreview}
				/>
			);
		case 'converting':
			return (
				<ProgressScreen
					title={t`Checking your rows`}
					subtitle={subtitle}
					fraction={step.fraction}
				/>
			);
		case 'preview':
			return (
				<PreviewStep
					subtitle={subtitle}
					preview={step.preview}
					omitsConflicts={step.omitsConflicts}
					onChangeOmitsConflicts={setOmitsConflicts}
					onBack={showMapping}
					onImport={() => startImport(step)}
				/>
			);
		case 'saving':
			return (
				<ProgressScreen
					title={t`Adding your rows`}
					subtitle={subtitle}
					fraction={step.fraction}
				/>
			);
		case 'report':
			return (
				<ReportScreen subtitle={subtitle} results={step.results} preview={step.preview} />
			);
	}
}
