import { Paths } from 'expo-file-system';

const MIME_TYPE_BY_EXTENSION: Readonly<Record<string, string>> = {
	'.csv': 'text/csv',
	'.pdf': 'application/pdf',
	'.zip': 'application/zip',
};

/** Android's content resolver returns no type for a `file://` URI. */
export function getMimeType(fileUri: string): string {
	return MIME_TYPE_BY_EXTENSION[Paths.extname(fileUri)] ?? 'application/octet-stream';
}
