import { findDateParts, listFullDates } from '@/domain/import/cells/date-parts';
import { hasWord } from '@/domain/import/header';
import { isFilled, type SheetRow, type SheetTitle } from '@/domain/import/sheet';
import { OTHER_DATE_WORDS, RECORD_WORDS } from '@/domain/import/vocabulary';

export function joinCells({ cells }: SheetRow): string {
	return cells.filter(isFilled).join(' ');
}

/** Returns the first caption that has a year or a month, preferring the log's own. */
export function findDatedTitle(
	captions: readonly string[],
	fileName: string,
): SheetTitle | undefined {
	const titles = captions
		.filter((text) => !hasWord(text, OTHER_DATE_WORDS))
		.map((text) => ({
			text,
			isExportDate:
				listFullDates(text).length === 1 &&
				(text === fileName || hasWord(text, RECORD_WORDS)),
		}));
	const titlesWithYear = titles.filter(({ text }) => findDateParts(text).year);
	return (
		titlesWithYear.find(({ isExportDate }) => !isExportDate) ??
		titlesWithYear[0] ??
		titles.find(({ text }) => findDateParts(text).month)
	);
}
