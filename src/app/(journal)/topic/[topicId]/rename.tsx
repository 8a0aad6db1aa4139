import type { ReactNode } from 'react';

import { FieldRepairScreen } from '@/components/repair/field-repair-screen';
import { TextValueList } from '@/components/repair/text-value-list';
import { listTextFields } from '@/domain/repair/rename-text';

export default function RenameValueScreen(): ReactNode {
	return (
		<FieldRepairScreen
			title="Rename a value"
			listFields={listTextFields}
			editor={TextValueList}
		/>
	);
}
