import { randomUUID } from 'node:crypto';

import { format } from 'date-fns/format';
import { utils, write } from 'xlsx';

import { convertSheet } from '@/domain/import/convert-sheet';
import { suggestMapping } from '@/domain/import/mapping/suggest-mapping';
import { planImport } from '@/domain/import/plan/plan-import';
import { readSpreadsheet } from '@/domain/import/read-spreadsheet';

import { buildField } from './builders';
import { importWithDefaults } from './import-with-defaults';

export const IMPORT_OPTIONS = {
	locale: 'en-GB',
	referenceTime: new Date(2027, 0, 9, 12),
	createId: randomUUID,
};

/** A cell is a plain value, or an xlsx cell object such as `{ t: 'n', v: 0.5, z: '0%' }`. */
export function buildWorkbook(rowsBySheetName, metadata = {}, mergedRanges = []) {
	const workbook = { ...utils.book_new(), Workbook: metadata };
	for (const [name, rows] of Object.entries(rowsBySheetName)) {
		utils.book_append_sheet(
			workbook,
			{ ...utils.aoa_to_sheet(rows), '!merges': mergedRanges.map(utils.decode_range) },
			name,
		);
	}
	return new Uint8Array(write(workbook, { type: 'array', bookSST: true }));
}

/** Builds a field whose id is its name. */
export function buildNamedField(name, overrides = {}) {
	return buildField({ id: name, name, ...overrides });
}

export async function readFirstSheet(content) {
	const [sheet] = await readSpreadsheet(new Uint8Array(Buffer.from(content)));
	return sheet;
}

/** Converts the first sheet with the suggested mapping. */
export async function convertContent(content, fields, locale = 'en-GB') {
	const sheet = await readFirstSheet(content);
	return convertSheet(sheet, { ...suggestMapping(sheet, fields, locale), fields, locale });
}

/** Returns CSV text with a date column and one column of `cells`. */
export function buildColumnCsv(header, cells) {
	return [`Date,"${header}"`, ...cells.map((cell) => `2025-01-31,"${cell}"`)].join('\n');
}

/** Returns the first suggested plan: for `topic` if one is given, and otherwise for a new topic. */
export async function planContent(content, topic = undefined) {
	const sheets = await readSpreadsheet(new Uint8Array(Buffer.from(content)));
	const spreadsheet = { fileName: 'tank-log.xlsx', sheets };
	const context = {
		...IMPORT_OPTIONS,
		spreadsheet,
		topics: topic ? [topic] : [],
		layouts: [],
		templates: [],
	};
	return planImport(context, topic?.id)[0];
}

/** Accepts every default. Each entry is flat: `{ time: '2025-01-31 12:00', Weight: 70, note }`. */
export async function importContent(content, options = {}) {
	const bytes = new Uint8Array(Buffer.from(content));
	const topics = await importWithDefaults(bytes, {
		...IMPORT_OPTIONS,
		fileName: 'log.csv',
		...options,
	});
	return topics.map((topic) => ({
		...topic,
		entries: topic.entries.map(({ measuredAt, values, note }) => ({
			time: format(measuredAt, 'yyyy-MM-dd HH:mm'),
			...Object.fromEntries(topic.fields.map(({ id, name }) => [name, values[id]])),
			note,
		})),
	}));
}
