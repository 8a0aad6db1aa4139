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

function formatDay(timestamp: number): string {
	return formatISO(timestamp, { representation: 'date' });
}

export function formatArchiveName(fileStem: string, timestamp: number): string {
	return `${fileStem}-${formatDay(timestamp)}.zip`;
}

export function formatAutomaticArchiveName(timestamp: number, uniqueSuffix: string): string {
	return `tare-auto-${formatDay(timestamp)}-${uniqueSuffix}.zip`;
}
