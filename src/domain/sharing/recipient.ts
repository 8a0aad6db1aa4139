import { getVisibleFields } from '@/domain/columns';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import type { ShareableEntry } from './create-shared-entry';
import type { Destination } from './destination';
import { type Grant, restrictGrant } from './grant';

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

export function createGrant(
	topic: TopicSnapshot,
	entry: ShareableEntry,
	{ destination, name, post }: Recipient,
	options: GrantOptions,
): Grant {
	const fieldIds = getVisibleFields(topic)
		.map(({ id }) => id)
		.filter((fieldId) => !post || post.fieldIds.includes(fieldId));
	return restrictGrant({ destination, destinationName: name, fieldIds, ...options }, entry);
}
