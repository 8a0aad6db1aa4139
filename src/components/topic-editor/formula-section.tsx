import { useLingui } from '@lingui/react/macro';
import Calculator from 'lucide-react-native/icons/calculator';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/layout/section';
import { ListGroup } from '@/components/ui/list-group';
import { Pill } from '@/components/ui/pill';
import { getVisibleFields, isNumericField } from '@/domain/columns';
import type { Entry } from '@/domain/entry';
import type { DraftToken, FormulaDraft } from '@/domain/topic-editor/formula-draft';
import { canAddField, updateField } from '@/domain/topic-editor/topic-draft';
import type { TopicForm } from '@/hooks/topics/use-topic-form';
import { useFormatter } from '@/hooks/use-formatter';

import { ExpandableRow } from './expandable-row';
import { getFieldTitle } from './field-types';
import { FormulaEditor } from './formula-editor';
import { describeToken, joinTokenTexts, type TokenText } from './formula-text';

interface FormulaSectionProps {
	readonly form: TopicForm;
	readonly errorRowRef: Ref<View>;
	readonly recentEntries: readonly Entry[];
}

export function FormulaSection({
	form,
	errorRowRef,
	recentEntries,
}: FormulaSectionProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { formulas } = form.draft;
	const hasOperands = getVisibleFields(form.topic).some(isNumericField);
	const footnote = hasOperands
		? t`Worked out for every entry, like a ratio or a pace. A change is the difference from the previous entry.`
		: t`With a number or duration field, Tare can work out a ratio, a pace or a change.`;

	function getTokenText(token: DraftToken): TokenText {
		return describeToken(formatter, token, form.topic.fields);
	}

	function renderFormula(draft: FormulaDraft): ReactNode {
		const formulaText = joinTokenTexts(draft.tokens.map((token) => getTokenText(token).text));
		const isExpanded = form.expandedFieldIds.includes(draft.id);
		return (
			<ExpandableRow
				key={draft.id}
				ref={form.errors[0]?.fieldId === draft.id ? errorRowRef : undefined}
				icon={Calculator}
				title={getFieldTitle(formatter, draft)}
				description={isExpanded || formulaText === '' ? undefined : formulaText}
				isExpanded={isExpanded}
				onToggle={() => form.toggleField(draft.id)}
			>
				<FormulaEditor
					form={form}
					draft={draft}
					recentEntries={recentEntries}
					getTokenText={getTokenText}
					onChange={(changes) =>
						form.updateDraft({ formulas: updateField(formulas, draft.id, changes) })
					}
					onRemove={() =>
						form.updateDraft({ formulas: formulas.filter(({ id }) => id !== draft.id) })
					}
				/>
			</ExpandableRow>
		);
	}

	return (
		<Section title={t`Formulas`} footnote={footnote}>
			{formulas.length > 0 && <ListGroup>{formulas.map(renderFormula)}</ListGroup>}
			<View className="flex-row">
				<Pill
					icon={Plus}
					label={t`Add formula`}
					isDisabled={!hasOperands || !canAddField(form.draft)}
					onPress={form.addFormula}
				/>
			</View>
		</Section>
	);
}
