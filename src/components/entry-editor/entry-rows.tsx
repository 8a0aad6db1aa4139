import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { Section } from '@/components/layout/section';
import { Button } from '@/components/ui/button';
import { describeEntryCount } from '@/components/ui/common-text';
import { ListGroup } from '@/components/ui/list-group';
import type { EditorForm } from '@/hooks/entry-editor/use-entry-form';
import { useFormatter } from '@/hooks/use-formatter';

import { EntryRow } from './entry-row';

interface EntryRowsProps {
	readonly form: EditorForm;
}

/** The entries of a note that makes several. One at a time expands to its form. */
export function EntryRows({ form }: EntryRowsProps): ReactNode {
	const { t } = useLingui();
	const { entryForms, resolvedDraft } = form;
	const formatter = useFormatter();
	const [expandedIndex, setExpandedIndex] = useState<number>();

	function toggleRow(index: number): void {
		Keyboard.dismiss();
		form.setActiveInput({ kind: 'none' });
		setExpandedIndex(index === expandedIndex ? undefined : index);
	}

	return (
		<View className="gap-1 pt-1">
			<Section
				title={describeEntryCount(formatter, entryForms.length)}
				footnote={form.draft.photoFileName && t`The photo goes with the first entry.`}
			>
				<ListGroup>
					{entryForms.map((entryForm, index) => (
						<EntryRow
							key={index}
							form={entryForm}
							index={index}
							hasOwnTime={
								entryForm.resolvedDraft.measuredAt !== resolvedDraft.measuredAt
							}
							isExpanded={index === expandedIndex}
							onToggle={() => toggleRow(index)}
						/>
					))}
				</ListGroup>
			</Section>
			<Button
				isCompact
				variant="ghost"
				label={t`Keep as one entry`}
				onPress={() => form.updateDraft((draft) => ({ ...draft, isSingleEntry: true }))}
			/>
		</View>
	);
}
