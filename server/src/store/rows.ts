import type { EnvelopeFailure, EnvelopeReference } from '@tare/protocol/community/envelope';
import type { RecordKind, Removal } from '@tare/protocol/community/records';

/** A sequence number and the random nonce drawn with it, which a restored database cannot repeat. */
export interface Checkpoint {
	readonly sequence: number;
	readonly nonce: string;
}

export interface InvitationRow {
	readonly id: string;
	readonly tokenDigest: string;
	readonly createdAt: number;
	readonly expiresAt: number;
	readonly maxUseCount: number;
	readonly useCount: number;
	readonly isRevoked: boolean;
}

/** The organiser's most recent removal of a member. */
export interface MemberRemovalRow {
	readonly memberKey: string;
	readonly removedAt: number;
}

export interface ChallengeRow {
	readonly challenge: string;
	readonly expiresAt: number;
}

export interface SessionRow {
	readonly tokenDigest: string;
	readonly memberKey: string;
	readonly expiresAt: number;
}

/** A removed record remains as a tombstone: `removedBy` is set and its content is null. */
export interface RecordRow {
	readonly id: string;
	readonly kind: RecordKind;
	readonly authorKey: string;
	/** The topic of a post or data request; the post of a reply. */
	readonly parentId: string | null;
	readonly revision: number;
	readonly payload: string | null;
	readonly signature: string | null;
	readonly measuredAt: number | null;
	/** A post's number and duration values by field id, for statistics. */
	readonly numericValues: Readonly<Record<string, number>> | null;
	readonly removedBy: Removal['removedBy'] | null;
	readonly receivedAt: number;
	/** Orders history pages. */
	readonly createdSequence: number;
	/** Orders catch-up; each update and removal replaces it. */
	readonly sequence: number;
}

export type RecordState = Pick<RecordRow, 'id' | 'revision' | 'removedBy'>;
export type PostSample = Pick<RecordRow, 'authorKey' | 'numericValues'>;

export interface StorageUsage {
	readonly memberKey: string;
	readonly byteLength: number;
}

/** Delivery or failure erases `ciphertext` and moves the row to the sender's inbox. */
export interface EnvelopeRow extends EnvelopeReference {
	readonly recipientKey: string;
	readonly inboxKey: string;
	readonly requestId: string | null;
	readonly ciphertext: string | null;
	readonly failureCode: EnvelopeFailure['code'] | null;
	/** The time of the delivery or failure. Version 1.0 did not store it. */
	readonly settledAt: number | null;
	readonly receivedAt: number;
	readonly sequence: number;
}

export interface MediaSummary {
	readonly id: string;
	readonly digest: string;
}

export interface MediaRow extends MediaSummary {
	readonly ownerKey: string;
	readonly postId: string;
	readonly content: Buffer;
	readonly byteLength: number;
	/** Null once a post refers to the media. */
	readonly expiresAt: number | null;
}

export interface UploadKey {
	readonly ownerKey: string;
	readonly id: string;
}

/** The bytes that have arrived of a photo or an envelope that is sent in parts. */
export interface UploadRow extends UploadKey {
	readonly content: Buffer;
	readonly expiresAt: number;
}
