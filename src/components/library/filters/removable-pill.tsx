import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { Pill } from '@/components/ui/pill';

interface RemovablePillProps {
	readonly label: string;
	readonly onRemove: () => void;
}

export function RemovablePill({ label, onRemove }: RemovablePillProps): ReactNode {
	const { t } = useLingui();
	return (
		<Pill
			isSelected
			role="button"
			label={label}
			accessibilityLabel={t({
				message: `Remove ${label}`,
				comment: 'Removes the filter with this label',
			})}
			trailingIcon={X}
			onPress={onRemove}
		/>
	);
}
