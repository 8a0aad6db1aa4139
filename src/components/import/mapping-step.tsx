import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { NAME_ERROR_MESSAGES } from '@/components/onboarding/display-name-field';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import {
	type ImportPlan,
	isSavedTopic,
	type MappingError,
	validateMapping,
} from '@/domain/import/import-plan';
import type { ColumnMapping } from '@/domain/import/mapping/column-mapping';
import { validateName } from '@/domain/validate-topic';
import { MAX_FIELD_COUNT } from '@tare/protocol/limits';

import { AmbiguitySection } from './ambiguity-section';
import { listColumnOptions } from './cell-excerpts';
import { EntryColumnsSection } from './entry-columns-section';
import { FieldColumnsSection } from './field-columns-section';
import { NewFieldsSection } from './new-fields-section';
import { StepScreen } from './step-screen';

function describeMappingError(error: MappingError): string {
	switch (error.code) {
		case 'no-fields':
			return 'Choose at least one column to import into a field.';
		case 'too-many-fields':
			return `A topic holds up to ${MAX_FIELD_COUNT} fields. Switch some off.`;
		case 'required-field-unmapped':
			return `${error.field.name} is required. Choose a column for it.`;
	}
}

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
	const { sheet, topic } = plan;
	const isNewTopic = !isSavedTopic(plan.topic);
	const options = listColumnOptions(sheet);
	const nameError = validateName(topic.name);
	const mappingError = validateMapping(plan);
	const setMapping = (newMapping: ColumnMapping): void =>
		onChange({ ...plan, mapping: newMapping });

	const footer = (
		<>
			{mappingError && (
				<Notice isError icon={CircleAlert}>
					{describeMappingError(mappingError)}
				</Notice>
			)}
			<Button
				label="Preview rows"
				isDisabled={Boolean(nameError ?? mappingError)}
				onPress={onContinue}
			/>
		</>
	);
	return (
		<StepScreen
			stepNumber={2}
			title="Match the columns"
			subtitle={subtitle}
			onBack={onBack}
			footer={footer}
		>
			{isNewTopic && (
				<TextField
					label="Topic name"
					value={topic.name}
					returnKeyType="done"
					errorMessage={nameError && NAME_ERROR_MESSAGES[nameError]}
					onChangeText={(name) => onChange({ ...plan, topic: { ...topic, name } })}
				/>
			)}
			<AmbiguitySection plan={plan} onChange={setMapping} />
			<EntryColumnsSection plan={plan} options={options} onChange={setMapping} />
			{isNewTopic ? (
				<NewFieldsSection plan={plan} onChange={onChange} />
			) : (
				<FieldColumnsSection plan={plan} options={options} onChange={setMapping} />
			)}
		</StepScreen>
	);
}
