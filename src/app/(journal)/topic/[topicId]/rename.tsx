import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { FieldRepairScreen } from '@/components/repair/field-repair-screen';
import { TextValueList } from '@/components/repair/text-value-list';
import { listTextFields } from '@/domain/repair/rename-text';

export default function RenameValueScreen(): ReactNode {
	const { t } = useLingui();
	return (
		<FieldRepairScreen
			title={t`Rename a value`}
			listFields={listTextFields}
			editor={TextValueList}
		/>
	);
}
