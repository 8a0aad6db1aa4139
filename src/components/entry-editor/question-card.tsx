import { Trans, useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { answerQuestion, dismissQuestion } from '@/domain/entry-editor/edit-draft';
import type { NoteMatch } from '@/domain/entry-editor/note-matches';
import type { OpenQuestion } from '@/hooks/entry-editor/use-open-question';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFormatter } from '@/hooks/use-formatter';

import { describeMatchValue } from './editor-messages';

/** Asks which field a text in the note belongs to. Saving needs no answer. */
export function QuestionCard({ question, form }: OpenQuestion): ReactNode {
	const { t } = useLingui();
	const { text: valueText, options } = question;
	const formatter = useFormatter();
	useAnnouncement(t`What is ${valueText}?`);

	function renderOption(option: NoteMatch): ReactNode {
		const { field } = option;
		const isFieldRepeated = options.some((other) => other !== option && other.field === field);
		const fieldLabel = isFieldRepeated
			? `${field.name} ${describeMatchValue(formatter, option)}`
			: field.name;
		return (
			<Pill
				key={fieldLabel}
				label={fieldLabel}
				accessibilityLabel={t`${valueText} is ${fieldLabel}`}
				onPress={() => form.updateDraft((draft) => answerQuestion(draft, option))}
			/>
		);
	}

	return (
		<Card className="my-1 flex-row items-start py-1 pl-4">
			<View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
				<Text variant="small" className="max-w-full py-3">
					<Trans>
						What is{' '}
						<Text variant="smallLabel" className="font-semibold">
							{valueText}
						</Text>
						?
					</Trans>
				</Text>
				<View className="max-w-full flex-row flex-wrap gap-x-2">
					{options.map(renderOption)}
				</View>
			</View>
			<IconButton
				icon={X}
				accessibilityLabel={t`Skip this question`}
				onPress={() => form.updateDraft((draft) => dismissQuestion(draft, question))}
			/>
		</Card>
	);
}
