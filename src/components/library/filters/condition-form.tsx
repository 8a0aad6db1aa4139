import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { describeExpectedValue } from '@/components/entry/value-error-message';
import { Button } from '@/components/ui/button';
import { listNamedOptions, PillPicker } from '@/components/ui/pill-picker';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { type Column, getColumns, getHeadlineColumns } from '@/domain/columns';
import { parseFieldInput } from '@/domain/parser/field-input';
import { type FieldCondition, isTopicIncluded } from '@/domain/query/library-query';
import {
	OPERATORS_BY_TYPE,
	requiresOperand,
	type ValueCondition,
} from '@/domain/query/value-condition';
import { useAdapters } from '@/hooks/use-app';
import { useFormatter } from '@/hooks/use-formatter';
import { useTopics } from '@/hooks/use-topics';

import { getOperatorLabel } from './filter-text';
import { getInitialOperandText, OperandInput } from './operand-input';

interface ComparisonFieldsProps {
	readonly column: Column;
	readonly onSubmit: (condition: ValueCondition) => void;
}

function ComparisonFields({ column, onSubmit }: ComparisonFieldsProps): ReactNode {
	const { t } = useLingui();
	const { clock, haptics } = useAdapters();
	const formatter = useFormatter();
	const { locale, language } = formatter;
	const operators = OPERATORS_BY_TYPE[column.type];
	const [operator, setOperator] = useState(operators[0]);
	const [text, setText] = useState(() => getInitialOperandText(column, clock.getTime()));
	const [rejectedText, setRejectedText] = useState<string>();
	const inputRef = useRef<TextInput>(null);

	function handleSubmit(): void {
		if (!requiresOperand(operator)) {
			onSubmit({ operator });
			return;
		}
		const referenceTime = new Date(clock.getTime());
		const operand = parseFieldInput(column, text, { locale, language, referenceTime });
		if (operand === undefined) {
			haptics.playEffect('error');
			setRejectedText(text);
			inputRef.current?.focus();
			return;
		}
		onSubmit({ operator, operand });
	}

	return (
		<>
			<PillPicker
				title={t`Condition`}
				options={operators.map((value) => ({
					value,
					label: t(getOperatorLabel(column, value)),
				}))}
				selectedValue={operator}
				onSelect={setOperator}
			/>
			{requiresOperand(operator) && (
				<OperandInput
					ref={inputRef}
					column={column}
					text={text}
					errorMessage={
						text === rejectedText ? describeExpectedValue(formatter, column) : undefined
					}
					onChange={setText}
					onSubmit={handleSubmit}
				/>
			)}
			<SheetFooter>
				<Button label={t`Add filter`} onPress={handleSubmit} />
			</SheetFooter>
		</>
	);
}

interface ConditionFormProps {
	/** The query's topics. If it is empty, the form offers every topic. */
	readonly topicIds: readonly string[];
	readonly onSubmit: (condition: FieldCondition) => void;
}

export function ConditionForm({ topicIds, onSubmit }: ConditionFormProps): ReactNode {
	const { t } = useLingui();
	const topics = useTopics().filter(({ id }) => isTopicIncluded(topicIds, id));
	const [topicId, setTopicId] = useState<string>();
	const [fieldId, setFieldId] = useState<string>();
	const topic = topics.find(({ id }) => id === topicId) ?? topics[0];
	if (!topic) return null;

	const columns = getColumns(topic);
	const column = columns.find(({ id }) => id === fieldId) ?? getHeadlineColumns(topic)[0];
	return (
		<>
			{topics.length > 1 && (
				<PillPicker
					title={t`Topic`}
					options={listNamedOptions(topics)}
					selectedValue={topic.id}
					onSelect={setTopicId}
				/>
			)}
			{column && (
				<>
					<PillPicker
						title={t`Field`}
						options={listNamedOptions(columns)}
						selectedValue={column.id}
						onSelect={setFieldId}
					/>
					<ComparisonFields
						key={column.type}
						column={column}
						onSubmit={(condition) =>
							onSubmit({ ...condition, topicId: topic.id, fieldId: column.id })
						}
					/>
				</>
			)}
		</>
	);
}
