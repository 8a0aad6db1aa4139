import { useThemeColor } from 'heroui-native/hooks';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from './text';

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
	const colorByTone = { foreground, muted, danger, inverse, white: 'white' };
	return (
		<View aria-hidden>
			<Glyph size={size} color={color ?? colorByTone[tone]} />
		</View>
	);
}
