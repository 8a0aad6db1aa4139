import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { TargetInput } from '@/domain/helper';
import {
	convertDraftToTarget,
	createTargetDrafts,
	type TargetDraft,
} from '@/domain/targets/target-draft';
import { type BoundError, validateBounds } from '@/domain/targets/validate-target';
import type { Topic } from '@/domain/topic';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';

import { useTargets } from './use-targets';

export interface TargetFormRow {
	readonly draft: TargetDraft;
	/** Absent if the column is to have no target. */
	readonly input?: TargetInput;
	readonly errors: readonly BoundError[];
	readonly updateDraft: (changes: Partial<TargetDraft>) => void;
}

interface TargetForm {
	readonly rows: readonly TargetFormRow[];
	readonly hasChanges: boolean;
}

export function useTargetForm(topic: Topic): TargetForm {
	const { locale } = useFormatter();
	const referenceTime = new Date(useCurrentTime());
	const targets = useTargets(topic.id);
	const [initialDrafts] = useState(() => createTargetDrafts(topic, targets, locale));
	const [drafts, setDrafts] = useState(initialDrafts);

	function updateDraft(draftIndex: number, changes: Partial<TargetDraft>): void {
		setDrafts((currentDrafts) =>
			currentDrafts.map((draft, index) =>
				index === draftIndex ? { ...draft, ...changes } : draft,
			),
		);
	}

	return {
		rows: drafts.map((draft, index) => {
			const input = convertDraftToTarget(draft, topic.id, { locale, referenceTime });
			const errors = input ? validateBounds(input) : [];
			return { draft, input, errors, updateDraft: (changes) => updateDraft(index, changes) };
		}),
		hasChanges: drafts.some((draft, index) => !shallow(draft, initialDrafts[index])),
	};
}
