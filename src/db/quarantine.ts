import type { UnitConversion } from '@/domain/repair/unit-change';

import type { PageAddress } from './storage-keys';

/** A page that could not be read. Its stored value is kept, outside the manifest, while this row exists. */
export interface QuarantinedPage extends PageAddress {
	/** The page's storage key. */
	readonly id: string;
	/** Absent if no readable manifest recorded it. */
	readonly rowCount?: number;
	/** The changes of unit since the page was quarantined, which its rows get if they return. */
	readonly missedConversions?: readonly UnitConversion[];
}

/** A photo that no readable row refers to, and that a quarantined page may. */
export interface QuarantinedPhoto {
	/** The file name. */
	readonly id: string;
}

export function canReferToPhotos({ collectionName }: PageAddress): boolean {
	return collectionName === 'entries' || collectionName === 'drafts';
}
