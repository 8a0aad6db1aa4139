import type { ColumnFormat } from '@/domain/import/cells/column-format';
import { isFullDate } from '@/domain/import/cells/parse-date-time';
import { splitWords } from '@/domain/import/header';
import type { Evidence, Sheet } from '@/domain/import/sheet';
import { type ColonFormat, createNumericField } from '@/domain/parser/numeric-field';
import {
	type DateOrder,
	getDateOrder,
	getDecimalSeparator,
} from '@/domain/parser/readers/locale-conventions';
import type { DecimalSeparator } from '@/domain/parser/readers/numeral';

import type { ColumnMapping, MappedField } from './column-mapping';
import { listColumnUnits } from './list-column-units';

/** Returns the notation on which all of `evidenceList` agrees, if there is one. */
function findSoleNotation<Notation>(
	evidenceList: readonly (Evidence<Notation> | undefined)[],
): Notation | undefined {
	const notations = new Set(evidenceList.flatMap((evidence) => evidence?.notations ?? []));
	return notations.size === 1 ? [...notations][0] : undefined;
}

function inferDecimalSeparator(
	{ profiles }: Sheet,
	columnIndex: number,
): DecimalSeparator | undefined {
	const evidenceList = profiles.map((profile) => profile.decimalSeparator);
	return findSoleNotation([evidenceList[columnIndex]]) ?? findSoleNotation(evidenceList);
}

function inferDateOrder({ profiles }: Sheet, columnIndex: number): DateOrder | undefined {
	const evidence = profiles[columnIndex]?.dateOrder;
	if (!evidence?.ambiguousCell) return findSoleNotation([evidence]);

	const dateProfiles = profiles.filter(({ samples }) => isFullDate(samples[0] ?? ''));
	// No locale writes the month first with dots.
	const isDotted = /^\D*\d+\./.test(evidence.ambiguousCell);
	return (
		findSoleNotation([evidence]) ??
		findSoleNotation(dateProfiles.map((profile) => profile.dateOrder)) ??
		(isDotted ? 'day-first' : undefined)
	);
}

/** Returns the format that a header such as "Sleep (h:mm)" or "Pace (min/km)" states. */
export function findStatedColonFormat(header: string): ColonFormat | undefined {
	if (/\bh?h:mm\b(?!:)|[([](?:h|hrs?|hours)[)\]]/i.test(header)) return 'hours-minutes';
	return /(?:^|[^:m])m?m:ss\b|[([](?:min|s\b|sec)/i.test(header) ? 'minutes-seconds' : undefined;
}

function inferColonFormat(sheet: Sheet, { field, columnIndex }: MappedField): ColonFormat {
	const header = sheet.headers[columnIndex] ?? '';
	const statedFormat = findStatedColonFormat(header);
	if (statedFormat) return statedFormat;
	if (sheet.hourColumnIndexes?.has(columnIndex)) return 'hours-minutes';
	const aliases = [...field.aliases, ...splitWords(header)];
	return createNumericField({ ...field, aliases }).colonFormat;
}

/** The user's answer decides; then the column's own cells, the other columns and the locale. */
export function resolveColumnFormat(
	sheet: Sheet,
	mappedField: MappedField,
	{ formatByColumnIndex }: ColumnMapping,
	locale: string,
): ColumnFormat {
	const { columnIndex } = mappedField;
	const {
		decimalSeparator = inferDecimalSeparator(sheet, columnIndex) ?? getDecimalSeparator(locale),
		dateOrder = inferDateOrder(sheet, columnIndex) ?? getDateOrder(locale),
		colonFormat = inferColonFormat(sheet, mappedField),
		unit = listColumnUnits(sheet, mappedField, locale)[0],
	} = formatByColumnIndex?.[columnIndex] ?? {};
	return { decimalSeparator, dateOrder, colonFormat, unit };
}
