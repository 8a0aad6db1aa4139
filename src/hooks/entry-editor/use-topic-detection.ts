import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { isNoteRewritten } from '@/domain/entry-editor/draft-time';
import { hasTopicSpecificInput } from '@/domain/entry-editor/edit-draft';
import { useServices } from '@/hooks/use-app';
import { useActiveTopics } from '@/hooks/use-topics';
import type { DraftSession } from '@/services/entry/draft-session';
import { detectDraftTopic, prepareTopicDetection } from '@/services/entry/topic-detection';

const TYPING_PAUSE_MS = 500;

type TopicSource = 'default' | 'note' | 'user';

export interface TopicDetection {
	readonly isFromNote: boolean;
	/** Whether the topic is only a default that the note may still replace. */
	readonly isProvisional: boolean;
	/** Detects the topic without waiting for a pause, and returns whether it changed. */
	readonly applyDetection: () => boolean;
	/** Ends detection, because the user has chosen the topic. */
	readonly stopDetection: () => void;
}

/**
 * Moves the session's draft to the topic that its note is about. It leaves alone a draft with input
 * that is tied to its topic, and a restored draft until its note is rewritten.
 */
export function useTopicDetection(session: DraftSession, isEnabled: boolean): TopicDetection {
	const { journal } = useServices();
	const topics = useActiveTopics();
	const { draft, initialDraft, isRestored } = useStore(session.store);
	const [source, setSource] = useState<TopicSource>(isEnabled ? 'default' : 'user');
	const { note } = draft;
	const isEmpty = note.trim() === '';
	const keepsRestoredTopic =
		isRestored && source === 'default' && !isNoteRewritten(initialDraft.note, note);
	const isActive =
		source !== 'user' &&
		topics.length > 1 &&
		!keepsRestoredTopic &&
		!hasTopicSpecificInput(draft);

	function applyDetection(): boolean {
		if (!isActive) return false;
		const state = journal.store.getState();
		const topic = isEmpty
			? state.topics.get(initialDraft.topicId)
			: detectDraftTopic(state, draft, topics);
		if (!topic) return false;

		setSource(isEmpty ? 'default' : 'note');
		if (topic.id === draft.topicId) return false;
		session.moveDraft(topic);
		return true;
	}

	const handlePause = useEffectEvent(applyDetection);
	const startPreparation = useEffectEvent(() => prepareTopicDetection(journal, draft, topics));

	// Only the first topic is picked while typing continues, and only at the end of a word.
	const isWordUnfinished = /\S$/.test(note);
	const delayMs = isWordUnfinished || (source === 'note' && !isEmpty) ? TYPING_PAUSE_MS : 0;

	useEffect(() => (isActive ? startPreparation() : undefined), [isActive]);

	useEffect(() => {
		const timeout = setTimeout(() => handlePause(), delayMs);
		return () => clearTimeout(timeout);
	}, [note, delayMs]);

	return {
		isFromNote: source === 'note',
		isProvisional: isActive && source === 'default',
		applyDetection,
		stopDetection: () => setSource('user'),
	};
}
