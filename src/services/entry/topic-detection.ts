import type { EntryDraft } from '@/domain/entry-draft';
import { getParseOptions, getTopicProfile } from '@/domain/entry-editor/draft-context';
import { detectTopic } from '@/domain/parser/detect-topic';
import type { Topic } from '@/domain/topic';
import type { Journal } from '@/stores/journal';
import type { JournalState } from '@/stores/journal-state';

import { getDraftContext } from './draft-service';

const PREPARATION_INTERVAL_MS = 40;

/** Returns the one of `topics` that the draft's note is about, or undefined if that is ambiguous. */
export function detectDraftTopic(
	state: JournalState,
	draft: EntryDraft,
	topics: readonly Topic[],
): Topic | undefined {
	const candidates = topics.map((topic) => ({
		...topic,
		profile: getTopicProfile(getDraftContext(state, topic)),
	}));
	const topicId = detectTopic(draft.note, candidates, getParseOptions(draft));
	return topics.find(({ id }) => id === topicId);
}

/**
 * Fills the caches of `topics` one at a time, so that the first detection does not delay a
 * keystroke. Returns a function that cancels the remaining work.
 */
export function prepareTopicDetection(
	{ store }: Journal,
	draft: EntryDraft,
	topics: readonly Topic[],
): () => void {
	const timeouts = topics.map((topic, index) =>
		setTimeout(
			() => detectDraftTopic(store.getState(), draft, [topic]),
			(index + 1) * PREPARATION_INTERVAL_MS,
		),
	);
	return () => timeouts.forEach((timeout) => clearTimeout(timeout));
}
