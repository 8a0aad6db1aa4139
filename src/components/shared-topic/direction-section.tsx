import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { Section } from '@/components/layout/section';
import { type Segment, SegmentedControl } from '@/components/ui/segmented-control';
import type { LinkDirection } from '@tare/protocol/partner-records';

const FOOTNOTES: Readonly<Record<LinkDirection, MessageDescriptor>> = {
	both: msg`You each see and count the other’s entries.`,
	send: msg`They follow your entries, as a coach would. You get none of theirs.`,
	receive: msg`You follow their entries, as a coach would. None of yours go.`,
};

interface DirectionSectionProps {
	readonly direction: LinkDirection;
	readonly onChange: (direction: LinkDirection) => void;
}

export function DirectionSection({ direction, onChange }: DirectionSectionProps): ReactNode {
	const { t } = useLingui();
	const segments: readonly Segment<LinkDirection>[] = [
		{ value: 'both', label: t`Both ways` },
		{
			value: 'send',
			label: t({ message: 'To them', comment: 'Short: entries go to the other person' }),
		},
		{ value: 'receive', label: t`To me` },
	];
	return (
		<Section title={t`Entries go`} footnote={t(FOOTNOTES[direction])}>
			<SegmentedControl
				accessibilityLabel={t`Entries go`}
				segments={segments}
				selectedValue={direction}
				onSelect={onChange}
			/>
		</Section>
	);
}
