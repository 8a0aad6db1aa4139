import { sort } from 'd3-array';

import type { RowStatus } from '@/domain/import/compare-rows';
import { convertSheet } from '@/domain/import/convert-sheet';
import type { Conversion, SkippedRow } from '@/domain/import/converted-row';
import {
	getCellOptions,
	getTargetTopic,
	type ImportPlan,
	listIncludedPlans,
} from '@/domain/import/plan/import-plan';
import type { ParseOptions } from '@/domain/parser/parse-result';
import type { ProgressListener } from '@/domain/progress-listener';
import type { ServiceContext } from '@/services/service-context';

import { compareWithTopic } from './compare-with-topic';

const PREVIEW_ROW_COUNT = 20;
const MIN_PART_ROW_COUNT = 3;

/** A valid row has a `status` and no `errors`. */
export interface PreviewRow extends SkippedRow {
	readonly status?: RowStatus;
}

export interface PlanPreview extends Conversion {
	readonly plan: ImportPlan;
	readonly firstRows: readonly PreviewRow[];
}

export interface ImportPreview {
	/** One for each included plan. */
	readonly parts: readonly PlanPreview[];
	readonly excludedPartNames: readonly string[];
	readonly options: ParseOptions;
	/** The skipped rows of all parts, in file order. */
	readonly skippedRows: readonly SkippedRow[];
	/** The valid rows of all parts. */
	readonly countByStatus: Readonly<Record<RowStatus, number>>;
}

function takeFirstRows(
	{ rows, skippedRows }: Conversion,
	statuses: readonly RowStatus[],
	rowCount: number,
): PreviewRow[] {
	const candidateRows = [
		...rows
			.slice(0, rowCount)
			.map((row, index) => ({ ...row, errors: [], status: statuses[index] })),
		...skippedRows.slice(0, rowCount),
	];
	return sort(candidateRows, (row) => row.rowNumber).slice(0, rowCount);
}

/** Converts every row and compares it with its topic's entries. Writes nothing. */
export async function previewImport(
	{ adapters, journal }: ServiceContext,
	plans: readonly ImportPlan[],
	locale: string,
	onProgress?: ProgressListener,
): Promise<ImportPreview> {
	const options = { locale, referenceTime: new Date(adapters.clock.getTime()) };
	const includedPlans = listIncludedPlans(plans);
	const rowCount = Math.max(
		MIN_PART_ROW_COUNT,
		Math.floor(PREVIEW_ROW_COUNT / includedPlans.length),
	);
	const parts: PlanPreview[] = [];
	const countByStatus = { new: 0, duplicate: 0, conflict: 0 };
	for (const plan of includedPlans) {
		const topic = getTargetTopic(plan);
		const conversion = await convertSheet(plan.sheet, {
			...plan.mapping,
			...getCellOptions(topic, options),
			fields: topic.fields,
			onProgress: (fraction) =>
				onProgress?.((parts.length + fraction) / includedPlans.length),
		});
		const statuses = compareWithTopic(await journal.getLoadedState(), topic, conversion.rows);
		for (const status of statuses) countByStatus[status] += 1;
		parts.push({
			...conversion,
			plan,
			firstRows: takeFirstRows(conversion, statuses, rowCount),
		});
	}
	return {
		parts,
		excludedPartNames: plans
			.filter(({ isExcluded }) => isExcluded)
			.flatMap(({ sheet }) => sheet.partName ?? []),
		options,
		skippedRows: sort(
			parts.flatMap(({ skippedRows }) => skippedRows),
			(row) => row.rowNumber,
		),
		countByStatus,
	};
}
