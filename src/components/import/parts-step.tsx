import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';

import { Section } from '@/components/layout/section';
import { TopicIcon } from '@/components/topic/topic-icon';
import { ListGroup } from '@/components/ui/list-group';
import { SwitchRow } from '@/components/ui/list-row';
import { formatName } from '@/domain/import/infer/format-name';
import {
	type ImportPlan,
	type ImportPlans,
	isSavedTopic,
	listIncludedPlans,
} from '@/domain/import/plan/import-plan';
import type { Destination } from '@/domain/import/plan/plan-import';
import { listEntryRows, type Sheet } from '@/domain/import/sheet';
import { useFormatter } from '@/hooks/use-formatter';

import { describeRowCount } from './describe-row-count';
import { EntryColumnsSection } from './entry-columns-section';
import { MappingFooter } from './mapping-footer';
import { PartStep } from './part-step';
import type { PlanEditorProps } from './plan-editor-props';
import { QuestionSection } from './question-section';
import { StepScreen } from './step-screen';

interface PartRowProps extends PlanEditorProps {
	readonly onPress: () => void;
}

function PartRow({ plan, onChange, onPress }: PartRowProps): ReactNode {
	const { t } = useLingui();
	const { sheet, topic, isExcluded } = plan;
	const formatter = useFormatter();
	const rowCount = listEntryRows(sheet).length;
	const count = formatter.formatNumber(rowCount);
	const isNewTopic = !isSavedTopic(plan.topic);
	const partName = formatName(sheet.partName ?? '');
	const destinationName = isNewTopic ? t`New topic` : topic.name;
	const description = isExcluded
		? t`${plural(rowCount, {
				one: `${count} row left out`,
				other: `${count} rows left out`,
			})}`
		: `${describeRowCount(formatter, rowCount)} → ${destinationName}`;
	return (
		<SwitchRow
			leading={<TopicIcon topic={topic} />}
			title={(isNewTopic && topic.name.trim()) || partName}
			description={description}
			isOn={!isExcluded}
			onChange={(isOn) => onChange({ ...plan, isExcluded: !isOn })}
			onPress={onPress}
		/>
	);
}

interface PartsStepProps {
	readonly subtitle: string;
	readonly plans: ImportPlans;
	readonly onChange: (plan: ImportPlan) => void;
	readonly onSelectDestination: (plan: ImportPlan, destination: Destination) => void;
	readonly onBack: () => void;
	readonly onContinue: () => void;
}

/** The mapping step of a sheet that has one row per value. */
export function PartsStep({
	subtitle,
	plans,
	onChange,
	onSelectDestination,
	onBack,
	onContinue,
}: PartsStepProps): ReactNode {
	const { t } = useLingui();
	const [editedPart, setEditedPart] = useState<Sheet>();
	const editedPlan = plans.find(({ sheet }) => sheet === editedPart);
	const includedPlans = listIncludedPlans(plans);

	if (editedPlan) {
		return (
			<PartStep
				plan={editedPlan}
				onChange={onChange}
				onSelectDestination={(destination) => onSelectDestination(editedPlan, destination)}
				onClose={() => setEditedPart(undefined)}
			/>
		);
	}
	return (
		<StepScreen
			stepNumber={2}
			title={t`Pick what to import`}
			subtitle={subtitle}
			onBack={onBack}
			footer={
				<MappingFooter
					label={t`Preview rows`}
					plans={includedPlans}
					onContinue={onContinue}
				/>
			}
		>
			<QuestionSection plans={includedPlans} onChange={onChange} />
			<Section
				title={t`In this file`}
				footnote={t`Tap one to change its topic, name or unit.`}
			>
				<ListGroup>
					{plans.map((plan, planIndex) => (
						<PartRow
							key={planIndex}
							plan={plan}
							onChange={onChange}
							onPress={() => setEditedPart(plan.sheet)}
						/>
					))}
				</ListGroup>
			</Section>
			<EntryColumnsSection plan={plans[0]} onChange={onChange} />
		</StepScreen>
	);
}
