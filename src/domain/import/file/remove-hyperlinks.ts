import { CFB } from 'xlsx';

interface ZipContainer {
	readonly FileIndex: { readonly name: string; content: Uint8Array; size: number }[];
}

/** xlsx declares its container library as `any`. */
interface ContainerLibrary {
	read(bytes: Uint8Array, options: { type: 'array' }): ZipContainer;
	write(container: ZipContainer, options: { type: 'array'; fileType: 'zip' }): Uint8Array;
}

const HYPERLINKS_PATTERN = /<\/?(?:\w+:)?hyperlink\b[^<>]*>/g;

/**
 * Returns an uncompressed copy of a workbook without its hyperlinks. xlsx has no option to ignore
 * them, and allocates every cell of a link's range, which can be a whole sheet.
 */
export function removeHyperlinks(bytes: Uint8Array): Uint8Array {
	const library = CFB as ContainerLibrary;
	const container = library.read(bytes, { type: 'array' });
	for (const part of container.FileIndex) {
		if (!part.name.endsWith('.xml') || part.size === 0) continue;
		const xml = new TextDecoder().decode(part.content);
		if (!xml.includes('hyperlink ')) continue;
		part.content = new TextEncoder().encode(xml.replace(HYPERLINKS_PATTERN, ''));
		part.size = part.content.length;
	}
	return library.write(container, { type: 'array', fileType: 'zip' });
}
