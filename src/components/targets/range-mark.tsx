import { useLingui } from '@lingui/react/macro';
import ArrowDownFromLine from 'lucide-react-native/icons/arrow-down-from-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import type { OutsidePosition } from '@/domain/targets/range-position';

import { POSITION_LABELS } from './target-text';

const ICONS = { below: ArrowDownFromLine, above: ArrowUpFromLine };

interface RangeMarkProps {
	readonly position: OutsidePosition | undefined;
	readonly size?: number;
}

/** Marks a value outside its range. It has no colour, since it passes no judgement. */
export function RangeMark({ position, size = 14 }: RangeMarkProps): ReactNode {
	const { t } = useLingui();
	if (!position) return null;
	return (
		<View accessible role="img" aria-label={t(POSITION_LABELS[position])}>
			<Icon icon={ICONS[position]} size={size} tone="muted" />
		</View>
	);
}
