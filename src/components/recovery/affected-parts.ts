import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { sum } from 'd3-array';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import FileText from 'lucide-react-native/icons/file-text';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';

import { MAX_PAGE_ROW_COUNT } from '@/db/page-writer';
import type { QuarantinedPage } from '@/db/quarantine';
import type { CollectionName } from '@/db/schema';

/** `count` is `rowCount`, formatted. An upper bound is at least `MAX_PAGE_ROW_COUNT`, never 1. */
type CountedTitle = (
	rowCount: number,
	count: string,
) => Record<'exact' | 'upperBound', MessageDescriptor>;

/** Collections as the user knows them, with what it means to continue without their rows. */
interface JournalPart {
	readonly icon: LucideIcon;
	/** Counted where the number of rows means something to the user. */
	readonly title: MessageDescriptor | CountedTitle;
	readonly description: MessageDescriptor;
}

export interface AffectedPart extends JournalPart {
	readonly rowCount: number;
	readonly isUpperBound: boolean;
}

const COMMUNITY_CACHE: JournalPart = {
	icon: UsersRound,
	title: msg`Community activity`,
	description: msg`It loads again when you connect.`,
};

const OTHER_RECORDS: JournalPart = {
	icon: FileText,
	title: msg`Other records`,
	description: msg`Such as what was delivered, answered or deleted.`,
};

const PARTS: Partial<Record<CollectionName, JournalPart>> = {
	entries: {
		icon: NotebookText,
		title: (rowCount, count) => ({
			exact: msg`${plural(rowCount, { one: `${count} entry`, other: `${count} entries` })}`,
			upperBound: msg`Up to ${count} entries`,
		}),
		description: msg`Missing from lists, charts and totals.`,
	},
	topics: {
		icon: LayoutGrid,
		title: (rowCount, count) => ({
			exact: msg`${plural(rowCount, { one: `${count} topic`, other: `${count} topics` })}`,
			upperBound: msg`Up to ${count} topics`,
		}),
		description: msg`Their entries stay, without names or units.`,
	},
	drafts: {
		icon: Pencil,
		title: (rowCount, count) => ({
			exact: msg`${plural(rowCount, { one: `${count} draft`, other: `${count} drafts` })}`,
			upperBound: msg`Up to ${count} drafts`,
		}),
		description: msg`Entries that you hadn’t saved yet.`,
	},
	helpers: {
		icon: Bell,
		title: (rowCount, count) => ({
			exact: msg`${plural(rowCount, {
				one: `${count} helper or alert`,
				other: `${count} helpers and alerts`,
			})}`,
			upperBound: msg`Up to ${count} helpers and alerts`,
		}),
		description: msg`They won’t show or warn you.`,
	},
	reminders: {
		icon: Bell,
		title: (rowCount, count) => ({
			exact: msg`${plural(rowCount, { one: `${count} reminder`, other: `${count} reminders` })}`,
			upperBound: msg`Up to ${count} reminders`,
		}),
		description: msg`They won’t ring.`,
	},
	messages: {
		icon: MessageCircle,
		title: (rowCount, count) => ({
			exact: msg`${plural(rowCount, { one: `${count} message`, other: `${count} messages` })}`,
			upperBound: msg`Up to ${count} messages`,
		}),
		description: msg`Missing from your conversations.`,
	},
	conversations: {
		icon: MessageCircle,
		title: msg`Conversation list`,
		description: msg`Rebuilt from your messages.`,
	},
	outbox: {
		icon: Send,
		title: (rowCount, count) => ({
			exact: msg`${plural(rowCount, {
				one: `${count} unsent item`,
				other: `${count} unsent items`,
			})}`,
			upperBound: msg`Up to ${count} unsent items`,
		}),
		description: msg`Marked as not sent, for you to send again.`,
	},
	peers: {
		icon: Smartphone,
		title: (rowCount, count) => ({
			exact: msg`${plural(rowCount, {
				one: `${count} paired phone`,
				other: `${count} paired phones`,
			})}`,
			upperBound: msg`Up to ${count} paired phones`,
		}),
		description: msg`Pair with them again.`,
	},
	identities: { icon: UserRound, title: msg`Your name`, description: msg`Check it in Settings.` },
	settings: {
		icon: LockKeyhole,
		title: msg`Settings`,
		description: msg`Back to their defaults, with App lock on.`,
	},
	automaticBackups: {
		icon: FolderLock,
		title: msg`Automatic backup`,
		description: msg`Set it up again. Your copies stay, and need the old recovery code.`,
	},
	communities: {
		icon: UsersRound,
		title: msg`Community names`,
		description: msg`Each shows its address instead.`,
	},
	topicLinks: {
		icon: UsersRound,
		title: (rowCount, count) => ({
			exact: msg`${plural(rowCount, {
				one: `${count} joined community topic`,
				other: `${count} joined community topics`,
			})}`,
			upperBound: msg`Up to ${count} joined community topics`,
		}),
		description: msg`Join them again.`,
	},
	partnerLinks: {
		icon: UsersRound,
		title: msg`Topics kept together`,
		description: msg`They stop, and other people’s entries no longer count.`,
	},
	blockedMembers: {
		icon: Ban,
		title: (rowCount, count) => ({
			exact: msg`${plural(rowCount, {
				one: `${count} blocked member`,
				other: `${count} blocked members`,
			})}`,
			upperBound: msg`Up to ${count} blocked members`,
		}),
		description: msg`They can reach you until you block them again.`,
	},
	dataAnswers: {
		icon: UsersRound,
		title: (rowCount, count) => ({
			exact: msg`${plural(rowCount, {
				one: `${count} answer to your requests`,
				other: `${count} answers to your requests`,
			})}`,
			upperBound: msg`Up to ${count} answers to your requests`,
		}),
		description: msg`Missing from their results.`,
	},
	communityMembers: COMMUNITY_CACHE,
	communityTopics: COMMUNITY_CACHE,
	communityPosts: COMMUNITY_CACHE,
	communityReplies: COMMUNITY_CACHE,
	dataRequests: COMMUNITY_CACHE,
};

/** Returns the parts that `pages` belong to, the most important first. */
export function listAffectedParts(pages: readonly QuarantinedPage[]): AffectedPart[] {
	return [...new Set([...Object.values(PARTS), OTHER_RECORDS])].flatMap((part) => {
		const partPages = pages.filter(
			({ collectionName }) => (PARTS[collectionName] ?? OTHER_RECORDS) === part,
		);
		if (partPages.length === 0) return [];
		return {
			...part,
			rowCount: sum(partPages, ({ rowCount }) => rowCount ?? MAX_PAGE_ROW_COUNT),
			isUpperBound: partPages.some(({ rowCount }) => rowCount === undefined),
		};
	});
}
