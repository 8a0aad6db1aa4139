import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { NAME_ERROR_MESSAGES } from '@/components/onboarding/display-name-field';
import { TextField } from '@/components/ui/text-field';
import { isSavedTopic } from '@/domain/import/plan/import-plan';
import { validateName } from '@/domain/validate-topic';

import type { PlanEditorProps } from './plan-editor-props';

/** Shows nothing for a saved topic. */
export function TopicNameField({ plan, onChange }: PlanEditorProps): ReactNode {
	const { t } = useLingui();
	const { topic } = plan;
	if (isSavedTopic(plan.topic)) return null;
	const nameError = validateName(topic.name);
	return (
		<TextField
			label={t`Topic name`}
			value={topic.name}
			returnKeyType="done"
			errorMessage={nameError && t(NAME_ERROR_MESSAGES[nameError])}
			onChangeText={(name) => onChange({ ...plan, topic: { ...topic, name } })}
		/>
	);
}
