import { useLingui } from '@lingui/react/macro';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactNode, useState } from 'react';

import { EntryEditor } from '@/components/entry-editor/entry-editor';
import { ExampleResultSheet } from '@/components/entry-editor/example-result-sheet';
import { TopicTitle } from '@/components/entry-editor/topic-title';
import { Notice } from '@/components/ui/notice';
import { createEspressoTemplate } from '@/domain/templates/food-templates';
import { translateTemplate } from '@/domain/templates/translate-template';
import { useDraftSession } from '@/hooks/entry-editor/use-draft-session';
import { useEntryForm } from '@/hooks/entry-editor/use-entry-form';
import { useFormatter } from '@/hooks/use-formatter';
import { createBlankDraft } from '@/services/entry/draft-service';

/** Runs the entry editor on a topic that is never stored. */
export default function ExampleScreen(): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const template = translateTemplate(createEspressoTemplate(formatter), formatter.translate);
	const topic = { ...template, id: 'example' };
	const session = useDraftSession(
		(context) => ({ ...createBlankDraft(context, topic), note: topic.exampleNote }),
		{ shouldAutosave: false },
	);
	const form = useEntryForm(session, topic);
	const [isResultOpen, setIsResultOpen] = useState(false);

	return (
		<EntryEditor
			form={form}
			title={<TopicTitle topic={topic} />}
			notice={
				<Notice icon={Sparkles}>
					{t({
						message:
							'This is an example, and nothing is saved. Change a number, or add “rating 8”.',
						comment:
							'For “rating”, use the name of that field in the espresso template',
					})}
				</Notice>
			}
			submitLabel={t`See the result`}
			onSubmit={() => setIsResultOpen(true)}
		>
			<ExampleResultSheet
				form={form}
				isOpen={isResultOpen}
				onClose={() => setIsResultOpen(false)}
			/>
		</EntryEditor>
	);
}
