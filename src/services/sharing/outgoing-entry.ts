import { RecordNotFoundError } from '@/domain/errors';
import {
	createSharedEntry,
	type OutgoingEntry,
	SharingForbiddenError,
} from '@/domain/sharing/create-shared-entry';
import type { Destination } from '@/domain/sharing/destination';
import { readPhotoBytes } from '@/services/entry/photo-service';
import type { ServiceContext } from '@/services/service-context';
import type { JournalState } from '@/stores/journal-state';
import { type SharedEntry, sharedEntrySchema } from '@tare/protocol/shared-entry';

export interface LoadedOutgoingEntry extends OutgoingEntry {
	readonly photo?: Uint8Array;
}

/** Throws if the entry is deleted or is no longer granted to `destination`. */
export function getOutgoingEntry(
	state: JournalState,
	entryId: string,
	destination: Destination,
): OutgoingEntry {
	const entry = state.entries.get(entryId);
	const topic = entry && state.topics.get(entry.topicId);
	if (!topic) throw new RecordNotFoundError('entries', entryId);
	return createSharedEntry(entry, topic, destination);
}

/** A peer closes the session on an invalid entry, so retrying one would block its conversation. */
export function isValidSharedEntry(sharedEntry: SharedEntry): boolean {
	return sharedEntrySchema.safeParse(sharedEntry).success;
}

function assertValidSharedEntry(sharedEntry: SharedEntry): void {
	if (isValidSharedEntry(sharedEntry)) return;
	throw new SharingForbiddenError(`entry "${sharedEntry.id}" violates sharedEntrySchema`);
}

/** Reads the granted photo too. The result reflects the entry's grant at the time it resolves. */
export async function loadOutgoingEntry(
	context: ServiceContext,
	entryId: string,
	destination: Destination,
): Promise<LoadedOutgoingEntry> {
	const { store } = context.journal;
	const outgoingEntry = getOutgoingEntry(store.getState(), entryId, destination);
	assertValidSharedEntry(outgoingEntry.sharedEntry);
	if (!outgoingEntry.photoFileName) return outgoingEntry;

	const photo = await readPhotoBytes(context.adapters, outgoingEntry.photoFileName);
	const isCurrent =
		store.getState().entries.get(entryId)?.revision === outgoingEntry.sharedEntry.revision;
	return isCurrent
		? { ...outgoingEntry, photo }
		: loadOutgoingEntry(context, entryId, destination);
}
