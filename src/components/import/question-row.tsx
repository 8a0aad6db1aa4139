import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { getTypeTraits } from '@/domain/fields/field-behavior';
import type { Formatter } from '@/domain/format/formatter';
import { TIMESTAMP_FIELD } from '@/domain/import/mapping/column-mapping';
import type { ImportPlan } from '@/domain/import/plan/import-plan';
import type { Answer, Question } from '@/domain/import/plan/list-questions';
import { useFormatter } from '@/hooks/use-formatter';

import { formatExcerpt, formatPlainValue } from './cell-excerpts';

function describeQuestion({ kind, field, cell }: Question): MessageDescriptor {
	const excerpt = formatExcerpt(cell);
	const fieldName = field.name;
	switch (kind) {
		case 'format':
			return msg`What does “${excerpt}” mean?`;
		case 'role':
			return msg`Is “${excerpt}” when, or how long?`;
		case 'column':
			return field === TIMESTAMP_FIELD
				? msg`When was it measured?`
				: msg`Which column is ${fieldName}?`;
	}
}

function describeAnswer(
	formatter: Formatter,
	{ kind }: Question,
	{ field, value }: Answer,
	header = '',
): string {
	if (value === undefined) return formatter.translate(msg`Something else: skip`);
	const valueText = formatExcerpt(formatPlainValue(formatter, field, value));
	switch (kind) {
		case 'format':
			return valueText;
		case 'role':
			return formatter.translate(
				getTypeTraits(field.type).isInSeconds
					? msg({ message: `Took ${valueText}`, comment: 'A duration' })
					: msg({ message: `At ${valueText}`, comment: 'A time of day' }),
			);
		case 'column':
			return `${valueText} · ${header}`;
	}
}

interface QuestionRowProps {
	readonly question: Question;
	readonly headers: readonly string[];
	readonly onChange: (plan: ImportPlan) => void;
}

/** Shows the result of each answer. */
export function QuestionRow({ question, headers, onChange }: QuestionRowProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { field, columnIndex } = question;
	const title = t(describeQuestion(question));
	const fieldName = field === TIMESTAMP_FIELD ? t`Date` : field.name;

	return (
		<View className="py-3">
			<Text variant="small" tone="muted">
				{question.kind === 'column' ? fieldName : headers[columnIndex]}
			</Text>
			<Text variant="label">{title}</Text>
			<View role="radiogroup" aria-label={title} className="mt-1 flex-row flex-wrap gap-x-2">
				{question.answers.map((answer, answerIndex) => (
					<Pill
						key={answerIndex}
						label={describeAnswer(
							formatter,
							question,
							answer,
							headers[answer.columnIndex],
						)}
						isSelected={answer.isSelected}
						onPress={() => onChange(answer.applyAnswer())}
					/>
				))}
			</View>
		</View>
	);
}
