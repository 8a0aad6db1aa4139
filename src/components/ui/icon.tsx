import { useThemeColor } from 'heroui-native/hooks';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Tone } from './text';

/** An icon grows with the text beside it, up to what fits a 44-point button. */
const MAX_SCALE = 1.4;

interface IconProps {
	readonly icon: LucideIcon;
	readonly size?: number;
	readonly tone?: Tone;
	/** Overrides `tone`, for a colour that the user chose. */
	readonly color?: string;
}

/** A decorative icon; the control around it carries the accessibility label. */
export function Icon({ icon: Glyph, size = 20, tone = 'foreground', color }: IconProps): ReactNode {
	const [foreground, muted, danger, inverse] = useThemeColor([
		'foreground',
		'muted',
		'danger',
		'accent-foreground',
	]);
	const scale = Math.min(useWindowDimensions().fontScale, MAX_SCALE);
	const colorByTone = { foreground, muted, danger, inverse, white: 'white' };
	return (
		<View aria-hidden>
			<Glyph size={size * scale} color={color ?? colorByTone[tone]} />
		</View>
	);
}
