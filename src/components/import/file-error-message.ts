import { msg } from '@lingui/core/macro';

import type { TitledMessage } from '@/components/ui/titled-message';
import type { Formatter } from '@/domain/format/formatter';
import {
	MAX_COLUMN_COUNT,
	MAX_FILE_BYTE_LENGTH,
	MAX_ROW_COUNT,
	MAX_UNZIPPED_BYTE_LENGTH,
	MEGABYTE,
} from '@/domain/import/limits';
import { SpreadsheetError } from '@/domain/import/spreadsheet-error';

export function describeFileError({ formatNumber }: Formatter, error: unknown): TitledMessage {
	if (!(error instanceof SpreadsheetError)) {
		return {
			title: msg`Couldn’t read this file`,
			description: msg`Check that it has finished downloading to this phone, then choose it again.`,
		};
	}
	const rowNumber = error.rowNumber ?? 1;
	const maxFileMegabytes = MAX_FILE_BYTE_LENGTH / MEGABYTE;
	const maxUnzippedMegabytes = MAX_UNZIPPED_BYTE_LENGTH / MEGABYTE;
	const maxRowCount = formatNumber(MAX_ROW_COUNT);
	const maxColumnCount = formatNumber(MAX_COLUMN_COUNT);
	switch (error.code) {
		case 'empty':
			return {
				title: msg`This file has no rows`,
				description: msg`Tare needs at least one row of values below the column names.`,
			};
		case 'damaged':
			return {
				title: msg`This file is damaged`,
				description: msg`Save it again from your spreadsheet app, then choose the new copy.`,
			};
		case 'encrypted':
			return {
				title: msg`This file has a password`,
				description: msg`Save a copy without the password, then choose that copy.`,
			};
		case 'unsupported':
			return {
				title: msg`This isn’t a CSV or XLSX file`,
				description: msg`Save or export your records as CSV or XLSX, then choose that copy.`,
			};
		case 'unbalanced-quotes':
			return {
				title: msg`Row ${rowNumber} has a stray quotation mark`,
				description: msg`Tare can’t tell where that row ends. Remove the mark, or export the file again.`,
			};
		case 'file-too-large':
			return {
				title: msg`This file is too large`,
				description: msg`The limit is ${maxFileMegabytes} MB. Save just the sheet you need as a CSV file.`,
			};
		case 'unzipped-too-large':
			return {
				title: msg`This file is too large`,
				description: msg`It unpacks to more than ${maxUnzippedMegabytes} MB. Save just the sheet you need as a CSV file.`,
			};
		case 'too-many-rows':
			return {
				title: msg`This file has too many rows`,
				description: msg`The limit is ${maxRowCount} rows. Split the file and import each part.`,
			};
		case 'too-many-columns':
			return {
				title: msg`This file has too many columns`,
				description: msg`The limit is ${maxColumnCount} columns. Save a copy with just the ones you need.`,
			};
	}
}
