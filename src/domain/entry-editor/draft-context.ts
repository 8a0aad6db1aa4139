import type { Entry } from '@/domain/entry';
import type { EntryDraft } from '@/domain/entry-draft';
import type { NoteOptions, ParseOptions } from '@/domain/parser/parse-result';
import {
	buildTopicProfile,
	PROFILE_ENTRY_COUNT,
	type TopicProfile,
} from '@/domain/parser/topic-profile';
import type { FieldDef } from '@tare/protocol/field';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

/** The part of the journal that a draft's values depend on. */
export interface DraftContext {
	readonly topic: Pick<TopicSnapshot, 'fields'>;
	/** The topic's newest entries, newest first. */
	readonly history: readonly Entry[];
	/** The entry that the draft edits. */
	readonly savedEntry?: Entry;
}

interface CachedProfile {
	readonly entries: readonly Entry[];
	readonly profile: TopicProfile;
}

const cachedProfileByFields = new WeakMap<readonly FieldDef[], CachedProfile>();

/**
 * Returns the profile of `history` without `savedEntry`. The parser caches by identity, so the
 * result is the same object until the fields or the newest entries change.
 */
export function getTopicProfile(context: DraftContext): TopicProfile | undefined {
	const { topic, history, savedEntry } = context;
	const entries = history.slice(0, PROFILE_ENTRY_COUNT).filter(({ id }) => id !== savedEntry?.id);
	if (entries.length === 0) return undefined;

	const cached = cachedProfileByFields.get(topic.fields);
	const isCurrent =
		cached?.entries.length === entries.length &&
		entries.every((entry, index) => entry === cached.entries[index]);
	if (isCurrent) return cached.profile;

	const profile = buildTopicProfile(topic.fields, entries);
	cachedProfileByFields.set(topic.fields, { entries, profile });
	return profile;
}

export function getParseOptions({ locale, language, writtenAt }: EntryDraft): ParseOptions {
	return { locale, language, referenceTime: new Date(writtenAt) };
}

export function getNoteOptions(draft: EntryDraft, context: DraftContext): NoteOptions {
	return { ...getParseOptions(draft), profile: getTopicProfile(context) };
}
