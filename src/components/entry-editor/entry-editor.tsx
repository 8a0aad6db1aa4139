import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Rows3 from 'lucide-react-native/icons/rows-3';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { TopBar } from '@/components/layout/top-bar';
import { Pill } from '@/components/ui/pill';
import type { EditorForm } from '@/hooks/entry-editor/use-entry-form';
import { useImageActions } from '@/hooks/entry-editor/use-image-actions';
import { useOpenQuestion } from '@/hooks/entry-editor/use-open-question';
import { useAdapters } from '@/hooks/use-app';
import { useFormatter } from '@/hooks/use-formatter';

import { EditorFooter } from './editor-footer';
import { getNotePlaceholder } from './editor-messages';
import { EntryRows } from './entry-rows';
import { ImageSection } from './image-section';
import { KeptChips } from './kept-chips';
import { MatchChips, TimeChip } from './match-chips';
import { NoteInput, type NoteInputHandle } from './note-input';
import { QuestionCard } from './question-card';
import { TimeButton } from './time-button';
import { ValueForm } from './value-form';

interface EntryEditorProps {
	readonly form: EditorForm;
	/** The centre of the top bar. */
	readonly title: ReactNode;
	/** Shown above the note. */
	readonly notice?: ReactNode;
	/** Shown above the submit button. */
	readonly footerNotice?: ReactNode;
	readonly submitLabel: string;
	readonly isSubmitDisabled?: boolean;
	readonly isSubmitting?: boolean;
	/** Called before validation. Returning false cancels the press. */
	readonly onBeforeSubmit?: () => boolean;
	/** Called only while the form is valid. */
	readonly onSubmit: () => void;
	/** Shown below the values. */
	readonly children?: ReactNode;
}

/** The screen that New entry, Edit entry and the example share. */
export function EntryEditor({
	form,
	title,
	notice,
	footerNotice,
	submitLabel,
	isSubmitDisabled = false,
	isSubmitting,
	onBeforeSubmit,
	onSubmit,
	children,
}: EntryEditorProps): ReactNode {
	const { t } = useLingui();
	const { haptics } = useAdapters();
	const imageActions = useImageActions(form);
	const formatter = useFormatter();
	const openQuestion = useOpenQuestion(form);
	const noteRef = useRef<NoteInputHandle>(null);
	const { parsedEntryCount } = form;
	const count = formatter.formatNumber(parsedEntryCount);
	const singleForm = form.entryForms.length === 1 ? form.entryForms[0] : undefined;
	const isTimeUsed = form.entryForms.some(
		({ resolvedDraft }) => resolvedDraft.measuredAt === form.resolvedDraft.measuredAt,
	);

	function handleSubmit(): void {
		if (onBeforeSubmit?.() === false) return;
		if (form.validateForm()) onSubmit();
		else haptics.playEffect('error');
	}

	const footer = (
		<EditorFooter
			form={form}
			notice={footerNotice}
			onKeyPress={(character) => noteRef.current?.insertText(character)}
			saveButtonProps={{
				label: submitLabel,
				isDisabled:
					isSubmitDisabled || form.visibleErrors.length > 0 || imageActions.isPending,
				isPending: isSubmitting,
				onPress: handleSubmit,
			}}
		/>
	);
	return (
		<Screen>
			<TopBar isEditor trailing={isTimeUsed && <TimeButton form={form} />}>
				{title}
			</TopBar>
			<ScrollBody footer={footer}>
				{Boolean(notice) && <View className="pt-2">{notice}</View>}
				<View className="pt-2">
					<NoteInput
						ref={noteRef}
						form={form}
						question={openQuestion?.question}
						placeholder={getNotePlaceholder(formatter, form.topic)}
					/>
					<View className="flex-row flex-wrap gap-x-2">
						<TimeChip form={form} />
						{singleForm && <MatchChips form={singleForm} />}
						{singleForm && <KeptChips form={singleForm} />}
						{singleForm && parsedEntryCount > 1 && (
							<Pill
								icon={Rows3}
								label={t`${plural(parsedEntryCount, { one: `Split into ${count} entry`, other: `Split into ${count} entries` })}`}
								onPress={() =>
									form.updateDraft((draft) => ({
										...draft,
										isSingleEntry: undefined,
									}))
								}
							/>
						)}
					</View>
					{openQuestion && <QuestionCard {...openQuestion} />}
					{!singleForm && <EntryRows form={form} />}
					<ImageSection form={form} actions={imageActions} />
				</View>
				{singleForm && <ValueForm form={singleForm} />}
				{children}
			</ScrollBody>
		</Screen>
	);
}
