import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { PageTitle } from '@/components/layout/page-title';
import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { Section } from '@/components/layout/section';
import { TopBar } from '@/components/layout/top-bar';
import { VisibilityControl } from '@/components/sharing/visibility-control';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import type { Entry } from '@/domain/entry';
import type { TopicInput } from '@/domain/topic';
import { chooseTopicIcon } from '@/domain/topic-appearance';
import { useTopicForm } from '@/hooks/topics/use-topic-form';
import { useAdapters } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useFormatter } from '@/hooks/use-formatter';

import { AppearanceCard } from './appearance-card';
import { FieldSection } from './field-section';
import { MoreSections } from './more-sections';
import { describeError, findErrorMessage, hasInputError } from './topic-error-messages';
import { useErrorReveal } from './use-error-reveal';

/** `allowExit` lets the screen close without the question about unsaved changes. */
/** Leaves space for the form above the footer's error. */
const MAX_FOOTER_FONT_SCALE = 1.4;

interface TopicEditorProps {
	readonly title: string;
	readonly saveLabel: string;
	readonly initialTopic: TopicInput;
	/** Absent for a new topic. */
	readonly topicId?: string;
	/** The saved fields of a topic that has entries. */
	readonly lockedFieldIds?: readonly string[];
	/** The topic's newest entries, on which a formula is previewed. */
	readonly recentEntries?: readonly Entry[];
	readonly onSave: (topic: TopicInput, allowExit: () => void) => Promise<void>;
	readonly onDelete?: (allowExit: () => void) => void;
}

export function TopicEditor({
	title,
	saveLabel,
	initialTopic,
	topicId,
	lockedFieldIds = [],
	recentEntries = [],
	onSave,
	onDelete,
}: TopicEditorProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { haptics } = useAdapters();
	const form = useTopicForm(initialTopic, topicId);
	const { draft, topic, errors, updateDraft } = form;
	const [firstError] = errors;
	const nameInputRef = useRef<TextInput>(null);
	const { bodyRef, errorRowRef, revealError } = useErrorReveal();
	const allowExit = useDiscardGuard({
		hasUnsavedChanges: form.hasChanges,
		title: t`Discard your changes?`,
	});
	const saveAction = useAsyncAction(onSave, t`Couldn’t save the topic`);

	function changeName(name: string): void {
		// A blank topic's icon follows its name until the user picks another.
		const isIconAutomatic =
			initialTopic.name === '' && draft.icon === chooseTopicIcon(draft.name);
		updateDraft(isIconAutomatic ? { name, icon: chooseTopicIcon(name) } : { name });
	}

	function handleSave(): void {
		const formErrors = form.validateForm();
		// Focusing the name also scrolls it into view.
		if (hasInputError(formErrors, 'name')) nameInputRef.current?.focus();
		else Keyboard.dismiss();
		revealError();

		if (formErrors.length === 0) saveAction.run(topic, allowExit);
		else haptics.playEffect('error');
	}

	const footer = (
		<>
			{firstError && (
				<Notice isError icon={CircleAlert} maxFontSizeMultiplier={MAX_FOOTER_FONT_SCALE}>
					{describeError(formatter, firstError, topic)}
				</Notice>
			)}
			<Button label={saveLabel} isPending={saveAction.isPending} onPress={handleSave} />
		</>
	);

	return (
		<Screen>
			<TopBar isEditor />
			<ScrollBody ref={bodyRef} footer={footer}>
				<PageTitle title={title} />
				<TextField
					ref={nameInputRef}
					label={t`Topic name`}
					placeholder={t`What do you measure?`}
					value={draft.name}
					autoFocus={initialTopic.name === ''}
					errorMessage={findErrorMessage(formatter, errors, 'name')}
					onChangeText={changeName}
				/>
				<AppearanceCard appearance={draft} onChange={updateDraft} />
				<FieldSection
					form={form}
					errorRowRef={errorRowRef}
					lockedFieldIds={lockedFieldIds}
				/>
				<MoreSections form={form} errorRowRef={errorRowRef} recentEntries={recentEntries} />
				<Section
					title={t`Default visibility`}
					footnote={t`A new entry starts with this choice. Nothing is sent until you pick who receives it.`}
				>
					<VisibilityControl
						visibility={draft.defaultVisibility}
						onChange={(defaultVisibility) => updateDraft({ defaultVisibility })}
					/>
				</Section>
				{onDelete && (
					<Button
						variant="dangerGhost"
						icon={Trash}
						label={t`Delete topic`}
						onPress={() => onDelete(allowExit)}
					/>
				)}
			</ScrollBody>
		</Screen>
	);
}
