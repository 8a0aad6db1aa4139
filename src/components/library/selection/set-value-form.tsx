import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { describeValueError } from '@/components/entry/value-error-message';
import { getInitialOperandText, OperandInput } from '@/components/library/filters/operand-input';
import { UpdateNotice } from '@/components/repair/update-notice';
import { Button } from '@/components/ui/button';
import { Pill, PillRow } from '@/components/ui/pill';
import { listNamedOptions, PillPicker } from '@/components/ui/pill-picker';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { Text } from '@/components/ui/text';
import { getVisibleFields } from '@/domain/columns';
import { findChoice, splitChoices, toggleChoice } from '@/domain/fields/choices';
import { parseFieldInput } from '@/domain/parser/field-input';
import { listUpdatedGrants } from '@/domain/repair/list-recipients';
import { useRepairFeedback } from '@/hooks/repair/use-repair-feedback';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useShowDialog } from '@/hooks/use-show-dialog';
import { useTopics } from '@/hooks/use-topics';
import { setEntriesValue } from '@/services/repair/bulk-service';
import type { FieldDef, FieldValue } from '@tare/protocol/field';
import { validateValue, type ValueError } from '@tare/protocol/validate-values';

import type { BulkFormProps } from './own-entries-gate';

interface ValueInputsProps extends BulkFormProps {
	readonly topicId: string;
	readonly field: FieldDef;
}

function ValueInputs({ entries, topicId, field, onDone }: ValueInputsProps): ReactNode {
	const { t } = useLingui();
	const services = useServices();
	const formatter = useFormatter();
	const currentTime = useCurrentTime();
	const showDialog = useShowDialog();
	const reportSuccess = useRepairFeedback();
	const [text, setText] = useState(getInitialOperandText(field, currentTime));
	const [rejectedText, setRejectedText] = useState<string>();
	const fieldName = field.name;
	const entryCount = entries.length;
	const count = formatter.formatNumber(entryCount);
	const referenceTime = new Date(currentTime);
	const typedValue = parseFieldInput(field, text, {
		locale: formatter.locale,
		language: formatter.language,
		referenceTime,
	});
	const error: ValueError | undefined =
		typedValue === undefined
			? { code: 'invalid-type', expectedType: field.type }
			: validateValue(field, typedValue);

	function confirmClearing(): Promise<boolean> {
		return showDialog({
			title: t`Clear ${fieldName}?`,
			description: t`${plural(entryCount, {
				one: `This removes its value from ${count} entry, and can’t be undone.`,
				other: `This removes its value from ${count} entries, and can’t be undone.`,
			})}`,
			confirmLabel: t({ message: 'Clear', context: 'Remove a field’s value' }),
			isDestructive: true,
		});
	}

	const saveAction = useAsyncAction(
		async (value: FieldValue | undefined) => {
			if (value === undefined && !(await confirmClearing())) return;
			const entryIds = entries.map(({ id }) => id);
			await setEntriesValue(services, entryIds, { topicId, fieldId: field.id, value });
			reportSuccess(
				t`${plural(entryCount, {
					one: `${count} entry updated`,
					other: `${count} entries updated`,
				})}`,
			);
			onDone();
		},
		t`Couldn’t change the entries`,
	);

	function handleSubmit(): void {
		if (error) setRejectedText(text);
		else saveAction.run(typedValue);
	}

	return (
		<>
			<View className="gap-1">
				<OperandInput
					column={field}
					text={text}
					errorMessage={
						error && text === rejectedText
							? describeValueError(formatter, field, error)
							: undefined
					}
					onChange={setText}
					onSubmit={handleSubmit}
				/>
				{field.choices && (
					<PillRow>
						{field.choices.map((choice) => (
							<Pill
								key={choice}
								role="checkbox"
								label={choice}
								isSelected={
									findChoice(splitChoices(field, text), choice) !== undefined
								}
								onPress={() => setText(toggleChoice(field, text, choice))}
							/>
						))}
					</PillRow>
				)}
			</View>
			<UpdateNotice
				grants={entries.flatMap((entry) => listUpdatedGrants(entry, [field.id]))}
			/>
			<SheetFooter className="flex-row flex-wrap">
				{!field.required && (
					<Button
						variant="secondary"
						label={t({ message: 'Clear', context: 'Remove a field’s value' })}
						className="grow"
						isDisabled={saveAction.isPending}
						onPress={() => saveAction.run(undefined)}
					/>
				)}
				<Button
					label={t`${plural(entryCount, {
						one: `Set in ${count} entry`,
						other: `Set in ${count} entries`,
					})}`}
					className="grow"
					isPending={saveAction.isPending}
					onPress={handleSubmit}
				/>
			</SheetFooter>
		</>
	);
}

/** Sets or clears one field, in the selected entries of one topic. */
export function SetValueForm({ entries, onDone }: BulkFormProps): ReactNode {
	const { t } = useLingui();
	const topicIds = new Set(entries.map((entry) => entry.topicId));
	const topics = useTopics().filter(
		(candidate) => topicIds.has(candidate.id) && getVisibleFields(candidate).length > 0,
	);
	const [topicId, setTopicId] = useState<string>();
	const [fieldId, setFieldId] = useState<string>();
	const topic = topics.find(({ id }) => id === topicId) ?? topics[0];
	const fields = topic ? getVisibleFields(topic) : [];
	const field =
		fields.find(({ id }) => id === (fieldId ?? topic?.headlineFieldIds[0])) ?? fields[0];
	if (!topic || !field)
		return <Text tone="muted">{t`These entries have no fields to set.`}</Text>;

	return (
		<>
			{topicIds.size > 1 && (
				<PillPicker
					title={t`In the entries of`}
					options={listNamedOptions(topics)}
					selectedValue={topic.id}
					onSelect={setTopicId}
				/>
			)}
			<PillPicker
				title={t`Field`}
				options={listNamedOptions(fields)}
				selectedValue={field.id}
				onSelect={setFieldId}
			/>
			<ValueInputs
				key={field.id}
				entries={entries.filter((entry) => entry.topicId === topic.id)}
				topicId={topic.id}
				field={field}
				onDone={onDone}
			/>
		</>
	);
}
