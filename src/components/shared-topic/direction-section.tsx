import type { ReactNode } from 'react';

import { Section } from '@/components/layout/section';
import { type Segment, SegmentedControl } from '@/components/ui/segmented-control';
import type { LinkDirection } from '@tare/protocol/partner-records';

const SEGMENTS: readonly Segment<LinkDirection>[] = [
	{ value: 'both', label: 'Both ways' },
	{ value: 'send', label: 'To them' },
	{ value: 'receive', label: 'To me' },
];

const FOOTNOTES: Readonly<Record<LinkDirection, string>> = {
	both: 'You each see and count the other’s entries.',
	send: 'They follow your entries, as a coach would. You get none of theirs.',
	receive: 'You follow their entries, as a coach would. None of yours go.',
};

interface DirectionSectionProps {
	readonly direction: LinkDirection;
	readonly onChange: (direction: LinkDirection) => void;
}

export function DirectionSection({ direction, onChange }: DirectionSectionProps): ReactNode {
	return (
		<Section title="Entries go" footnote={FOOTNOTES[direction]}>
			<SegmentedControl
				accessibilityLabel="Entries go"
				segments={SEGMENTS}
				selectedValue={direction}
				onSelect={onChange}
			/>
		</Section>
	);
}
