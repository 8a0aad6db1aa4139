import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { createSharedEntry, type ShareableEntry } from './create-shared-entry';
import type { Destination } from './destination';
import { excludeGrants, findGrant, type Grant } from './grant';

/** What saving an entry means for each destination. */
export interface AudienceChanges {
	/** These receive the entry for the first time. */
	readonly addedGrants: readonly Grant[];
	/** These receive an update, because their part of the entry changed. */
	readonly updatedGrants: readonly Grant[];
	/** These receive nothing more. */
	readonly removedGrants: readonly Grant[];
}

function serializeGrantedContent(
	entry: ShareableEntry,
	topic: TopicSnapshot,
	destination: Destination,
): string {
	const { sharedEntry, photoFileName } = createSharedEntry(entry, topic, destination);
	const { measuredAt, note, values } = sharedEntry;
	const orderedValues = sharedEntry.topic.fields.map(({ id }) => [id, values[id]]);
	return JSON.stringify({ measuredAt, note, orderedValues, photoFileName });
}

/** A data answer is never added or updated here: it is queued as a whole, and is frozen. */
export function getAudienceChanges(
	topic: TopicSnapshot,
	entry: ShareableEntry,
	savedEntry: ShareableEntry | undefined,
): AudienceChanges {
	const savedGrants = savedEntry?.grants ?? [];
	const sendableGrants = entry.grants.filter(
		({ destination }) => destination.kind !== 'requester',
	);

	function hasUpdate({ destination }: Grant): boolean {
		if (!savedEntry || !findGrant(savedGrants, destination)) return false;
		return (
			serializeGrantedContent(savedEntry, topic, destination) !==
			serializeGrantedContent(entry, topic, destination)
		);
	}

	return {
		addedGrants: excludeGrants(sendableGrants, savedGrants),
		updatedGrants: sendableGrants.filter(hasUpdate),
		removedGrants: excludeGrants(savedGrants, entry.grants),
	};
}
