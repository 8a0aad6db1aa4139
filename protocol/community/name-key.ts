/** Names with equal keys look alike: they differ only in case, accents, spaces or invisible marks. */
export function getNameKey(name: string): string {
	return name
		.normalize('NFKD')
		.replace(/[\u0300-\u036f\s\p{C}]/gu, '')
		.toLowerCase();
}
