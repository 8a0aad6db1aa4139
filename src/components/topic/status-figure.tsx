import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/text';

import type { TopicStatusText } from './topic-status-text';

const VALUE_FONT_SIZE = 24;
const UNIT_FONT_SIZE = 13;
const LINE_HEIGHT = 33;
const MAX_FONT_SCALE = 1.5;
const MIN_FIT_SCALE = 0.5;
/** Generous average character widths, as fractions of the font size. */
const VALUE_CHARACTER_WIDTH = 0.5;
const UNIT_CHARACTER_WIDTH = 0.55;

interface StatusFigureProps {
	readonly status: Pick<TopicStatusText, 'value' | 'isText'>;
	readonly maxWidth: number;
}

/** The value of a tile or card, on one line. A number shrinks to `maxWidth`, so no digit is cut off. */
export function StatusFigure({ status, maxWidth }: StatusFigureProps): ReactNode {
	const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
	const { text, unit } = status.value;
	const unitText = unit === undefined ? '' : ` ${unit}`;
	const fullWidth =
		text.length * VALUE_FONT_SIZE * VALUE_CHARACTER_WIDTH +
		unitText.length * UNIT_FONT_SIZE * UNIT_CHARACTER_WIDTH;
	const scale = Math.max(MIN_FIT_SCALE, Math.min(1, maxWidth / (fullWidth * fontScale)));
	return (
		<View className="justify-center" style={{ maxWidth, minHeight: LINE_HEIGHT * fontScale }}>
			{status.isText ? (
				<Text variant="smallNote" numberOfLines={1}>
					{text}
				</Text>
			) : (
				<Text
					variant="figure"
					numberOfLines={1}
					style={{ fontSize: VALUE_FONT_SIZE * scale, lineHeight: LINE_HEIGHT }}
				>
					{text}
					<Text variant="unit" tone="muted" style={{ fontSize: UNIT_FONT_SIZE * scale }}>
						{unitText}
					</Text>
				</Text>
			)}
		</View>
	);
}
