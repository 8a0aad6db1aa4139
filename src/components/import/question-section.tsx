import { useLingui } from '@lingui/react/macro';
import { range } from 'd3-array';
import type { ReactNode } from 'react';

import { Section } from '@/components/layout/section';
import { ListGroup } from '@/components/ui/list-group';
import { SelectRow } from '@/components/ui/select-row';
import { inferYears } from '@/domain/import/mapping/infer-years';
import type { ImportPlan } from '@/domain/import/plan/import-plan';
import { listQuestions } from '@/domain/import/plan/list-questions';
import { getCell } from '@/domain/import/sheet';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';

import { formatExcerpt } from './cell-excerpts';
import { QuestionRow } from './question-row';

const EARLIER_YEAR_COUNT = 30;

interface QuestionSectionProps {
	/** The parts of one sheet share their date and time columns, so only the first asks about those. */
	readonly plans: readonly ImportPlan[];
	readonly onChange: (plan: ImportPlan) => void;
}

export function QuestionSection({ plans, onChange }: QuestionSectionProps): ReactNode {
	const { t } = useLingui();
	const { locale } = useFormatter();
	const options = { locale, referenceTime: new Date(useCurrentTime()) };

	const questionRows = plans.flatMap((plan, planIndex) =>
		listQuestions(plan, options)
			.filter(
				({ columnIndex }) =>
					planIndex === 0 || !plan.mapping.timestampColumnIndexes.includes(columnIndex),
			)
			.map((question, questionIndex) => (
				<QuestionRow
					key={`${planIndex} ${questionIndex}`}
					question={question}
					headers={plan.sheet.headers}
					onChange={onChange}
				/>
			)),
	);
	const yearRows = plans.flatMap((plan, planIndex) => {
		const { sheet, mapping } = plan;
		const years = inferYears(sheet, mapping, options);
		if (!years) return [];
		const dateText = formatExcerpt(getCell(years.firstRow, mapping.timestampColumnIndexes[0]));
		const yearChoices = range(
			options.referenceTime.getFullYear(),
			years.firstYear - EARLIER_YEAR_COUNT,
			-1,
		);
		return (
			<SelectRow
				key={planIndex}
				title={t`Which year is “${dateText}”?`}
				description={sheet.partName ?? t`Later dates follow it.`}
				options={yearChoices.map((year) => ({ value: year, title: String(year) }))}
				selectedValue={years.firstYear}
				onSelect={(firstYear) => onChange({ ...plan, mapping: { ...mapping, firstYear } })}
			/>
		);
	});
	if (questionRows.length + yearRows.length === 0) return null;

	return (
		<Section
			title={t`Please check`}
			footnote={t`Answers apply to the whole column, and are remembered.`}
		>
			<ListGroup>
				{questionRows}
				{yearRows}
			</ListGroup>
		</Section>
	);
}
