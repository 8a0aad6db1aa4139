import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import type { ImportPlan } from '@/domain/import/import-plan';
import { useFormatter } from '@/hooks/use-formatter';
import type { ImportPreview } from '@/services/import/preview-import';

import { PreviewTable } from './preview-table';
import { RowCounts } from './row-counts';
import { StepScreen } from './step-screen';

interface PreviewStepProps {
	readonly subtitle: string;
	readonly plan: ImportPlan;
	readonly preview: ImportPreview;
	readonly onBack: () => void;
	readonly onImport: () => void;
}

export function PreviewStep({
	subtitle,
	plan,
	preview,
	onBack,
	onImport,
}: PreviewStepProps): ReactNode {
	const { formatCount } = useFormatter();
	const { rows, skippedRows, firstRows, duplicateCount } = preview;
	const addedCount = rows.length - duplicateCount;
	const importLabel =
		addedCount > 0 ? `Import ${formatCount(addedCount, 'row', 'rows')}` : 'Finish';
	const footer =
		rows.length > 0 ? (
			<Button label={importLabel} onPress={onImport} />
		) : (
			<Button label="Change the columns" onPress={onBack} />
		);
	const isPartial = firstRows.length < plan.sheet.rows.length;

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
				duplicateCount={duplicateCount}
			/>
			<PreviewTable
				title={isPartial ? `First ${firstRows.length} rows` : 'All rows'}
				plan={plan}
				rows={firstRows}
			/>
		</StepScreen>
	);
}
