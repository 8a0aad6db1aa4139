import { useThemeColor } from 'heroui-native/hooks';
import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

const FOOTER_FADE_HEIGHT = 16;

interface FadeColorProps {
	/** `overlay` is the background of sheets and dialogs. */
	readonly themeColor?: 'background' | 'overlay';
}

interface EdgeFadeProps extends FadeColorProps {
	readonly edge: 'top' | 'bottom';
	readonly height: number;
	/** The opacity at `edge`. */
	readonly opacity?: number;
}

/** Fades one edge of its parent towards `themeColor`. */
export function EdgeFade({
	edge,
	height,
	opacity = 1,
	themeColor = 'background',
}: EdgeFadeProps): ReactNode {
	const color = useThemeColor(themeColor);
	const gradientId = useId();
	const edgeY = edge === 'top' ? 0 : 1;
	return (
		<View
			aria-hidden
			className="absolute inset-x-0"
			style={{ [edge]: 0, pointerEvents: 'none' }}
		>
			<Svg width="100%" height={height}>
				<Defs>
					<LinearGradient id={gradientId} x1={0} y1={edgeY} x2={0} y2={1 - edgeY}>
						<Stop offset={0} stopColor={color} stopOpacity={opacity} />
						<Stop offset={1} stopColor={color} stopOpacity={0} />
					</LinearGradient>
				</Defs>
				<Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
			</Svg>
		</View>
	);
}

/** Shows that content scrolls on under a footer. Render it directly above the footer. */
export function FooterFade({ themeColor }: FadeColorProps): ReactNode {
	return (
		<View>
			<EdgeFade edge="bottom" height={FOOTER_FADE_HEIGHT} themeColor={themeColor} />
		</View>
	);
}
