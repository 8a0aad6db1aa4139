import { useLingui } from '@lingui/react/macro';
import Lock from 'lucide-react-native/icons/lock';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';

import { type Segment, SegmentedControl } from '@/components/ui/segmented-control';
import type { Visibility } from '@/domain/topic';

interface VisibilityControlProps {
	readonly visibility: Visibility;
	readonly onChange: (visibility: Visibility) => void;
}

export function VisibilityControl({ visibility, onChange }: VisibilityControlProps): ReactNode {
	const { t } = useLingui();
	const segments: readonly Segment<Visibility>[] = [
		{ value: 'private', label: t`Only me`, icon: Lock },
		{ value: 'public', label: t`Public`, icon: UsersRound },
	];

	function handleSelect(selectedVisibility: Visibility): void {
		if (selectedVisibility !== visibility) onChange(selectedVisibility);
	}

	return (
		<SegmentedControl
			accessibilityLabel={t`Who can see it`}
			segments={segments}
			selectedValue={visibility}
			onSelect={handleSelect}
		/>
	);
}
