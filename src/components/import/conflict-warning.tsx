import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow, SwitchRow } from '@/components/ui/list-row';
import { useFormatter } from '@/hooks/use-formatter';

interface ConflictWarningProps {
	readonly conflictCount: number;
	readonly isOmitted: boolean;
	readonly onChange: (isOmitted: boolean) => void;
}

export function ConflictWarning({
	conflictCount,
	isOmitted,
	onChange,
}: ConflictWarningProps): ReactNode {
	const rowsText = useFormatter().formatCount(conflictCount, 'row', 'rows');
	return (
		<ListGroup>
			<ListRow
				icon={TriangleAlert}
				title="Same time, other values"
				description={`You already have other values at the exact time of ${rowsText}. Importing keeps both.`}
			/>
			<SwitchRow title={`Leave out ${rowsText}`} isOn={isOmitted} onChange={onChange} />
		</ListGroup>
	);
}
