import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { useFormatter } from '@/hooks/use-formatter';
import type { ImportPreview, PlanPreview } from '@/services/import/preview-import';

import { ConflictWarning } from './conflict-warning';
import { PreviewTable } from './preview-table';
import { RowCounts } from './row-counts';
import { StepScreen } from './step-screen';

function getTableTitle({ plan: { sheet, topic }, firstRows }: PlanPreview): string {
	if (sheet.partName !== undefined) return topic.name;
	return firstRows.length < sheet.rows.length ? `First ${firstRows.length} rows` : 'All rows';
}

interface PreviewStepProps {
	readonly subtitle: string;
	readonly preview: ImportPreview;
	readonly omitsConflicts: boolean;
	readonly onChangeOmitsConflicts: (omitsConflicts: boolean) => void;
	readonly onBack: () => void;
	readonly onImport: () => void;
}

export function PreviewStep({
	subtitle,
	preview,
	omitsConflicts,
	onChangeOmitsConflicts,
	onBack,
	onImport,
}: PreviewStepProps): ReactNode {
	const { formatCount } = useFormatter();
	const { parts, skippedRows, countByStatus } = preview;
	const addedCount = countByStatus.new + (omitsConflicts ? 0 : countByStatus.conflict);
	const importLabel =
		addedCount > 0 ? `Import ${formatCount(addedCount, 'row', 'rows')}` : 'Finish';
	const footer = parts.some(({ rows }) => rows.length > 0) ? (
		<Button label={importLabel} onPress={onImport} />
	) : (
		<Button label="Change the columns" onPress={onBack} />
	);

	return (
		<StepScreen
			stepNumber={3}
			title="Check your rows"
			subtitle={subtitle}
			onBack={onBack}
			footer={footer}
		>
			<RowCounts
				isImported={false}
				addedCount={addedCount}
				skippedCount={skippedRows.length}
				duplicateCount={countByStatus.duplicate}
			/>
			{countByStatus.conflict > 0 && (
				<ConflictWarning
					conflictCount={countByStatus.conflict}
					isOmitted={omitsConflicts}
					onChange={onChangeOmitsConflicts}
				/>
			)}
			{parts.map((part, partIndex) => (
				<PreviewTable
					key={partIndex}
					title={getTableTitle(part)}
					plan={part.plan}
					rows={part.firstRows}
				/>
			))}
		</StepScreen>
	);
}
