import { foldText } from '@/domain/fold-text';
import { MONTH_INDEXES } from '@/domain/parser/readers/date-words';

/** Each pattern matches one spelling, and its replacement is one that the note parser reads. */
const REWRITES: readonly (readonly [pattern: RegExp, replacement: string])[] = [
	// No-break and repeated spaces.
	[/\s+/g, ' '],
	// "2025/1/31 (Fri)".
	[/ ?[(（](?:mon|tue|wed|thu|fri|sat|sun|[月火水木金土日])[)）]/i, ''],
	// "2025-01-31T07:40+01:00[Europe/Berlin]".
	[/([+-]\d\d:\d\d|Z)\[.+\]$/, '$1'],
	// "Fri Jan 31 07:40:05 UTC 2025".
	[/^([a-z]{3} [a-z]{3} +\d\d?) (\d\d:.+) (\d{4})$/i, '$1 $3 $2'],
	// "7:40 am, 31 Jan 2025".
	[/^(\d\d?:[\d:]+(?:\s?[ap]m)?),? (.*\d.*)$/i, '$2 $1'],
	// "2025:01:31 07:40" or "2025.01.31. 07:40".
	[/^(\d{4})[:.](\d\d)[:.](\d\d)\.?(?= |$)/, '$1-$2-$3'],
	// "2025-01-31_07-40-05".
	[/^([\d-]{10})[_T ](\d\d)-(\d\d)-(\d\d)$/, '$1 $2:$3:$4'],
	// "2025-Jan-31".
	[/^(\d{4})[-/ ]([a-z]{3,})[-/ ](\d\d?)\b/i, '$3 $2 $1'],
	// "31 de enero de 2025".
	[/ del? /gi, ' '],
	// "lun. 14 juil.".
	[/^(?:lun|mar|mer|mié|jeu|jue|ven|vie|sam|sáb|dim|dom)\.?,? (?=\d+(?:[-/]|\w* [a-z]))/i, ''],
	[/([a-zà-ÿ]{3})\.$/i, '$1'],
	// "5.1." or "05.01", without a year.
	[/^(\D{2,10} )?(\d)\.(?=\d\d?\.?(?: |$))/, '0$2.'],
	[/^(\D{2,10} )?(\d\d)\.(\d)\.(?= |$)/, '$2.0$3.'],
	[/^(\d\d\.\d\d)(?= |$)/, '$1.'],
];

/** The English abbreviation, then the Western European spellings that notes do not have. */
const MONTH_SPELLINGS = [
	'jan gen gennaio janeiro januari',
	'feb febbraio fevereiro februari',
	'mar mrt maart marco marts',
	'apr aprile',
	'may mag maggio maio mei maj',
	'jun giu giugno junho',
	'jul lug luglio julho',
	'aug ago augustus augusti',
	'sep set settembre setembro',
	'oct ott ottobre out outubro',
	'nov novembro',
	'dec dicembre dezembro des desember',
].map((spellings) => spellings.split(' '));
const WORD_PATTERN = /[a-zà-ÿ]{3,}/gi;

function translateMonth(word: string): string {
	const foldedWord = foldText(word);
	return MONTH_SPELLINGS.find((spellings) => spellings.includes(foldedWord))?.[0] ?? word;
}

/** January is 1. */
export function findMonthNumber(word: string): number | undefined {
	const monthIndex = MONTH_INDEXES.get(foldText(translateMonth(word)));
	return monthIndex === undefined ? undefined : monthIndex + 1;
}

/** Rewrites the date spellings that only exports use. */
export function normalizeDateText(text: string): string {
	return REWRITES.reduce(
		(result, [pattern, replacement]) => result.replace(pattern, replacement),
		text.replace(WORD_PATTERN, translateMonth),
	);
}
