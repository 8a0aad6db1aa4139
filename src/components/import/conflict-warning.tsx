import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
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
	const { t } = useLingui();
	const count = useFormatter().formatNumber(conflictCount);
	return (
		<ListGroup>
			<ListRow
				icon={TriangleAlert}
				title={t`Same time, other values`}
				description={t`${plural(conflictCount, {
					one: `You already have other values at the exact time of ${count} row. Importing keeps both.`,
					other: `You already have other values at the exact time of ${count} rows. Importing keeps both.`,
				})}`}
			/>
			<SwitchRow
				title={t`${plural(conflictCount, {
					one: `Leave out ${count} row`,
					other: `Leave out ${count} rows`,
				})}`}
				isOn={isOmitted}
				onChange={onChange}
			/>
		</ListGroup>
	);
}
