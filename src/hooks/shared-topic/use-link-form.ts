import { useState } from 'react';

import { isSameName } from '@/domain/community/field-mapping';
import type { Entry } from '@/domain/entry';
import { listEarlierEntries } from '@/domain/shared-topic/earlier-entries';
import {
	isOpenLink,
	type LinkTerms,
	MAX_PARTNER_COUNT,
	type PartnerLink,
} from '@/domain/shared-topic/partner-link';
import { findGrant } from '@/domain/sharing/grant';
import { useJournal } from '@/hooks/use-journal';
import type { Correspondent } from '@/services/message/append-message';
import type { LinkChoices } from '@/services/shared-topic/link-service';
import { EMPTY_ENTRY_LIST } from '@/stores/entry-list';
import { getTopicEntryList } from '@/stores/selectors';

import { useReplaceableLinks, useTopicLinks } from './use-topic-links';

export interface EarlierEntrySummary {
	readonly entryCount: number;
	readonly hasPrivateEntries: boolean;
	/** Not part of `entryCount`. */
	readonly withheldCount: number;
}

export interface LinkForm {
	readonly choices: LinkChoices;
	readonly updateChoices: (changes: Partial<LinkChoices>) => void;
	readonly updateTerms: (changes: Partial<LinkTerms>) => void;
	/** The user's own entries of the topic. */
	readonly entries: readonly Entry[];
	readonly earlierSummary: EarlierEntrySummary;
	readonly replaceableLinks: readonly PartnerLink[];
	/** A partner has this person's name, and the user has not said whether it is their new phone. */
	readonly needsPhoneAnswer: boolean;
	/** The topic has the maximum number of partners. */
	readonly isFull: boolean;
}

/** Holds the preview of a link between the topic `topicId` and a person. */
export function useLinkForm(
	topicId: string,
	{ person, name }: Correspondent,
	initialTerms: LinkTerms,
): LinkForm {
	const [choices, setChoices] = useState<LinkChoices>({ terms: initialTerms });
	const replaceableLinks = useReplaceableLinks(topicId, person);
	const entries = useJournal((state) =>
		state.isFullyLoaded ? getTopicEntryList(state, topicId) : EMPTY_ENTRY_LIST,
	).getAll();
	const earlierEntries = listEarlierEntries(entries, person);
	const earlierSummary = {
		entryCount: earlierEntries.length,
		hasPrivateEntries: earlierEntries.some(({ visibility }) => visibility === 'private'),
		withheldCount: entries.filter(
			({ isWithheld, grants }) => isWithheld && !findGrant(grants, person),
		).length,
	};
	const otherLinks = useTopicLinks(topicId)
		.filter(isOpenLink)
		.filter(
			(link) =>
				link.id !== choices.formerLinkId && link.person.publicKey !== person.publicKey,
		);
	const hasSameNameLink = replaceableLinks.some((link) => isSameName(link.name, name));

	return {
		choices,
		updateChoices: (changes) => setChoices((current) => ({ ...current, ...changes })),
		updateTerms: (changes) =>
			setChoices((current) => ({ ...current, terms: { ...current.terms, ...changes } })),
		entries,
		earlierSummary,
		replaceableLinks,
		needsPhoneAnswer: hasSameNameLink && choices.formerLinkId === undefined,
		isFull: otherLinks.length >= MAX_PARTNER_COUNT,
	};
}
