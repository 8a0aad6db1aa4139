import { convertEntryLink } from '@/domain/entry-link';

/** expo-router decodes a link's query before splitting it, which would cut a note at "&" or "#". */
export function redirectSystemPath({ path }: { readonly path: string }): string {
	return convertEntryLink(path) ?? path;
}
