import type { NoteQuestion } from '@/domain/entry-editor/note-matches';

import type { EditorForm, EntryForm } from './use-entry-form';
import { useIsSettled } from './use-is-settled';

/** Most numbers are ambiguous until their unit or label is typed, and that should raise no question. */
const TYPING_DELAY_MS = 900;

export interface OpenQuestion {
	readonly question: NoteQuestion;
	/** The form of the entry that the question is about. */
	readonly form: EntryForm;
}

/** Returns the first question that is neither answered nor dismissed. */
export function useOpenQuestion({ entryForms, activeInput }: EditorForm): OpenQuestion | undefined {
	const [openQuestion] = entryForms.flatMap((form) =>
		form.resolvedDraft.questions.map((question) => ({ question, form })),
	);
	const isSettled = useIsSettled(openQuestion?.question.text, TYPING_DELAY_MS);
	return isSettled || activeInput.kind !== 'note' ? openQuestion : undefined;
}
