import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { TopicIcon } from '@/components/topic/topic-icon';
import { ListGroup } from '@/components/ui/list-group';
import { SelectRow } from '@/components/ui/select-row';
import { formatName } from '@/domain/import/infer/format-name';
import { isSavedTopic } from '@/domain/import/plan/import-plan';
import type { Destination } from '@/domain/import/plan/plan-import';
import { isActiveTopic } from '@/domain/topic';
import { useTopics } from '@/hooks/use-topics';

import { FieldsSection } from './fields-section';
import { MappingFooter } from './mapping-footer';
import type { PlanEditorProps } from './plan-editor-props';
import { StepScreen } from './step-screen';
import { TopicNameField } from './topic-name-field';

interface PartStepProps extends PlanEditorProps {
	readonly onSelectDestination: (destination: Destination) => void;
	readonly onClose: () => void;
}

/** Edits the topic and fields for the rows that share one name. */
export function PartStep({
	plan,
	onChange,
	onSelectDestination,
	onClose,
}: PartStepProps): ReactNode {
	const { t } = useLingui();
	const selectedId = isSavedTopic(plan.topic) ? plan.topic.id : undefined;
	const topics = useTopics().filter((topic) => isActiveTopic(topic) || topic.id === selectedId);
	const topicOptions = topics.map((topic) => ({
		value: topic.id,
		title: topic.name,
		leading: <TopicIcon topic={topic} />,
	}));
	return (
		<StepScreen
			stepNumber={2}
			title={formatName(plan.sheet.partName ?? '')}
			subtitle={t`Choose where these rows go.`}
			onBack={onClose}
			footer={<MappingFooter label={t`Done`} plans={[plan]} onContinue={onClose} />}
		>
			<ListGroup>
				<SelectRow
					title={t`Add to`}
					options={[
						{ value: undefined, title: t`New topic`, icon: Plus },
						...topicOptions,
					]}
					selectedValue={selectedId}
					onSelect={(topicId) =>
						onSelectDestination(topics.find(({ id }) => id === topicId) ?? 'new-topic')
					}
				/>
			</ListGroup>
			<TopicNameField plan={plan} onChange={onChange} />
			<FieldsSection plan={plan} onChange={onChange} />
		</StepScreen>
	);
}
