import { getTypeTraits } from '@/domain/fields/field-behavior';
import { hasYear } from '@/domain/import/cells/parse-date-time';
import { hasPairs } from '@/domain/import/cells/split-pair';
import { isClockHeader, parseHeader, splitWords } from '@/domain/import/header';
import { findMeasuredInterval } from '@/domain/import/mapping/duration-evidence';
import { hasTimes } from '@/domain/import/mapping/score-date-columns';
import { getSamples, isMajority, type Sheet } from '@/domain/import/sheet';
import type { FieldDef, FieldType } from '@tare/protocol/field';

import { inferColumnType } from './infer-column-type';
import { inferNameAndUnit } from './infer-unit';

type ColumnField = Pick<FieldDef, 'name' | 'type' | 'unit'>;

const PRESSURE_HEADER_PATTERN = /\b(?:bp|rr|mmhg|pressure|blutdruck|bloeddruk|tension)\b|^sys/;
const IDENTIFIER_HEADER_PATTERN =
	/\b(?:id|serial(?: number| no)?|(?:bar|post)?code|zip|batch|lot|type|category)$|^(?:#|no|nr|row|year|month|week|day)$/;
const COLON_FORMAT_PATTERN = /^[hms]+(?::[hms]+)+$/i;
const MIN_DURATION_SECONDS = 300;

const PRESSURE_FIELDS: readonly ColumnField[] = [
	{ name: 'Systolic', type: 'number', unit: 'mmHg' },
	{ name: 'Diastolic', type: 'number', unit: 'mmHg' },
];

function getHeaderWords({ headers }: Sheet, columnIndex: number): string {
	return splitWords(headers[columnIndex] ?? '').join(' ');
}

/** Data frames are exported with an unnamed first column that counts the rows. */
function isRowCounter(sheet: Sheet, columnIndex: number): boolean {
	const values = getSamples(sheet, columnIndex).map(Number);
	return (
		sheet.headers[columnIndex] === 'Column A' &&
		[0, 1].some((start) => values.every((value, index) => value === start + index))
	);
}

/** An id is no quantity, a time of day is no duration, and a date field has a year but no time. */
function isLossyType(sheet: Sheet, columnIndex: number, type: FieldType): boolean {
	const headerWords = getHeaderWords(sheet, columnIndex);
	const samples = getSamples(sheet, columnIndex);
	switch (type) {
		case 'number':
			return IDENTIFIER_HEADER_PATTERN.test(headerWords) || isRowCounter(sheet, columnIndex);
		case 'duration':
			return (
				isClockHeader(headerWords) || findMeasuredInterval(sheet, columnIndex) !== undefined
			);
		case 'date':
			return hasTimes(sheet, columnIndex) || !isMajority(samples, hasYear);
		default:
			return false;
	}
}

/** "27725" in seconds reads better as a duration, unlike a shot time of "28". */
function hasLongDurations(sheet: Sheet, columnIndex: number, { unit }: ColumnField): boolean {
	const samples = getSamples(sheet, columnIndex);
	return (
		unit === 's' &&
		isMajority(samples, (cell) => parseFloat(String(cell)) >= MIN_DURATION_SECONDS)
	);
}

/** Returns a field of the type that the cells have. */
function inferLiteralField(sheet: Sheet, columnIndex: number, locale: string): ColumnField {
	const { name, unit } = inferNameAndUnit(sheet, columnIndex, locale);
	const isEmpty = getSamples(sheet, columnIndex).length === 0;
	const type = isEmpty && unit ? 'number' : inferColumnType(sheet, columnIndex);
	return getTypeTraits(type).canHaveUnit
		? { name, type, unit }
		: { name: sheet.headers[columnIndex] ?? '', type };
}

/** Returns the field for a column of a new topic, or two for a blood pressure such as "120/80". */
export function inferColumnFields(
	sheet: Sheet,
	columnIndex: number,
	locale: string,
): readonly ColumnField[] {
	const field = inferLiteralField(sheet, columnIndex, locale);
	if (sheet.source === 'tare-csv') return [field];

	const header = sheet.headers[columnIndex] ?? '';
	const isPressure = PRESSURE_HEADER_PATTERN.test(getHeaderWords(sheet, columnIndex));
	if (isPressure && hasPairs(sheet, columnIndex)) return PRESSURE_FIELDS;
	if (isLossyType(sheet, columnIndex, field.type)) return [{ name: header, type: 'text' }];
	if (hasLongDurations(sheet, columnIndex, field)) {
		return [{ name: field.name, type: 'duration' }];
	}
	const { name, bracketText = '' } = parseHeader(header);
	return [name && COLON_FORMAT_PATTERN.test(bracketText) ? { ...field, name } : field];
}
