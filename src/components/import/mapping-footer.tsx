import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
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

function describeMappingError(error: MappingError): MessageDescriptor {
	switch (error.code) {
		case 'no-fields':
			return msg`Choose at least one column to import into a field.`;
		case 'too-many-fields':
			return msg`A topic holds up to ${MAX_FIELD_COUNT} fields. Switch some off.`;
		case 'required-field-unmapped': {
			const fieldName = error.field.name;
			return msg`${fieldName} is required. Choose a column for it.`;
		}
	}
}

function describeProblem(
	plans: readonly ImportPlan[],
	invalidPlan: ImportPlan | undefined,
): MessageDescriptor | undefined {
	if (plans.length === 0) return msg`Switch on at least one topic.`;
	const mappingError = invalidPlan && validateMapping(invalidPlan);
	if (mappingError && plans.length === 1) return describeMappingError(mappingError);
	const partName = invalidPlan?.sheet.partName;
	return partName ? msg`Check the name and fields of ${partName}.` : undefined;
}

interface MappingFooterProps {
	readonly label: string;
	readonly plans: readonly ImportPlan[];
	readonly onContinue: () => void;
}

export function MappingFooter({ label, plans, onContinue }: MappingFooterProps): ReactNode {
	const { t } = useLingui();
	const invalidPlan = plans.find(
		(plan) => validateName(plan.topic.name) ?? validateMapping(plan),
	);
	const problem = describeProblem(plans, invalidPlan);
	return (
		<>
			{problem !== undefined && (
				<Notice isError icon={CircleAlert}>
					{t(problem)}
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
