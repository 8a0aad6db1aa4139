import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import type { Formatter } from '@/domain/format/formatter';
import { TIMESTAMP_FIELD } from '@/domain/import/mapping/column-mapping';
import type { ImportPlan } from '@/domain/import/plan/import-plan';
import type { Answer, Question } from '@/domain/import/plan/list-questions';
import { useFormatter } from '@/hooks/use-formatter';

import { formatExcerpt, formatPlainValue } from './cell-excerpts';

function describeQuestion({ kind, field, cell }: Question): string {
	switch (kind) {
		case 'format':
			return `What does “${formatExcerpt(cell)}” mean?`;
		case 'role':
			return `Is “${formatExcerpt(cell)}” when, or how long?`;
		case 'column':
			return field === TIMESTAMP_FIELD
				? 'When was it measured?'
				: `Which column is ${field.name}?`;
	}
}

function describeAnswer(
	formatter: Formatter,
	{ kind }: Question,
	{ field, value }: Answer,
	header = '',
): string {
	if (value === undefined) return 'Something else: skip';
	const text = formatExcerpt(formatPlainValue(formatter, field, value));
	switch (kind) {
		case 'format':
			return text;
		case 'role':
			return field.type === 'duration' ? `Took ${text}` : `At ${text}`;
		case 'column':
			return `${text} · ${header}`;
	}
}

interface QuestionRowProps {
	readonly question: Question;
	readonly headers: readonly string[];
	readonly onChange: (plan: ImportPlan) => void;
}

/** Shows the result of each answer. */
export function QuestionRow({ question, headers, onChange }: QuestionRowProps): ReactNode {
	const formatter = useFormatter();
	const { field, columnIndex } = question;
	const title = describeQuestion(question);

	return (
		<View className="py-3">
			<Text variant="small" tone="muted">
				{question.kind === 'column' ? field.name : headers[columnIndex]}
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
