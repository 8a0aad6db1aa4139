const CHARACTER_REPLACEMENTS: ReadonlyMap<string, string> = new Map([
	...Object.entries({
		'-': '−–－',
		"'": '’‘′٬',
		'"': '“”″',
		'°': 'º˚',
		'/': '⁄／',
		'%': '％',
		'.': '٫．',
		':': '：',
	}).flatMap(([replacement, characters]) =>
		characters.split('').map((character) => [character, replacement] as const),
	),
	// Arabic, Persian, Devanagari, Bengali and full-width digits, by the code of their zero.
	...[0x660, 0x6f0, 0x966, 0x9e6, 0xff10].flatMap((zeroCode) =>
		Array.from(
			{ length: 10 },
			(_, digit) => [String.fromCharCode(zeroCode + digit), String(digit)] as const,
		),
	),
]);
const REPLACED_CHARACTER_PATTERN = new RegExp(
	`[${[...CHARACTER_REPLACEMENTS.keys()].join('')}]`,
	'g',
);

/** Replaces typographic punctuation and non-Latin digits. Every offset into `text` stays valid. */
export function normalizeCharacters(text: string): string {
	return text.replace(
		REPLACED_CHARACTER_PATTERN,
		(character) => CHARACTER_REPLACEMENTS.get(character) ?? character,
	);
}
