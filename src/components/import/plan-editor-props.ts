import type { ImportPlan } from '@/domain/import/plan/import-plan';

export interface PlanEditorProps {
	readonly plan: ImportPlan;
	readonly onChange: (plan: ImportPlan) => void;
}
