import { getVisibleFields } from '@/domain/columns';
import type { Entry } from '@/domain/entry';
import { convertToCalculatedField, listFormulas } from '@/domain/formulas/calculated-fields';
import type { FieldValues } from '@tare/protocol/field';
import type { SharedEntry } from '@tare/protocol/shared-entry';
import type { SharedTopic, TopicSnapshot } from '@tare/protocol/topic-snapshot';

import type { Destination } from './destination';
import { findGrant } from './grant';

/** The properties that decide what is sent. An unsaved entry has them too, for the preview. */
export type ShareableEntry = Omit<Entry, 'authorKey' | 'createdAt' | 'updatedAt'>;

export interface OutgoingEntry {
	readonly sharedEntry: SharedEntry;
	readonly photoFileName?: string;
}

export class SharingForbiddenError extends Error {
	override readonly name = 'SharingForbiddenError';
}

/**
 * Keeps the names, types and units of `fieldIds`, and the formulas over them that the wire can
 * express. Limits, aliases, choices and every other setting stay on the phone.
 */
export function restrictTopic(topic: TopicSnapshot, fieldIds: readonly string[]): SharedTopic {
	const fields = getVisibleFields(topic)
		.filter(({ id }) => fieldIds.includes(id))
		.map(({ id, name, type, unit }) => ({
			id,
			name,
			type,
			unit,
			required: false,
			aliases: [],
		}));
	const grantedIds = new Set(fields.map(({ id }) => id));
	const calculatedFields = listFormulas(topic)
		.flatMap((formula) => convertToCalculatedField(formula) ?? [])
		.filter(
			({ leftFieldId, rightFieldId }) =>
				grantedIds.has(leftFieldId) && grantedIds.has(rightFieldId),
		);
	const headlineFieldIds = topic.headlineFieldIds.filter(
		(fieldId) => grantedIds.has(fieldId) || calculatedFields.some(({ id }) => id === fieldId),
	);
	return {
		name: topic.name,
		icon: topic.icon,
		color: topic.color,
		fields,
		calculatedFields,
		headlineFieldIds,
	};
}

function restrictValues(values: FieldValues, { fields }: TopicSnapshot): FieldValues {
	return Object.fromEntries(
		Object.entries(values).filter(([fieldId]) => fields.some(({ id }) => id === fieldId)),
	);
}

/**
 * Builds what `destination` receives of `entry`. Every outgoing entry passes through this function,
 * on every attempt. Throws unless the entry is the user's own, is public and has a grant for
 * `destination`.
 */
export function createSharedEntry(
	entry: ShareableEntry,
	topic: TopicSnapshot,
	destination: Destination,
): OutgoingEntry {
	if (entry.origin !== 'own') {
		throw new SharingForbiddenError(`entry.origin must be "own", received "${entry.origin}"`);
	}
	if (entry.visibility !== 'public') {
		throw new SharingForbiddenError(
			`entry.visibility must be "public", received "${entry.visibility}"`,
		);
	}
	const grant = findGrant(entry.grants, destination);
	if (!grant) {
		throw new SharingForbiddenError(
			`entry "${entry.id}" has no grant for this ${destination.kind}`,
		);
	}

	const { measuredAt, values } = grant.frozenReading ?? entry;
	// Hiding a field must not erase a value that the destination was granted.
	const fields = topic.fields.map((field) => ({ ...field, isHidden: false }));
	const grantedTopic = restrictTopic({ ...topic, fields }, grant.fieldIds);
	const replacedMeterIds = entry.replacedMeterIds?.filter((id) => grant.fieldIds.includes(id));
	return {
		sharedEntry: {
			id: entry.id,
			revision: entry.revision,
			measuredAt,
			topic: grantedTopic,
			values: restrictValues(values, grantedTopic),
			note: grant.includesNote ? entry.rawText : undefined,
			replacedMeterIds:
				grant.linkId && replacedMeterIds?.length ? replacedMeterIds : undefined,
		},
		photoFileName: grant.includesPhoto ? entry.photoFileName : undefined,
	};
}
