import type { FieldDef } from '@tare/protocol/field';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import type { ShareableEntry } from './create-shared-entry';
import type { Destination } from './destination';
import { findGrant, type Grant, restrictGrant } from './grant';

/** A person or a community that the user can pick in the share sheet. */
export interface Recipient {
	readonly destination: Destination;
	readonly name: string;
	/** Present if `destination` is a community. */
	readonly post?: {
		readonly topicName: string;
		/** The fields that the community's topic also has. */
		readonly fieldIds: readonly string[];
		readonly mediaNotice: string;
	};
}

/** The switches of the share sheet. */
export type GrantOptions = Pick<Grant, 'includesNote' | 'includesPhoto'>;

/** Returns the current grant of `destination`, or else the one that it last had. */
export function findLastGrant(
	{ grants, formerGrants = [] }: ShareableEntry,
	destination: Destination,
): Grant | undefined {
	return findGrant(grants, destination) ?? findGrant(formerGrants, destination);
}

/** Returns the visible fields that `recipient` can take, and the hidden ones that it already has. */
function listGrantableFields(
	topic: TopicSnapshot,
	{ post }: Recipient,
	lastGrant: Grant | undefined,
): FieldDef[] {
	return topic.fields
		.filter(({ id, isHidden }) => !isHidden || lastGrant?.fieldIds.includes(id))
		.filter(({ id }) => !post || post.fieldIds.includes(id));
}

/**
 * Returns a grant for each of `recipients`. Where the user has made no choice, each keeps the parts
 * of its last grant, and a new one gets those that were withheld from none of the others.
 */
export function createGrants(
	topic: TopicSnapshot,
	entry: ShareableEntry,
	recipients: readonly Recipient[],
	choices: Partial<GrantOptions>,
): Grant[] {
	const lastGrants = recipients.flatMap(
		({ destination }) => findLastGrant(entry, destination) ?? [],
	);
	return recipients.map((recipient) => {
		const lastGrant = findGrant(lastGrants, recipient.destination);
		const isIncluded = (part: keyof GrantOptions): boolean =>
			choices[part] ?? lastGrant?.[part] ?? lastGrants.every((grant) => grant[part]);
		const grant = {
			destination: recipient.destination,
			destinationName: recipient.name,
			fieldIds: listGrantableFields(topic, recipient, lastGrant).map(({ id }) => id),
			includesNote: isIncluded('includesNote'),
			includesPhoto: isIncluded('includesPhoto'),
			photoFileName: entry.photoFileName,
		};
		return restrictGrant(grant, entry);
	});
}

/** Returns the fields with a value that `recipient` could take, but that its grant leaves out. */
export function listUngrantedFields(
	topic: TopicSnapshot,
	entry: ShareableEntry,
	recipient: Recipient,
): FieldDef[] {
	const grant = findGrant(entry.grants, recipient.destination);
	return listGrantableFields(topic, recipient, grant).filter(
		({ id }) => entry.values[id] !== undefined && !grant?.fieldIds.includes(id),
	);
}
