import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeValueError } from '@/components/entry/value-error-message';
import { ValueField } from '@/components/entry/value-field';
import { Section } from '@/components/layout/section';
import { ListGroup } from '@/components/ui/list-group';
import { SwitchRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Pill } from '@/components/ui/pill';
import { PillGroup } from '@/components/ui/pill-picker';
import { TextField } from '@/components/ui/text-field';
import { getVisibleFields } from '@/domain/columns';
import { updateFieldDraft } from '@/domain/topic-editor/topic-draft';
import type { TopicForm } from '@/hooks/topics/use-topic-form';
import { useFormatter } from '@/hooks/use-formatter';
import type { FieldDef } from '@tare/protocol/field';
import { validateValue } from '@tare/protocol/validate-values';

import { getFieldTitle } from './field-types';
import { hasInputError } from './topic-error-messages';

interface OneTapSectionProps {
	readonly form: TopicForm;
}

interface OneTapInputProps extends OneTapSectionProps {
	readonly field: FieldDef;
}

function OneTapInput({ form, field }: OneTapInputProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { draft, topic, errors } = form;
	const input = draft.fields.find(({ id }) => id === field.id)?.oneTapInput ?? '';
	const fieldName = getFieldTitle(formatter, field);
	const error = hasInputError(errors, 'one-tap')
		? validateValue(field, topic.oneTapValues?.[field.id])
		: undefined;
	const errorMessage = error && describeValueError(formatter, field, error);

	function setInput(oneTapInput: string | boolean): void {
		form.updateDraft({ fields: updateFieldDraft(draft.fields, field.id, { oneTapInput }) });
	}

	const textProps = {
		isOnCard: true,
		label: fieldName,
		placeholder: field.required ? t`Required` : t`Leave empty`,
		value: String(input),
		errorMessage,
		onChangeText: setInput,
	};
	switch (field.type) {
		case 'number':
		case 'duration':
			return <ValueField {...textProps} field={field} />;
		case 'text':
			return <TextField {...textProps} />;
		case 'bool':
			return (
				<View>
					<PillGroup title={fieldName} role="radiogroup">
						{[true, false].map((value) => (
							<Pill
								key={String(value)}
								label={value ? t`Yes` : t`No`}
								isSelected={input === value}
								onPress={() => setInput(input === value ? '' : value)}
							/>
						))}
					</PillGroup>
					{errorMessage !== undefined && (
						<Notice isError icon={CircleAlert}>
							{errorMessage}
						</Notice>
					)}
				</View>
			);
		case 'date':
			return (
				<Notice isError={error !== undefined} icon={CircleAlert}>
					{t`One tap can’t pick a date, so “${fieldName}” has to be optional.`}
				</Notice>
			);
	}
}

export function OneTapSection({ form }: OneTapSectionProps): ReactNode {
	const { t } = useLingui();
	const { hasOneTapEntry } = form.draft;
	const fields = getVisibleFields(form.topic);
	return (
		<Section title={t`One tap`}>
			<ListGroup>
				<SwitchRow
					title={t`One-tap entry`}
					description={t`The topic’s tile on the Feed saves an entry at once.`}
					isOn={hasOneTapEntry}
					onChange={(isOn) => form.updateDraft({ hasOneTapEntry: isOn })}
				/>
				{hasOneTapEntry && fields.length > 0 && (
					<View className="gap-4 py-4">
						{fields.map((field) => (
							<OneTapInput key={field.id} form={form} field={field} />
						))}
					</View>
				)}
			</ListGroup>
		</Section>
	);
}
