import type { ParseOptions } from '@/domain/parser/parse-result';
import { MAX_TIMESTAMP, MIN_TIMESTAMP } from '@tare/protocol/limits';

import { createDateCellGetter } from './cells/date-cell-getter';
import { convertToTimestamp, parseDateTime } from './cells/parse-date-time';
import { parseTimeCell } from './cells/parse-time';
import { isPlaceholder } from './cells/placeholders';
import type { RowError } from './converted-row';
import { splitWords } from './header';
import { type ColumnMapping, TIMESTAMP_FIELD } from './mapping/column-mapping';
import { resolveColumnFormat } from './mapping/resolve-column-format';
import { getCell, isFilled, type Sheet, type SheetRow } from './sheet';

const SUMMARY_LABEL_PATTERN =
	/^(?:(?:grand |sub)?totals?|totaal|totale|sum|summ[ae]|soma|suma|gesamt|average|avg|mean|mittelwert|durchschnitt|moyenne|promedio|gemiddelde|合計|平均):?$/i;

function isSummaryRow({ cells }: SheetRow): boolean {
	return SUMMARY_LABEL_PATTERN.test(String(cells.find(isFilled)));
}

function isUtcHeader(header = ''): boolean {
	return ['utc', 'gmt'].includes(splitWords(header).at(-1) ?? '');
}

/** Creates a reader that returns the timestamp of a row, or the reason why it has none. */
export function createTimestampReader(
	sheet: Sheet,
	{ locale, referenceTime, ...mapping }: ColumnMapping & ParseOptions,
): (row: SheetRow) => number | RowError {
	const [dateColumnIndex, timeColumnIndex] = mapping.timestampColumnIndexes;
	if (dateColumnIndex === undefined) {
		return (row) => (isSummaryRow(row) ? { code: 'summary-row' } : referenceTime.getTime());
	}

	const dateColumn = { field: TIMESTAMP_FIELD, columnIndex: dateColumnIndex };
	const { dateOrder } = resolveColumnFormat(sheet, dateColumn, mapping, locale);
	const dateOptions = { dateOrder, referenceTime };
	const getDateCell = createDateCellGetter(sheet, dateColumnIndex);
	const isUtc = mapping.timestampColumnIndexes.some((index) => isUtcHeader(sheet.headers[index]));
	const defaultOffsetMs = isUtc ? 0 : undefined;

	return (row) => {
		const dateText = String(getDateCell(row));
		const dateTime = parseDateTime(dateText, dateOptions);
		if (!dateTime) {
			return isSummaryRow(row)
				? { code: 'summary-row' }
				: { code: 'invalid-date', cellText: dateText };
		}

		let { time } = dateTime;
		const timeCell = getCell(row, timeColumnIndex);
		if (!isPlaceholder(timeCell)) {
			time = parseTimeCell(timeCell) ?? parseDateTime(timeCell, dateOptions)?.time;
			if (!time) return { code: 'invalid-time', cellText: String(timeCell) };
		}

		const timestamp = convertToTimestamp({
			day: dateTime.day,
			time: time && {
				clockMs: time.clockMs,
				utcOffsetMs: time.utcOffsetMs ?? defaultOffsetMs,
			},
		});
		const isInRange = timestamp >= MIN_TIMESTAMP && timestamp <= MAX_TIMESTAMP;
		return isInRange ? timestamp : { code: 'invalid-date', cellText: dateText };
	};
}
