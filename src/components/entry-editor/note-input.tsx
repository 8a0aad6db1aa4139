import { useLingui } from '@lingui/react/macro';
import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { type TextInput as NativeTextInput, Text as NativeText, View } from 'react-native';
import { cn } from 'tailwind-variants';

import { useTopicPalette } from '@/components/topic/topic-palette';
import { TextInput } from '@/components/ui/text-input';
import { setNote } from '@/domain/entry-editor/edit-draft';
import { isMatchApplied } from '@/domain/entry-editor/resolve-draft';
import { splitText } from '@/domain/entry-editor/split-text';
import type { TextRange } from '@/domain/parser/parse-result';
import type { DraftForm, EditorForm } from '@/hooks/entry-editor/use-entry-form';

/** The input and the highlight layer must break lines at the same points, so they share these. */
const TEXT_CLASS_NAME = 'p-0 font-writing text-[20px] leading-[32px]';
const TEXT_BREAK_STRATEGY = 'simple';
const MAX_FONT_SCALE = 1.6;
/** Android reads transparent black as an unset colour, and draws the text in black. */
const TRANSPARENT_WHITE = '#ffffff00';

export interface NoteInputHandle {
	/** Replaces the selection with `text`, as a key of the keyboard does. */
	insertText(text: string): void;
}

interface NoteHighlightsProps {
	readonly form: EditorForm;
	/** The text that the open question is about. */
	readonly question?: TextRange;
}

function listUsedRanges({ resolvedDraft }: DraftForm): TextRange[] {
	const { matches, timeSuggestion, isTimeFromNote } = resolvedDraft;
	const usedMatches = matches.filter((match) => isMatchApplied(resolvedDraft, match));
	return isTimeFromNote && timeSuggestion ? [timeSuggestion, ...usedMatches] : usedMatches;
}

/**
 * Draws a transparent copy of the note behind the input, with a background under each value.
 * Styling the input's own text would make React Native replace it natively on every keystroke.
 */
function NoteHighlights({ form, question }: NoteHighlightsProps): ReactNode {
	const { draft, entryForms, topic } = form;
	const { tint } = useTopicPalette(topic.color);
	const ranges = [form, ...entryForms].flatMap(listUsedRanges).concat(question ?? []);
	return (
		<View aria-hidden className="absolute inset-x-0 top-0">
			<NativeText
				textBreakStrategy={TEXT_BREAK_STRATEGY}
				maxFontSizeMultiplier={MAX_FONT_SCALE}
				className={TEXT_CLASS_NAME}
				style={{ color: TRANSPARENT_WHITE }}
			>
				{splitText(draft.note, ranges).map(({ start, text, range }) =>
					range ? (
						<NativeText
							key={start}
							className={range === question ? 'bg-default' : undefined}
							style={range === question ? undefined : { backgroundColor: tint }}
						>
							{text}
						</NativeText>
					) : (
						text
					),
				)}
			</NativeText>
		</View>
	);
}

interface NoteInputProps extends NoteHighlightsProps {
	readonly ref: Ref<NoteInputHandle>;
	readonly placeholder: string;
}

export function NoteInput({ ref, form, question, placeholder }: NoteInputProps): ReactNode {
	const { t } = useLingui();
	const { session, draft, setActiveInput } = form;
	const inputRef = useRef<NativeTextInput>(null);
	const selectionRef = useRef<TextRange>(undefined);
	// Set only on mounting and after an insertion: a controlled selection lags behind fast typing.
	const [forcedSelection, setForcedSelection] = useState<TextRange | undefined>(
		draft.isNew && draft.note !== ''
			? { start: draft.note.length, end: draft.note.length }
			: undefined,
	);

	function changeNote(note: string, selection?: TextRange): void {
		session.updateDraft((currentDraft) => setNote(currentDraft, note));
		setForcedSelection(selection);
	}

	useImperativeHandle(ref, () => ({
		insertText(text) {
			const { note } = session.store.getState().draft;
			const { start = note.length, end = note.length } = selectionRef.current ?? {};
			const leadingText = note.slice(0, start) + text;
			selectionRef.current = { start: leadingText.length, end: leadingText.length };
			changeNote(leadingText + note.slice(end), selectionRef.current);
			inputRef.current?.focus();
		},
	}));

	return (
		<View className="mx-1 mb-3">
			<NoteHighlights form={form} question={question} />
			<TextInput
				ref={inputRef}
				aria-label={t`Note`}
				placeholder={placeholder}
				value={draft.note}
				selection={forcedSelection}
				autoFocus={draft.isNew}
				multiline
				scrollEnabled={false}
				textAlignVertical="top"
				textBreakStrategy={TEXT_BREAK_STRATEGY}
				maxFontSizeMultiplier={MAX_FONT_SCALE}
				className={cn(TEXT_CLASS_NAME, 'relative min-h-16')}
				onChangeText={changeNote}
				onFocus={() => setActiveInput({ kind: 'note' })}
				onBlur={() => setActiveInput({ kind: 'none' })}
				onSelectionChange={({ nativeEvent }) => {
					selectionRef.current = nativeEvent.selection;
					setForcedSelection(undefined);
				}}
			/>
		</View>
	);
}
