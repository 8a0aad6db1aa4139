import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import {
	type ImportPlan,
	type MappingError,
	validateMapping,
} from '@/domain/import/plan/import-plan';
import { validateName } from '@/domain/validate-topic';
import { MAX_FIELD_COUNT } from '@tare/protocol/limits';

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

function describeProblem(
	plans: readonly ImportPlan[],
	invalidPlan: ImportPlan | undefined,
): string | undefined {
	if (plans.length === 0) return 'Switch on at least one topic.';
	const mappingError = invalidPlan && validateMapping(invalidPlan);
	if (mappingError && plans.length === 1) return describeMappingError(mappingError);
	const partName = invalidPlan?.sheet.partName;
	return partName && `Check the name and fields of ${partName}.`;
}

interface MappingFooterProps {
	readonly label: string;
	readonly plans: readonly ImportPlan[];
	readonly onContinue: () => void;
}

export function MappingFooter({ label, plans, onContinue }: MappingFooterProps): ReactNode {
	const invalidPlan = plans.find(
		(plan) => validateName(plan.topic.name) ?? validateMapping(plan),
	);
	const problem = describeProblem(plans, invalidPlan);
	return (
		<>
			{problem !== undefined && (
				<Notice isError icon={CircleAlert}>
					{problem}
				</Notice>
			)}
			<Button
				label={label}
				isDisabled={Boolean(invalidPlan ?? problem)}
				onPress={onContinue}
			/>
		</>
	);
}
