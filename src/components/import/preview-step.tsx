import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import type { Formatter } from '@/domain/format/formatter';
import { useFormatter } from '@/hooks/use-formatter';
import type { ImportPreview, PlanPreview } from '@/services/import/preview-import';

import { ConflictWarning } from './conflict-warning';
import { PreviewTable } from './preview-table';
import { RowCounts } from './row-counts';
import { StepScreen } from './step-screen';

function getTableTitle(
	{ formatNumber, translate }: Formatter,
	{ plan: { sheet, topic }, firstRows }: PlanPreview,
): string {
	if (sheet.partName !== undefined) return topic.name;
	const rowCount = firstRows.length;
	if (rowCount >= sheet.rows.length) return translate(msg`All rows`);
	const count = formatNumber(rowCount);
	return translate(msg`${plural(rowCount, { one: `First row`, other: `First ${count} rows` })}`);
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
	const { t } = useLingui();
	const formatter = useFormatter();
	const { parts, skippedRows, countByStatus } = preview;
	const addedCount = countByStatus.new + (omitsConflicts ? 0 : countByStatus.conflict);
	const count = formatter.formatNumber(addedCount);
	const importLabel =
		addedCount > 0
			? t`${plural(addedCount, {
					one: `Import ${count} row`,
					other: `Import ${count} rows`,
				})}`
			: t`Finish`;
	const footer = parts.some(({ rows }) => rows.length > 0) ? (
		<Button label={importLabel} onPress={onImport} />
	) : (
		<Button label={t`Change the columns`} onPress={onBack} />
	);

	return (
		<StepScreen
			stepNumber={3}
			title={t`Check your rows`}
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
					title={getTableTitle(formatter, part)}
					plan={part.plan}
					rows={part.firstRows}
				/>
			))}
		</StepScreen>
	);
}
