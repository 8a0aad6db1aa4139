import { useLingui } from '@lingui/react/macro';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { type ImportPlan, listFieldChoices } from '@/domain/import/plan/import-plan';
import { MAX_FIELD_COUNT } from '@tare/protocol/limits';

import { EntryColumnsSection } from './entry-columns-section';
import { FieldsSection } from './fields-section';
import { MappingFooter } from './mapping-footer';
import { QuestionSection } from './question-section';
import { StepScreen } from './step-screen';
import { TopicNameField } from './topic-name-field';

interface MappingStepProps {
	readonly subtitle: string;
	readonly plan: ImportPlan;
	readonly onChange: (plan: ImportPlan) => void;
	readonly onBack: () => void;
	readonly onContinue: () => void;
}

export function MappingStep({
	subtitle,
	plan,
	onChange,
	onBack,
	onContinue,
}: MappingStepProps): ReactNode {
	const { t } = useLingui();
	const choiceCount = listFieldChoices(plan).length;
	return (
		<StepScreen
			stepNumber={2}
			title={t`Match the columns`}
			subtitle={subtitle}
			onBack={onBack}
			footer={
				<MappingFooter label={t`Preview rows`} plans={[plan]} onContinue={onContinue} />
			}
		>
			<TopicNameField plan={plan} onChange={onChange} />
			{choiceCount > MAX_FIELD_COUNT && (
				<Notice icon={Info}>
					{t`This file has ${choiceCount} columns of values, and a topic holds ${MAX_FIELD_COUNT}. Pick the ones you want under Fields.`}
				</Notice>
			)}
			<QuestionSection plans={[plan]} onChange={onChange} />
			<EntryColumnsSection plan={plan} onChange={onChange} />
			<FieldsSection plan={plan} onChange={onChange} />
		</StepScreen>
	);
}
