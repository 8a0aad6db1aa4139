import type { ColumnFormat } from '@/domain/import/cells/column-format';
import {
	type ColumnDateOrder,
	isFullDate,
	isSpelledDate,
} from '@/domain/import/cells/parse-date-time';
import {
	hasWord,
	isDateHeader,
	isNoteHeader,
	isTimeHeader,
	splitWords,
} from '@/domain/import/header';
import { type Evidence, getSamples, isMajority, type Sheet } from '@/domain/import/sheet';
import { DURATION_WORDS, RATE_WORDS, TIME_WORDS } from '@/domain/import/vocabulary';
import { type ColonFormat, createNumericField } from '@/domain/parser/numeric-field';
import { getDateOrder, getDecimalSeparator } from '@/domain/parser/readers/locale-conventions';
import type { DecimalSeparator } from '@/domain/parser/readers/numeral';

import type { ColumnMapping, MappedField } from './column-mapping';
import { findIntervalUnit, listSpeeds } from './duration-evidence';
import { listColumnUnits } from './list-column-units';

const DOTTED_DATE_PATTERN = /^\D*\d\d?\. ?\d/;
/** Slower than a hike; the same figure per minute is 90 km/h. */
const MIN_KILOMETERS_PER_HOUR = 1.5;

/** Returns the notation on which all of `evidenceList` agrees, if there is one. */
function findSoleNotation<Notation>(
	evidenceList: readonly (Evidence<Notation> | undefined)[],
): Notation | undefined {
	const notations = new Set(evidenceList.flatMap((evidence) => evidence?.notations ?? []));
	return notations.size === 1 ? [...notations][0] : undefined;
}

/** No locale that writes dates with dots puts the month first, and few have a decimal point. */
function hasDottedDates(sheet: Sheet, columnIndex: number): boolean {
	const [firstCell = ''] = getSamples(sheet, columnIndex);
	return DOTTED_DATE_PATTERN.test(String(firstCell)) && isSpelledDate(firstCell);
}

/** A spreadsheet app separates cells by semicolons because its numbers have commas. */
function findDialectSeparator(sheet: Sheet, ambiguousCell = ''): DecimalSeparator | undefined {
	const isDotted = sheet.headers.some((_, columnIndex) => hasDottedDates(sheet, columnIndex));
	const hasComma = ambiguousCell.includes(',');
	if (sheet.delimiter === ',') return isDotted || hasComma ? undefined : '.';
	return isDotted || (sheet.delimiter === ';' && hasComma) ? ',' : undefined;
}

function inferDecimalSeparator(
	sheet: Sheet,
	columnIndex: number,
	locale: string,
): DecimalSeparator {
	// The dot of the date "05.01." or the time "7.40" says nothing about numbers.
	const numberProfiles = sheet.profiles.filter((profile, index) => {
		if (profile.decimalSeparator.notations.length === 0) return false;
		const header = sheet.headers[index] ?? '';
		return !(
			hasDottedDates(sheet, index) ||
			isDateHeader(header) ||
			isTimeHeader(header) ||
			isNoteHeader(header)
		);
	});
	return (
		findSoleNotation(numberProfiles.map((profile) => profile.decimalSeparator)) ??
		findDialectSeparator(sheet, sheet.profiles[columnIndex]?.decimalSeparator.ambiguousCell) ??
		getDecimalSeparator(locale)
	);
}

export function inferDateOrder(sheet: Sheet, columnIndex: number, locale: string): ColumnDateOrder {
	const evidence = sheet.profiles[columnIndex]?.dateOrder;
	const ownOrder = evidence?.likelyOrder ?? findSoleNotation([evidence]);
	if (ownOrder || !evidence?.ambiguousCell) return ownOrder ?? getDateOrder(locale);

	const dateProfiles = sheet.profiles.filter(({ samples }) => isFullDate(samples[0] ?? ''));
	return (
		findSoleNotation(dateProfiles.map((profile) => profile.dateOrder)) ??
		(DOTTED_DATE_PATTERN.test(evidence.ambiguousCell) ? 'day-first' : getDateOrder(locale))
	);
}

/** Returns the format that a header such as "Sleep (h:mm)" states, or that a start and an end column prove. */
export function findCertainColonFormat(sheet: Sheet, columnIndex: number): ColonFormat | undefined {
	const header = sheet.headers[columnIndex] ?? '';
	if (/\bh?h:mm\b(?!:)|[([](?:h|hrs?|hours)[)\]]/i.test(header)) return 'hours-minutes';
	if (/(?:^|[^:m])m?m:ss\b|[([](?:min|s\b|sec)/i.test(header)) return 'minutes-seconds';
	const unit = sheet.profiles[columnIndex]?.colonCell && findIntervalUnit(sheet, columnIndex);
	if (!unit) return undefined;
	return unit === 'h' ? 'hours-minutes' : 'minutes-seconds';
}

/** A name such as "Sleep" decides; then the other durations, the speed over a distance, and the workbook's cell format. */
function inferColonFormat(sheet: Sheet, { field, columnIndex }: MappedField): ColonFormat {
	const header = sheet.headers[columnIndex] ?? '';
	const { colonFormat } = createNumericField({
		...field,
		aliases: [...field.aliases, ...splitWords(header)],
	});
	const colonCell = sheet.profiles[columnIndex]?.colonCell;
	if (colonFormat === 'hours-minutes' || !colonCell || hasWord(header, RATE_WORDS))
		return colonFormat;

	// A break is written like the working time beside it.
	if (sheet.headers.some((_, index) => findCertainColonFormat(sheet, index) === 'hours-minutes'))
		return 'hours-minutes';

	// A spreadsheet formats a typed "23:41" as hours and minutes, whatever was meant.
	const isTotalTime = splitWords(header).every(
		(word) => TIME_WORDS.has(word) || DURATION_WORDS.has(word),
	);
	const speeds = isTotalTime ? listSpeeds(sheet, columnIndex) : [];
	const isHours =
		speeds.length > 0
			? isMajority(speeds, (speed) => speed >= MIN_KILOMETERS_PER_HOUR)
			: sheet.hourCells?.has(colonCell);
	return isHours ? 'hours-minutes' : colonFormat;
}

/** A column's own cells decide; then the user's answer, the rest of the file, and the locale. */
export function resolveColumnFormat(
	sheet: Sheet,
	mappedField: MappedField,
	{ formatByColumnIndex }: Pick<ColumnMapping, 'formatByColumnIndex'>,
	locale: string,
): ColumnFormat {
	const { columnIndex } = mappedField;
	const profile = sheet.profiles[columnIndex];
	const answers = formatByColumnIndex?.[columnIndex] ?? {};
	// A first part over 12 proves only that it is not the month.
	const certainDateOrder =
		answers.dateOrder === 'year-first' ? undefined : findSoleNotation([profile?.dateOrder]);
	return {
		decimalSeparator:
			findSoleNotation([profile?.decimalSeparator]) ??
			answers.decimalSeparator ??
			inferDecimalSeparator(sheet, columnIndex, locale),
		dateOrder:
			certainDateOrder ?? answers.dateOrder ?? inferDateOrder(sheet, columnIndex, locale),
		colonFormat:
			findCertainColonFormat(sheet, columnIndex) ??
			answers.colonFormat ??
			inferColonFormat(sheet, mappedField),
		unit: answers.unit ?? listColumnUnits(sheet, mappedField, locale)[0],
	};
}
