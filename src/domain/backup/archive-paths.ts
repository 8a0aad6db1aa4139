import { formatISO } from 'date-fns/formatISO';

export const BACKUP_FILE_STEM = 'tare-backup';
export const MANIFEST_PATH = 'tare-backup.json';
export const CSV_DIRECTORY_NAME = 'csv';

/** The records that are split over numbered files. */
export type RecordDirectoryName = 'entries' | 'messages';

export function getRecordFilePath(directoryName: RecordDirectoryName, fileIndex: number): string {
	return `${directoryName}/${fileIndex + 1}.json`;
}

export function getPhotoPath(entryId: string): string {
	return `photos/${entryId}.jpg`;
}

export function formatArchiveName(fileStem: string, timestamp: number): string {
	return `${fileStem}-${formatISO(timestamp, { representation: 'date' })}.zip`;
}
