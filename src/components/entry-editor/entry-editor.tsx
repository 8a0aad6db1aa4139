import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { TopBar } from '@/components/layout/top-bar';
import type { EntryForm } from '@/hooks/entry-editor/use-entry-form';
import { useImageActions } from '@/hooks/entry-editor/use-image-actions';
import { useAdapters } from '@/hooks/use-app';
import { useFormatter } from '@/hooks/use-formatter';

import { EditorFooter } from './editor-footer';
import { getNotePlaceholder } from './editor-messages';
import { ImageSection } from './image-section';
import { MatchChips } from './match-chips';
import { NoteInput, type NoteInputHandle } from './note-input';
import { TimeButton } from './time-button';
import { ValueForm } from './value-form';

interface EntryEditorProps {
	readonly form: EntryForm;
	/** The centre of the top bar. */
	readonly title: ReactNode;
	/** Shown above the note. */
	readonly notice?: ReactNode;
	readonly submitLabel: string;
	readonly isSubmitting?: boolean;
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
	submitLabel,
	isSubmitting,
	onSubmit,
	children,
}: EntryEditorProps): ReactNode {
	const { haptics } = useAdapters();
	const imageActions = useImageActions(form);
	const placeholder = getNotePlaceholder(useFormatter(), form.topic);
	const noteRef = useRef<NoteInputHandle>(null);

	function handleSubmit(): void {
		if (form.validateForm()) onSubmit();
		else haptics.playEffect('error');
	}

	const footer = (
		<EditorFooter
			form={form}
			onKeyPress={(character) => noteRef.current?.insertText(character)}
			saveButtonProps={{
				label: submitLabel,
				isDisabled: form.visibleErrors.length > 0 || imageActions.isPending,
				isPending: isSubmitting,
				onPress: handleSubmit,
			}}
		/>
	);
	return (
		<Screen>
			<TopBar isEditor trailing={<TimeButton form={form} />}>
				{title}
			</TopBar>
			<ScrollBody footer={footer}>
				{Boolean(notice) && <View className="pt-2">{notice}</View>}
				<View className="pt-2">
					<NoteInput ref={noteRef} form={form} placeholder={placeholder} />
					<MatchChips form={form} />
					<ImageSection form={form} actions={imageActions} />
				</View>
				<ValueForm form={form} />
				{children}
			</ScrollBody>
		</Screen>
	);
}
