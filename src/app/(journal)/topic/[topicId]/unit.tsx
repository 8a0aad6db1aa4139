import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { FieldRepairScreen } from '@/components/repair/field-repair-screen';
import { UnitEditor } from '@/components/repair/unit-editor';
import { listUnitFields } from '@/domain/repair/plan-unit-change';

export default function ChangeUnitScreen(): ReactNode {
	const { t } = useLingui();
	return (
		<FieldRepairScreen
			title={t`Change a unit`}
			listFields={listUnitFields}
			editor={UnitEditor}
		/>
	);
}
