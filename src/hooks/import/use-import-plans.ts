import { useState } from 'react';

import { copyEntryColumns, replacePlan } from '@/domain/import/plan/edit-plan';
import type { ImportPlan, ImportPlans } from '@/domain/import/plan/import-plan';
import { type Destination, planImport, planSheet } from '@/domain/import/plan/plan-import';
import type { Sheet, Spreadsheet } from '@/domain/import/sheet';
import { useServices } from '@/hooks/use-app';
import { useFormatter } from '@/hooks/use-formatter';
import { createPlanContext } from '@/services/import/plan-context';

interface ImportPlansEditor {
	/** The whole sheet, of which each plan can be a part. */
	readonly sheet: Sheet;
	readonly plans: ImportPlans;
	readonly updatePlan: (plan: ImportPlan) => void;
	/** Replaces all plans with the suggested ones. */
	readonly resetPlans: (sheet: Sheet, destination?: Destination) => void;
	/** Replaces the plan of one part with the suggested one. */
	readonly resetPart: (plan: ImportPlan, destination: Destination) => void;
}

export function useImportPlans(
	spreadsheet: Spreadsheet,
	topicId: string | undefined,
): ImportPlansEditor {
	const services = useServices();
	const { locale, translate } = useFormatter();
	const context = createPlanContext(services, spreadsheet, locale, translate);
	const [plans, setPlans] = useState(() => planImport(context, topicId));
	const plannedSheet = plans[0].sheet;

	function updatePlan(plan: ImportPlan): void {
		setPlans(replacePlan(plans, plan, locale));
	}

	return {
		sheet: spreadsheet.sheets.find(({ parts }) => parts.includes(plannedSheet)) ?? plannedSheet,
		plans,
		updatePlan,
		resetPlans: (sheet, destination) => setPlans(planSheet(context, sheet, destination)),
		resetPart: (plan, destination) =>
			updatePlan(
				copyEntryColumns(planSheet(context, plan.sheet, destination)[0], plan, locale),
			),
	};
}
