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

/** Collections as the user knows them, with what it means to continue without their rows. */
interface JournalPart {
	readonly icon: LucideIcon;
	/** A noun to count, where the number of rows means something to the user. */
	readonly title: string | { readonly singular: string; readonly plural: string };
	readonly description: string;
}

export interface AffectedPart extends JournalPart {
	readonly rowCount: number;
	readonly isUpperBound: boolean;
}

const COMMUNITY_CACHE: JournalPart = {
	icon: UsersRound,
	title: 'Community activity',
	description: 'It loads again when you connect.',
};

const OTHER_RECORDS: JournalPart = {
	icon: FileText,
	title: 'Other records',
	description: 'Such as what was delivered, answered or deleted.',
};

const PARTS: Partial<Record<CollectionName, JournalPart>> = {
	entries: {
		icon: NotebookText,
		title: { singular: 'entry', plural: 'entries' },
		description: 'Missing from lists, charts and totals.',
	},
	topics: {
		icon: LayoutGrid,
		title: { singular: 'topic', plural: 'topics' },
		description: 'Their entries stay, without names or units.',
	},
	drafts: {
		icon: Pencil,
		title: { singular: 'draft', plural: 'drafts' },
		description: 'Entries that you hadn’t saved yet.',
	},
	helpers: {
		icon: Bell,
		title: { singular: 'helper or alert', plural: 'helpers and alerts' },
		description: 'They won’t show or warn you.',
	},
	reminders: {
		icon: Bell,
		title: { singular: 'reminder', plural: 'reminders' },
		description: 'They won’t ring.',
	},
	messages: {
		icon: MessageCircle,
		title: { singular: 'message', plural: 'messages' },
		description: 'Missing from your conversations.',
	},
	conversations: {
		icon: MessageCircle,
		title: 'Conversation list',
		description: 'Rebuilt from your messages.',
	},
	outbox: {
		icon: Send,
		title: { singular: 'unsent item', plural: 'unsent items' },
		description: 'Marked as not sent, for you to send again.',
	},
	peers: {
		icon: Smartphone,
		title: { singular: 'paired phone', plural: 'paired phones' },
		description: 'Pair with them again.',
	},
	identities: { icon: UserRound, title: 'Your name', description: 'Check it in Settings.' },
	settings: {
		icon: LockKeyhole,
		title: 'Settings',
		description: 'Back to their defaults, with App lock on.',
	},
	automaticBackups: {
		icon: FolderLock,
		title: 'Automatic backup',
		description: 'Set it up again. Your copies stay, and need the old recovery code.',
	},
	communities: {
		icon: UsersRound,
		title: 'Community names',
		description: 'Each shows its address instead.',
	},
	topicLinks: {
		icon: UsersRound,
		title: { singular: 'joined community topic', plural: 'joined community topics' },
		description: 'Join them again.',
	},
	partnerLinks: {
		icon: UsersRound,
		title: 'Topics kept together',
		description: 'They stop, and other people’s entries no longer count.',
	},
	blockedMembers: {
		icon: Ban,
		title: { singular: 'blocked member', plural: 'blocked members' },
		description: 'They can reach you until you block them again.',
	},
	dataAnswers: {
		icon: UsersRound,
		title: { singular: 'answer to your requests', plural: 'answers to your requests' },
		description: 'Missing from their results.',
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
