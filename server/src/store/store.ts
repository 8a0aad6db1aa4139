import type { EnvelopeReference } from '@tare/protocol/community/envelope';
import type { Member } from '@tare/protocol/community/member';
import type { RecordKind } from '@tare/protocol/community/records';
import type { PageQuery, TopicStatistics } from '@tare/protocol/community/routes';

import type {
	ChallengeRow,
	Checkpoint,
	EnvelopeRow,
	InvitationRow,
	MediaRow,
	MediaSummary,
	MemberRemovalRow,
	PostSample,
	RecordRow,
	RecordState,
	SessionRow,
	StorageUsage,
	UploadKey,
	UploadRow,
} from './rows';

/** Selects the first `limit` rows with `after < sequence <= until`, in ascending order. */
export interface SequenceRange {
	readonly after: number;
	readonly until: number;
	readonly limit: number;
}

/** Selects unremoved records with `createdSequence < before`, in descending order. */
export interface HistoryFilter extends PageQuery {
	readonly kind: RecordKind;
	readonly parentId?: string;
}

/** Selects a topic's unremoved posts with `from <= measuredAt <= to`. */
export interface StatisticsFilter {
	readonly topicId: string;
	readonly from: number;
	readonly to: number;
}

export interface StoreReader {
	findLatestCheckpoint(): Promise<Checkpoint | undefined>;
	findCheckpoint(sequence: number): Promise<Checkpoint | undefined>;

	findInvitation(tokenDigest: string): Promise<InvitationRow | undefined>;
	listInvitations(): Promise<InvitationRow[]>;

	findMember(publicKey: string): Promise<Member | undefined>;
	listMembers(): Promise<Member[]>;
	listChangedMembers(range: SequenceRange): Promise<Member[]>;
	findMemberRemoval(memberKey: string): Promise<MemberRemovalRow | undefined>;

	findRecord(id: string): Promise<RecordRow | undefined>;
	listRecordStates(ids: readonly string[]): Promise<RecordState[]>;
	/** This list and the next two may end before `limit`, once they hold more than one response page. */
	listHistory(filter: HistoryFilter): Promise<RecordRow[]>;
	listChangedRecords(kind: RecordKind, range: SequenceRange): Promise<RecordRow[]>;
	/** Lists the posts of `authorKey` and the replies to them. */
	listChangedThreads(authorKey: string, range: SequenceRange): Promise<RecordRow[]>;
	/** Counts posts and replies, up to `range.limit`. */
	countChangedHistory(range: SequenceRange): Promise<number>;
	/** Lists unremoved data requests whose authors are no longer active. */
	listOrphanedRequests(limit: number): Promise<RecordRow[]>;
	countTopics(authorKey: string): Promise<number>;
	countReplies(postIds: readonly string[]): Promise<Record<string, number>>;
	computeStatistics(filter: StatisticsFilter): Promise<TopicStatistics>;
	/** Lists the posts with the latest `measuredAt`. */
	listSamples(filter: StatisticsFilter, limit: number): Promise<PostSample[]>;

	findEnvelope(reference: EnvelopeReference): Promise<EnvelopeRow | undefined>;
	listInbox(inboxKey: string, range: SequenceRange): Promise<EnvelopeRow[]>;
	/** Returns the elements of `ids` for which the sender has an envelope of this kind, in any state. */
	listEnvelopeIds(
		scope: Omit<EnvelopeReference, 'id'>,
		ids: readonly string[],
	): Promise<string[]>;
	/** Lists undelivered envelopes with an inactive recipient or with `receivedAt <= receivedUntil`. */
	listUndeliverableEnvelopes(receivedUntil: number, limit: number): Promise<EnvelopeRow[]>;

	findMediaContent(id: string): Promise<Buffer | undefined>;
	listPostMedia(postId: string): Promise<MediaSummary[]>;
	sumMediaBytes(ownerKey: string): Promise<number>;
}

/** Each `save` method inserts its row, or replaces the row with the same key. */
export interface StoreWriter {
	/** Increments the counter, stores a checkpoint and returns its sequence number. */
	allocateSequence(): Promise<number>;
	/** Adds `byteLength`, which may be negative, to the member's storage usage and returns the sum. */
	addStorageUsage(memberKey: string, byteLength: number): Promise<number>;
	saveInvitation(invitation: InvitationRow): Promise<void>;
	saveMember(member: Member): Promise<void>;
	saveMemberRemoval(removal: MemberRemovalRow): Promise<void>;
	saveRecord(record: RecordRow): Promise<void>;
	/**
	 * Deletes the unremoved records below `record`, and the media of it and of those records. Returns
	 * the author and the payload size of each deleted record.
	 */
	deleteDependents(record: RecordRow): Promise<StorageUsage[]>;
	saveEnvelope(envelope: EnvelopeRow): Promise<void>;
	insertMedia(media: MediaRow): Promise<void>;
	/** Clears the expiry of the post's media `mediaId`, and deletes its other media. */
	setPostMedia(postId: string, mediaId: string | undefined): Promise<void>;
	deleteExpiredMedia(currentTime: number): Promise<void>;
}

export type StoreTransaction = StoreReader & StoreWriter;

/** Short-lived state, which takes no sequence number and so needs no transaction. */
export interface TransientStore {
	insertChallenge(challenge: ChallengeRow): Promise<void>;
	/** Deletes and returns the challenge atomically. */
	consumeChallenge(challenge: string): Promise<ChallengeRow | undefined>;
	insertSession(session: SessionRow): Promise<void>;
	findSession(tokenDigest: string): Promise<SessionRow | undefined>;
	/** Returns the member's write count, this write included, in the window ending at `expiresAt`. */
	incrementWriteCount(memberKey: string, expiresAt: number): Promise<number>;
	/** Returns 0 for an unknown upload. */
	getUploadByteLength(key: UploadKey): Promise<number>;
	/** Atomically appends `part.content`, unless the upload's length differs from `offset`. */
	appendUpload(part: UploadRow, offset: number): Promise<void>;
	/** Deletes and returns the upload atomically. */
	consumeUpload(key: UploadKey): Promise<UploadRow | undefined>;
	/** Deletes all but the `keptCount` uploads of `ownerKey` that expire last. */
	trimUploads(ownerKey: string, keptCount: number): Promise<void>;
	/** Deletes the challenges, sessions, write counts and uploads with `expiresAt <= currentTime`. */
	deleteExpiredRows(currentTime: number): Promise<void>;
}

export interface Store extends StoreReader, TransientStore {
	/** Transactions run one at a time across all instances, so commit order is sequence order. */
	runTransaction<Result>(
		operation: (transaction: StoreTransaction) => Promise<Result>,
	): Promise<Result>;
}
