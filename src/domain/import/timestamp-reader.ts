import type { ParseOptions } from '@/domain/parser/parse-result';
import { getDayStart } from '@/domain/series/period';
import { MAX_TIMESTAMP, MIN_TIMESTAMP } from '@tare/protocol/limits';

import { createDateCellGetter } from './cells/date-cell-getter';
import {
	convertToTimestamp,
	type DateTime,
	getWallTime,
	parseDateTime,
	probeDateTime,
} from './cells/parse-date-time';
import { parseTimeCell } from './cells/parse-time';
import { isPlaceholder } from './cells/placeholders';
import type { ConvertedRow, RowError } from './converted-row';
import { splitWords } from './header';
import { type ColumnMapping, TIMESTAMP_FIELD } from './mapping/column-mapping';
import { inferYears } from './mapping/infer-years';
import { resolveColumnFormat } from './mapping/resolve-column-format';
import { getCell, type Sheet, type SheetRow } from './sheet';

type RowTime = Pick<ConvertedRow, 'measuredAt' | 'wallTime' | 'isUndated'>;

function isUtcHeader(header = ''): boolean {
	return ['utc', 'gmt'].includes(splitWords(header).at(-1) ?? '');
}

/** Creates a reader that returns the time of a row, or the reason why it has none. */
export function createTimestampReader(
	sheet: Sheet,
	options: ColumnMapping & ParseOptions,
): (row: SheetRow) => RowTime | RowError {
	const { locale, referenceTime, timestampColumnIndexes } = options;
	const [dateColumnIndex, timeColumnIndex] = timestampColumnIndexes;
	if (dateColumnIndex === undefined)
		return () => ({ measuredAt: referenceTime.getTime(), isUndated: true });

	const dateColumn = { field: TIMESTAMP_FIELD, columnIndex: dateColumnIndex };
	const { dateOrder } = resolveColumnFormat(sheet, dateColumn, options, locale);
	const years = inferYears(sheet, options, options);
	const getDateCell = createDateCellGetter(sheet, dateColumnIndex);
	const isUtc = timestampColumnIndexes.some((index) => isUtcHeader(sheet.headers[index]));
	// Tare's own export restores every entry, whatever this phone's clock says.
	const endTime =
		sheet.source === 'tare-csv' ? MAX_TIMESTAMP + 1 : getDayStart(referenceTime.getTime(), 1);

	function readDate(row: SheetRow, dateText: string): DateTime | undefined {
		const yearOffset = years?.yearOffsetByRow.get(row);
		if (!years || yearOffset === undefined)
			return parseDateTime(dateText, { dateOrder, referenceTime });
		const year = years.firstYear + yearOffset;
		const dateTime = parseDateTime(dateText, {
			dateOrder,
			referenceTime: new Date(year, 11, 31),
		});
		// 29 February resolves to an earlier year if `year` lacks it.
		return dateTime?.day.getFullYear() === year ? dateTime : undefined;
	}

	return (row) => {
		const cellText = String(getDateCell(row));
		const dateTime = readDate(row, cellText);
		if (!dateTime) return { code: 'invalid-date', cellText };

		let { time } = dateTime;
		const timeCell = getCell(row, timeColumnIndex);
		if (!isPlaceholder(timeCell)) {
			time = parseTimeCell(timeCell) ?? probeDateTime(timeCell)?.time;
			if (!time) return { code: 'invalid-time', cellText: String(timeCell) };
		}
		if (time && isUtc) time = { ...time, utcOffsetMs: time.utcOffsetMs ?? 0 };

		const { day } = dateTime;
		const measuredAt = convertToTimestamp({ day, time });
		if (measuredAt >= endTime) return { code: 'future-date', cellText };
		if (!(measuredAt >= MIN_TIMESTAMP)) return { code: 'invalid-date', cellText };
		return {
			measuredAt,
			wallTime: time?.utcOffsetMs === undefined ? getWallTime({ day, time }) : undefined,
		};
	};
}
