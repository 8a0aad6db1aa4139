import { convertFieldValue } from '@/domain/community/field-mapping';
import type { Entry, EntrySource } from '@/domain/entry';
import type { Topic } from '@/domain/topic';
import { createUniqueName } from '@/domain/unique-name';
import type { FieldDef, FieldValue } from '@tare/protocol/field';

import { pairPartnerFields, type PartnerFieldPair } from './partner-fields';
import { listTopicLinks, type PartnerLink, type PartnerLinkState } from './partner-link';

export interface ProjectionState extends PartnerLinkState {
	readonly topics: ReadonlyMap<string, Topic>;
}

/** Presents partners' entries, which are stored as they arrived, in the user's topics and units. */
export interface EntryProjection {
	/** Equal for projections that give equal results. */
	readonly key: string;
	/** The topics that have, or once had, a partner. */
	readonly sharedTopicIds: ReadonlySet<string>;
	/** Converts a partner's entry, counted or not. Returns any other entry itself. */
	readonly convertEntry: (entry: Entry) => Entry;
	/** Converts a partner's entry if it counts. The result must never be stored. */
	readonly projectEntry: (entry: Entry) => Entry;
}

interface LinkProjection {
	readonly link: PartnerLink;
	readonly topic: Topic;
	readonly authorKey: string;
	readonly authorName: string;
	readonly isCounted: boolean;
	readonly pairsByFieldsKey: Map<string, PartnerFieldPair[]>;
}

function getFieldsKey(fields: readonly FieldDef[]): string {
	return fields.map(({ id, name, type, unit }) => `${id}:${type}:${unit}:${name}`).join();
}

/** Numbers a partner who has the name of an earlier one, so that their entries stay apart. */
function getDistinctName(state: PartnerLinkState, link: PartnerLink): string {
	const usedNames: string[] = [];
	for (const { id, name } of listTopicLinks(state, link.topicId)) {
		if (id === link.id) break;
		usedNames.push(createUniqueName(name, usedNames));
	}
	return createUniqueName(link.name, usedNames);
}

function listLinkProjections(state: ProjectionState): LinkProjection[] {
	return [...state.partnerLinks.values()].flatMap((link) => {
		const topic = state.topics.get(link.topicId);
		const latestLink = state.partnerLinks.get(link.successorId ?? link.id);
		if (!topic || !latestLink || link.remoteId === undefined) return [];
		return {
			link,
			topic,
			authorKey: latestLink.person.publicKey,
			authorName: getDistinctName(state, latestLink),
			isCounted: latestLink.isCounted,
			pairsByFieldsKey: new Map(),
		};
	});
}

function convertPartnerEntry(projection: LinkProjection, entry: Entry, source: EntrySource): Entry {
	const { link, topic, authorKey, authorName, pairsByFieldsKey } = projection;
	const fieldsKey = getFieldsKey(source.topic.fields);
	const pairs =
		pairsByFieldsKey.get(fieldsKey) ??
		pairPartnerFields(topic, source.topic.fields, link.localFieldIdByFieldId);
	pairsByFieldsKey.set(fieldsKey, pairs);

	const values: Record<string, FieldValue> = {};
	for (const { localField, partnerField } of pairs) {
		const value = entry.values[partnerField.id];
		if (value === undefined) continue;
		values[localField.id] = convertFieldValue(value, partnerField, localField);
	}
	const replacedMeterIds = entry.replacedMeterIds?.flatMap(
		(fieldId) =>
			pairs.find(({ partnerField }) => partnerField.id === fieldId)?.localField.id ?? [],
	);
	return {
		...entry,
		topicId: topic.id,
		values,
		replacedMeterIds,
		authorKey,
		source: { ...source, authorName },
	};
}

export function createEntryProjection(state: ProjectionState): EntryProjection {
	const projections = listLinkProjections(state);
	const projectionByLinkId = new Map(projections.map((row) => [row.link.id, row]));

	function convertEntry(entry: Entry): Entry {
		const { source } = entry;
		const projection = source && projectionByLinkId.get(source.linkId ?? '');
		return projection ? convertPartnerEntry(projection, entry, source) : entry;
	}

	function projectEntry(entry: Entry): Entry {
		const { source } = entry;
		if (source?.linkId === undefined || source.isWithdrawn) return entry;
		return projectionByLinkId.get(source.linkId)?.isCounted ? convertEntry(entry) : entry;
	}

	const keyParts = projections.map(({ link, topic, authorKey, authorName, isCounted }) => [
		[link.id, link.localFieldIdByFieldId, authorKey, authorName, isCounted],
		getFieldsKey(topic.fields),
		topic.fields.map(({ aliases, isHidden }) => [aliases, isHidden]),
	]);
	return {
		key: JSON.stringify(keyParts),
		sharedTopicIds: new Set(projections.map(({ topic }) => topic.id)),
		convertEntry,
		projectEntry,
	};
}
