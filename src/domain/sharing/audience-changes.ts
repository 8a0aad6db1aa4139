import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { createSharedEntry, type OutgoingEntry, type ShareableEntry } from './create-shared-entry';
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

function serializeContent({ sharedEntry, photoFileName }: OutgoingEntry): string {
	const { measuredAt, note, values, replacedMeterIds } = sharedEntry;
	const orderedValues = sharedEntry.topic.fields.map(({ id }) => [id, values[id]]);
	return JSON.stringify({ measuredAt, note, orderedValues, replacedMeterIds, photoFileName });
}

export function hasSameContent(left: OutgoingEntry, right: OutgoingEntry): boolean {
	return serializeContent(left) === serializeContent(right);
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
		return !hasSameContent(
			createSharedEntry(savedEntry, topic, destination),
			createSharedEntry(entry, topic, destination),
		);
	}

	return {
		addedGrants: excludeGrants(sendableGrants, savedGrants),
		updatedGrants: sendableGrants.filter(hasUpdate),
		removedGrants: excludeGrants(savedGrants, entry.grants),
	};
}
