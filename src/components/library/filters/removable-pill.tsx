import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { Pill } from '@/components/ui/pill';

interface RemovablePillProps {
	readonly label: string;
	readonly onRemove: () => void;
}

export function RemovablePill({ label, onRemove }: RemovablePillProps): ReactNode {
	return (
		<Pill
			isSelected
			role="button"
			label={label}
			accessibilityLabel={`Remove ${label}`}
			trailingIcon={X}
			onPress={onRemove}
		/>
	);
}
