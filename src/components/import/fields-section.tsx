import type { ReactNode } from 'react';

import { isSavedTopic } from '@/domain/import/plan/import-plan';

import { FieldColumnsSection } from './field-columns-section';
import { NewFieldsSection } from './new-fields-section';
import type { PlanEditorProps } from './plan-editor-props';

export function FieldsSection(props: PlanEditorProps): ReactNode {
	return isSavedTopic(props.plan.topic) ? (
		<FieldColumnsSection {...props} />
	) : (
		<NewFieldsSection {...props} />
	);
}
