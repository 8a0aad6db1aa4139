import Lock from 'lucide-react-native/icons/lock';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';

import { type Segment, SegmentedControl } from '@/components/ui/segmented-control';
import type { Visibility } from '@/domain/topic';

const SEGMENTS: readonly Segment<Visibility>[] = [
	{ value: 'private', label: 'Only me', icon: Lock },
	{ value: 'public', label: 'Public', icon: UsersRound },
];

interface VisibilityControlProps {
	readonly visibility: Visibility;
	readonly onChange: (visibility: Visibility) => void;
}

export function VisibilityControl({ visibility, onChange }: VisibilityControlProps): ReactNode {
	function handleSelect(selectedVisibility: Visibility): void {
		if (selectedVisibility !== visibility) onChange(selectedVisibility);
	}

	return (
		<SegmentedControl
			accessibilityLabel="Who can see it"
			segments={SEGMENTS}
			selectedValue={visibility}
			onSelect={handleSelect}
		/>
	);
}
