import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '@/domain/import/limits';
import {
	type ColumnProfile,
	type Grid,
	listEntryRows,
	type Sheet,
	type Table,
	takeSamples,
} from '@/domain/import/sheet';
import { assertWithinLimit } from '@/domain/import/spreadsheet-error';
import type { TimeSlicer } from '@/domain/time-slicer';

import { addDateColumn } from './add-date-column';
import { fillDatesDown, markNonEntryRows } from './classify-rows';
import { locateTable } from './locate-table';
import { inheritEvidence, profileColumn } from './profile-column';
import { splitByName } from './split-by-name';
import { findDatedTitle, joinCells } from './titles';
import { transposeTable } from './transpose-table';

/** Brings any layout into one shape: a header, then a row for each entry, with its date. */
async function normalizeLayout(
	grid: Grid,
	fileName: string,
	slicer: TimeSlicer,
): Promise<Table & Pick<Sheet, 'captions' | 'title' | 'isTransposed'>> {
	const isExport = grid.source === 'tare-csv';
	const transposedTable = isExport ? undefined : transposeTable(grid);
	const { titleRows, ...table } = transposedTable ?? locateTable(grid);
	assertWithinLimit('too-many-rows', 'rowCount', table.rows.length, MAX_ROW_COUNT);
	assertWithinLimit('too-many-columns', 'columnCount', table.headers.length, MAX_COLUMN_COUNT);
	if (isExport) return { ...table, captions: [] };

	const captions = [...titleRows.map(joinCells), grid.name, fileName];
	const title = findDatedTitle(captions, fileName);
	if (transposedTable) return { ...table, captions, title, isTransposed: true };
	await slicer.yieldIfDue();
	const markedTable = markNonEntryRows(table);
	await slicer.yieldIfDue();
	return {
		...(addDateColumn(markedTable, title) ?? fillDatesDown(markedTable)),
		captions,
		title,
	};
}

async function profileTable(
	table: Table,
	grid: Grid,
	slicer: TimeSlicer,
): Promise<Pick<Sheet, 'profiles' | 'sampleRows'>> {
	const rows = listEntryRows(table);
	const profiles: ColumnProfile[] = [];
	for (const columnIndex of table.headers.keys()) {
		await slicer.yieldIfDue();
		profiles.push(profileColumn(rows, columnIndex, grid));
	}
	return { profiles, sampleRows: takeSamples(rows) };
}

export async function createSheet(
	grid: Grid,
	fileName: string,
	slicer: TimeSlicer,
): Promise<Sheet> {
	await slicer.yieldIfDue();
	const table = await normalizeLayout(grid, fileName, slicer);
	const sheet = { ...grid, ...table, ...(await profileTable(table, grid, slicer)), parts: [] };
	if (grid.source === 'tare-csv') return sheet;

	const parts: Sheet[] = [];
	for (const { name, sourceIndexes, ...part } of splitByName(sheet)) {
		const { profiles: ownProfiles, sampleRows } = await profileTable(part, grid, slicer);
		const profiles = ownProfiles.map((profile, columnIndex) =>
			inheritEvidence(profile, sheet.profiles[sourceIndexes[columnIndex] ?? 0] ?? profile),
		);
		parts.push({ ...sheet, ...part, partName: name, profiles, sampleRows });
	}
	return { ...sheet, parts };
}
