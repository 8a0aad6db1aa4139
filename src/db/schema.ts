import type { AutomaticBackup } from '@/domain/backup/automatic-backup';
import type { Community, CommunityRow, PendingDeparture } from '@/domain/community/community';
import type { CommunityTopic, TopicLink } from '@/domain/community/community-topic';
import type { DataAnswer, DataRequest, RequestResponse } from '@/domain/community/data-request';
import type { CommunityMember } from '@/domain/community/member';
import type { CommunityPost, CommunityReply } from '@/domain/community/post';
import type { Entry, Tombstone } from '@/domain/entry';
import type { EntryDraft } from '@/domain/entry-draft';
import type { Helper } from '@/domain/helper';
import type { Identity } from '@/domain/identity';
import type { ImportLayout } from '@/domain/import/import-layout';
import type { Conversation, Message } from '@/domain/message';
import type { Peer } from '@/domain/peer';
import type { Reminder } from '@/domain/reminder';
import type { Settings } from '@/domain/settings';
import type { PartnerLink, TopicInvitation } from '@/domain/shared-topic/partner-link';
import type { Announcement } from '@/domain/sharing/announcement';
import type { OutboxItem, SentItem } from '@/domain/sharing/outbox-item';
import type { Topic } from '@/domain/topic';

import type { QuarantinedPage, QuarantinedPhoto } from './quarantine';

/**
 * The version of the store and of a backup. Increase it, with a migration in `migrations/`, when a
 * release adds a collection or changes a row type.
 */
export const FORMAT_VERSION = 2;

/** The row type of each collection. The first three hold at most one row. */
export interface Rows {
	identities: Identity;
	settings: Settings;
	automaticBackups: AutomaticBackup;
	topics: Topic;
	entries: Entry;
	/** One-tap entries that wait for their Undo timeout. */
	pendingEntries: Entry;
	deletedEntries: Tombstone;
	/** The topics, helpers, reminders and own messages that the user deleted. */
	deletedRecords: Tombstone;
	drafts: EntryDraft;
	helpers: Helper;
	reminders: Reminder;
	importLayouts: ImportLayout;
	peers: Peer;
	conversations: Conversation;
	messages: Message;
	outbox: OutboxItem;
	sentItems: SentItem;
	announcements: Announcement;
	partnerLinks: PartnerLink;
	topicInvitations: TopicInvitation;
	communities: Community;
	pendingDepartures: PendingDeparture;
	communityMembers: CommunityMember;
	/** Each row has the id of the member that the user blocked. */
	blockedMembers: CommunityRow;
	communityTopics: CommunityTopic;
	topicLinks: TopicLink;
	communityPosts: CommunityPost;
	communityReplies: CommunityReply;
	dataRequests: DataRequest;
	requestResponses: RequestResponse;
	dataAnswers: DataAnswer;
	quarantinedPages: QuarantinedPage;
	quarantinedPhotos: QuarantinedPhoto;
}

export type CollectionName = keyof Rows;

/** A collection that grows without bound loads after the first screen is shown. */
export const LOAD_PHASES: Readonly<Record<CollectionName, 'start-up' | 'background'>> = {
	identities: 'start-up',
	settings: 'start-up',
	automaticBackups: 'start-up',
	topics: 'start-up',
	entries: 'background',
	pendingEntries: 'start-up',
	deletedEntries: 'background',
	deletedRecords: 'background',
	drafts: 'start-up',
	helpers: 'start-up',
	reminders: 'start-up',
	importLayouts: 'start-up',
	peers: 'start-up',
	conversations: 'start-up',
	messages: 'background',
	outbox: 'background',
	sentItems: 'background',
	announcements: 'background',
	partnerLinks: 'start-up',
	topicInvitations: 'start-up',
	communities: 'start-up',
	pendingDepartures: 'start-up',
	communityMembers: 'background',
	blockedMembers: 'start-up',
	communityTopics: 'start-up',
	topicLinks: 'start-up',
	communityPosts: 'background',
	communityReplies: 'background',
	dataRequests: 'background',
	requestResponses: 'background',
	dataAnswers: 'background',
	quarantinedPages: 'start-up',
	quarantinedPhotos: 'background',
};

export const COLLECTION_NAMES = Object.keys(LOAD_PHASES) as CollectionName[];
