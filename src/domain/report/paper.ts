/** Lengths are in points. */
export interface Paper {
	readonly name: 'A4' | 'Letter';
	readonly width: number;
	readonly height: number;
	readonly margin: number;
}

const MARGIN = 40;
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function choosePaper(locale: string): Paper {
	return locale.split('-').some((subtag) => LETTER_REGION_CODES.includes(subtag))
		? { name: 'Letter', width: 612, height: 792, margin: MARGIN }
		: { name: 'A4', width: 595, height: 842, margin: MARGIN };
}
