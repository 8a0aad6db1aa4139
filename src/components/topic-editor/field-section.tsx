import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, type Ref, useState } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/layout/section';
import { ListGroup } from '@/components/ui/list-group';
import { Pill } from '@/components/ui/pill';
import type { FieldDraft } from '@/domain/topic-editor/field-draft';
import { canAddField, type TopicDraft, updateFieldDraft } from '@/domain/topic-editor/topic-draft';
import type { TopicForm } from '@/hooks/topics/use-topic-form';
import { useFormatter } from '@/hooks/use-formatter';
import { MAX_FIELD_COUNT } from '@tare/protocol/limits';

import { ExpandableRow } from './expandable-row';
import { FieldEditor } from './field-editor';
import { FieldOrderList } from './field-order-list';
import { describeField, FIELD_TYPE_ICONS, getFieldTitle } from './field-types';

const ORDER_FOOTNOTE = msg`Numbers in a note are matched by unit, then by name, then in this order.`;
const BLANK_FOOTNOTE = msg`To count how often something happens, remove this field.`;
const COUNT_FOOTNOTE = msg`Without fields, Tare counts this topic’s entries.`;
const LIMIT_FOOTNOTE = msg`This topic has ${MAX_FIELD_COUNT} fields, which is the limit.`;

function getFootnote(draft: TopicDraft): MessageDescriptor {
	if (draft.fields.every(({ isHidden }) => isHidden)) return COUNT_FOOTNOTE;
	if (draft.fields.length === 1 && draft.fields[0]?.name === '') return BLANK_FOOTNOTE;
	return canAddField(draft) ? ORDER_FOOTNOTE : LIMIT_FOOTNOTE;
}

interface FieldSectionProps {
	readonly form: TopicForm;
	readonly errorRowRef: Ref<View>;
	readonly lockedFieldIds: readonly string[];
}

export function FieldSection({ form, errorRowRef, lockedFieldIds }: FieldSectionProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const [isReordering, setIsReordering] = useState(false);
	const { fields } = form.draft;

	function setFields(changedFields: readonly FieldDraft[]): void {
		form.updateDraft({ fields: changedFields });
	}

	function addField(): void {
		setIsReordering(false);
		form.addField();
	}

	function removeField(fieldId: string): void {
		setFields(fields.filter(({ id }) => id !== fieldId));
		// A topic that only counts has nothing to type.
		if (fields.length === 1) form.updateDraft({ hasOneTapEntry: true });
	}

	function renderField(draft: FieldDraft, index: number): ReactNode {
		const field = form.topic.fields[index];
		if (!field) return null;
		const isLocked = lockedFieldIds.includes(field.id);
		return (
			<ExpandableRow
				key={field.id}
				ref={form.errors[0]?.fieldId === field.id ? errorRowRef : undefined}
				icon={FIELD_TYPE_ICONS[field.type]}
				title={getFieldTitle(formatter, field)}
				description={describeField(formatter, field)}
				isExpanded={form.expandedFieldIds.includes(field.id)}
				onToggle={() => form.toggleField(field.id)}
			>
				<FieldEditor
					draft={draft}
					field={field}
					errors={form.errors}
					isLocked={isLocked}
					shouldFocusName={index > 0 && field.name === ''}
					canBeRequired={isLocked || lockedFieldIds.length === 0}
					onChange={(changes) => setFields(updateFieldDraft(fields, field.id, changes))}
					onRemove={() => removeField(field.id)}
				/>
			</ExpandableRow>
		);
	}

	return (
		<Section title={t`Fields`} footnote={t(getFootnote(form.draft))}>
			{isReordering && <FieldOrderList fields={fields} onChange={setFields} />}
			{!isReordering && fields.length > 0 && <ListGroup>{fields.map(renderField)}</ListGroup>}
			<View className="flex-row flex-wrap justify-between gap-x-2">
				<Pill
					icon={Plus}
					label={t`Add field`}
					isDisabled={!canAddField(form.draft)}
					onPress={addField}
				/>
				{fields.length > 1 && (
					<Pill
						role="button"
						icon={isReordering ? Check : ArrowUpDown}
						label={isReordering ? t`Done` : t`Reorder`}
						isSelected={isReordering}
						onPress={() => setIsReordering(!isReordering)}
					/>
				)}
			</View>
		</Section>
	);
}
