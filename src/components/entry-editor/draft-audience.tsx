import type { ReactNode } from 'react';

import { AudienceSection } from '@/components/sharing/audience-section';
import type { Entry } from '@/domain/entry';
import type { Audience } from '@/domain/entry-draft';
import { buildEntryInput } from '@/domain/entry-editor/build-entry-input';
import type { Topic } from '@/domain/topic';
import type { EntryForm } from '@/hooks/entry-editor/use-entry-form';
import { useStartingAudience } from '@/hooks/shared-topic/use-starting-audience';

interface DraftAudienceProps {
	readonly form: EntryForm;
	readonly topic: Topic;
	readonly savedEntry?: Entry;
}

/** Connects "Who can see it" to the form's draft. */
export function DraftAudience({ form, topic, savedEntry }: DraftAudienceProps): ReactNode {
	const { session, draft, resolvedDraft } = form;
	const startingAudience = useStartingAudience(topic);
	const { visibility, grants } = savedEntry ?? startingAudience;
	const baseAudience = { visibility, grants };
	const input = buildEntryInput(draft, resolvedDraft, {
		baseAudience,
		currentTime: draft.writtenAt,
	});

	function changeAudience(chosen: Audience): void {
		const audienceEdit = { base: baseAudience, chosen };
		session.updateDraft((currentDraft) => ({ ...currentDraft, audienceEdit }));
	}

	return (
		<AudienceSection
			topic={topic}
			entry={{ ...input, origin: 'own', revision: (savedEntry?.revision ?? 0) + 1 }}
			savedEntry={savedEntry}
			onChange={changeAudience}
		/>
	);
}
