import { sort } from 'd3-array';

import { convertSheet } from '@/domain/import/convert-sheet';
import type { Conversion, SkippedRow } from '@/domain/import/converted-row';
import { getTargetTopic, type ImportPlan, isSavedTopic } from '@/domain/import/import-plan';
import { selectNewRows } from '@/domain/import/select-new-rows';
import type { ProgressListener } from '@/domain/progress-listener';
import type { ServiceContext } from '@/services/service-context';
import { getTopicEntryList } from '@/stores/selectors';

const PREVIEW_ROW_COUNT = 20;

/** `errors` is empty for a valid row. */
export interface PreviewRow extends SkippedRow {
	readonly isDuplicate: boolean;
}

export interface ImportPreview extends Conversion {
	readonly firstRows: readonly PreviewRow[];
	/** The valid rows that are already in the topic. */
	readonly duplicateCount: number;
}

/** Converts the whole sheet and compares it with the topic's entries. Writes nothing. */
export async function previewImport(
	{ adapters, journal }: ServiceContext,
	plan: ImportPlan,
	locale: string,
	onProgress?: ProgressListener,
): Promise<ImportPreview> {
	const topic = getTargetTopic(plan);
	const { rows, skippedRows } = await convertSheet(plan.sheet, {
		...plan.mapping,
		fields: topic.fields,
		locale,
		referenceTime: new Date(adapters.clock.getTime()),
		onProgress,
	});
	const state = await journal.getLoadedState();
	const entries = isSavedTopic(topic) ? getTopicEntryList(state, topic.id).getAll() : [];
	const newRows = selectNewRows(rows, entries);

	const candidateRows = [
		...rows
			.slice(0, PREVIEW_ROW_COUNT)
			.map((row) => ({ ...row, errors: [], isDuplicate: !newRows.includes(row) })),
		...skippedRows.slice(0, PREVIEW_ROW_COUNT).map((row) => ({ ...row, isDuplicate: false })),
	];
	const firstRows = sort(candidateRows, (row) => row.rowNumber).slice(0, PREVIEW_ROW_COUNT);
	return { rows, skippedRows, firstRows, duplicateCount: rows.length - newRows.length };
}
