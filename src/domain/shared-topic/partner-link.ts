import type { Person } from '@/domain/sharing/destination';
import type { FieldDef } from '@tare/protocol/field';
import type { LinkDirection, LinkOffer } from '@tare/protocol/partner-records';

/** Applies to the links of one topic that have not ended. */
export const MAX_PARTNER_COUNT = 5;

/** In a `FieldMapping`, keeps a partner's field from being paired by its name. */
export const UNPAIRED_FIELD_ID = '';

/** Local field ids by the ids of a partner's fields. */
export type FieldMapping = Readonly<Record<string, string>>;

/** What the user previewed and agreed to send. */
export interface LinkTerms {
	readonly direction: LinkDirection;
	readonly fieldIds: readonly string[];
	readonly includesNote: boolean;
	readonly includesPhoto: boolean;
}

/** Joins one of the user's topics to one person's. It outlives its end, to explain their entries. */
export interface PartnerLink {
	readonly id: string;
	/** The id of the partner's link. Absent until they accept. */
	readonly remoteId?: string;
	readonly topicId: string;
	readonly person: Person;
	readonly name: string;
	readonly state: 'invited' | 'active' | 'ended';
	readonly terms: LinkTerms;
	/** Every field that the partner has offered or sent. */
	readonly partnerFields: readonly FieldDef[];
	readonly localFieldIdByFieldId: FieldMapping;
	readonly createdAt: number;
	/** When the partner last sent or collected a record. Absent if they have never accepted. */
	readonly lastContactAt?: number;
	/** Whether the partner's entries count in the topic. The user decides when the link ends. */
	readonly isCounted: boolean;
	/** The link ended without the user being asked about `isCounted`. */
	readonly needsAnswer?: boolean;
	/** The later link with the same person, whose phone may have another key. */
	readonly successorId?: string;
}

/** A received invitation that the user has not answered. */
export interface TopicInvitation {
	readonly id: string;
	readonly person: Person;
	readonly name: string;
	readonly offer: LinkOffer;
	readonly sentAt: number;
}

export interface PartnerLinkState {
	readonly partnerLinks: ReadonlyMap<string, PartnerLink>;
}

const OPPOSITE_DIRECTIONS = { both: 'both', send: 'receive', receive: 'send' } as const;

export function reverseDirection(direction: LinkDirection): LinkDirection {
	return OPPOSITE_DIRECTIONS[direction];
}

export function isOpenLink({ state }: PartnerLink): boolean {
	return state !== 'ended';
}

export function isSendingLink({ state, terms }: PartnerLink): boolean {
	return state === 'active' && terms.direction !== 'receive';
}

/** Returns the latest link with each of a topic's present and former partners, oldest first. */
export function listTopicLinks({ partnerLinks }: PartnerLinkState, topicId: string): PartnerLink[] {
	return [...partnerLinks.values()]
		.filter((link) => link.topicId === topicId && link.successorId === undefined)
		.sort((left, right) => left.createdAt - right.createdAt);
}
