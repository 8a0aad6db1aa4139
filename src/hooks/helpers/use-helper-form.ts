import { useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { HelperInput } from '@/domain/helper';
import {
	convertDraftToHelper,
	type HelperDraft,
	normalizeDraft,
} from '@/domain/helpers/helper-draft';
import { type HelperError, validateHelper } from '@/domain/helpers/validate-helper';
import type { Topic } from '@/domain/topic';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';

export interface HelperForm {
	readonly draft: HelperDraft;
	readonly input: HelperInput;
	readonly errorCodes: readonly HelperError['code'][];
	/** False until a save is attempted, so that half-typed text shows no error. */
	readonly areErrorsVisible: boolean;
	readonly hasChanges: boolean;
	readonly updateDraft: (changes: Partial<HelperDraft>) => void;
	readonly showErrors: () => void;
}

function areDraftsEqual(left: HelperDraft, right: HelperDraft): boolean {
	return shallow({ ...left, column: left.column.id }, { ...right, column: right.column.id });
}

export function useHelperForm(topic: Topic, initialDraft: HelperDraft): HelperForm {
	const { locale } = useFormatter();
	const currentTime = useCurrentTime();
	const [draft, setDraft] = useState(initialDraft);
	const [areErrorsVisible, setAreErrorsVisible] = useState(false);
	const input = useMemo(
		() =>
			convertDraftToHelper(draft, topic.id, { locale, referenceTime: new Date(currentTime) }),
		[draft, topic.id, locale, currentTime],
	);
	return {
		draft,
		input,
		errorCodes: validateHelper(input, topic).map(({ code }) => code),
		areErrorsVisible,
		hasChanges: !areDraftsEqual(draft, initialDraft),
		updateDraft: (changes) =>
			setDraft((currentDraft) => normalizeDraft({ ...currentDraft, ...changes }, topic)),
		showErrors: () => setAreErrorsVisible(true),
	};
}
