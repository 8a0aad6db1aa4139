/** Returns `text` in lowercase, without accents, and with superscripts as plain digits. */
export function foldText(text: string): string {
	return text
		.normalize('NFKD')
		.replace(/[\u0300-\u036f]/g, '')
		.toLowerCase();
}
