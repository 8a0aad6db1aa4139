import type { Lookup, LookupRequest } from '@tare/protocol/community/routes';

import type { StoreReader } from '../store/store';

/** Tells a phone which of its items survived a restore of the database. */
export async function lookUpItems(
	reader: StoreReader,
	memberKey: string,
	{ kind, ids }: LookupRequest,
): Promise<Lookup> {
	if (kind !== 'record') {
		const knownIds = await reader.listEnvelopeIds({ senderKey: memberKey, kind }, ids);
		return { revisionById: Object.fromEntries(knownIds.map((id) => [id, 1])), removedIds: [] };
	}
	const states = await reader.listRecordStates(ids);
	return {
		revisionById: Object.fromEntries(states.map(({ id, revision }) => [id, revision])),
		removedIds: states.filter(({ removedBy }) => removedBy).map(({ id }) => id),
	};
}
