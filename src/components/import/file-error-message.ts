import type { Formatter } from '@/domain/format/formatter';
import {
	MAX_COLUMN_COUNT,
	MAX_FILE_BYTE_LENGTH,
	MAX_ROW_COUNT,
	MAX_UNZIPPED_BYTE_LENGTH,
	MEGABYTE,
} from '@/domain/import/limits';
import { SpreadsheetError } from '@/domain/import/spreadsheet-error';

interface FileErrorMessage {
	readonly title: string;
	readonly description: string;
}

export function describeFileError({ formatNumber }: Formatter, error: unknown): FileErrorMessage {
	if (!(error instanceof SpreadsheetError)) {
		return {
			title: 'Couldn’t read this file',
			description:
				'Check that it has finished downloading to this phone, then choose it again.',
		};
	}
	switch (error.code) {
		case 'empty':
			return {
				title: 'This file has no rows',
				description: 'Tare needs at least one row of values below the column names.',
			};
		case 'damaged':
			return {
				title: 'This file is damaged',
				description: 'Save it again from your spreadsheet app, then choose the new copy.',
			};
		case 'encrypted':
			return {
				title: 'This file has a password',
				description: 'Save a copy without the password, then choose that copy.',
			};
		case 'unsupported':
			return {
				title: 'This isn’t a CSV or XLSX file',
				description: 'Save or export your records as CSV or XLSX, then choose that copy.',
			};
		case 'unbalanced-quotes':
			return {
				title: `Row ${error.rowNumber ?? 1} has a stray quotation mark`,
				description:
					'Tare can’t tell where that row ends. Remove the mark, or export the file again.',
			};
		case 'file-too-large':
			return {
				title: 'This file is too large',
				description: `The limit is ${MAX_FILE_BYTE_LENGTH / MEGABYTE} MB. Save just the sheet you need as a CSV file.`,
			};
		case 'unzipped-too-large':
			return {
				title: 'This file is too large',
				description: `It unpacks to more than ${MAX_UNZIPPED_BYTE_LENGTH / MEGABYTE} MB. Save just the sheet you need as a CSV file.`,
			};
		case 'too-many-rows':
			return {
				title: 'This file has too many rows',
				description: `The limit is ${formatNumber(MAX_ROW_COUNT)} rows. Split the file and import each part.`,
			};
		case 'too-many-columns':
			return {
				title: 'This file has too many columns',
				description: `The limit is ${formatNumber(MAX_COLUMN_COUNT)} columns. Save a copy with just the ones you need.`,
			};
	}
}
