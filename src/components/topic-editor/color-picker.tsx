import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import type { TopicAppearance } from '@/domain/topic-appearance';
import { TOPIC_COLORS, type TopicColor } from '@tare/protocol/topic-appearance';

import { COLOR_LABELS } from './appearance-labels';
import { DecorativeBanner } from './decorative-banner';

const SWATCH_HEIGHT = 44;

interface ColorPickerProps {
	readonly appearance: TopicAppearance;
	readonly onSelect: (color: TopicColor) => void;
}

/** Shows each colour as the banner that it would give the topic. */
export function ColorPicker({ appearance, onSelect }: ColorPickerProps): ReactNode {
	const { t } = useLingui();
	return (
		<View role="radiogroup" aria-label={t`Colour`} className="-m-1 flex-row flex-wrap">
			{TOPIC_COLORS.map((color) => (
				<Touchable
					key={color}
					role="radio"
					aria-label={t(COLOR_LABELS[color])}
					aria-checked={color === appearance.color}
					onPress={() => onSelect(color)}
					className="w-[33.3%] items-center justify-center p-1"
				>
					<View className="w-full overflow-hidden rounded-2xl">
						<DecorativeBanner
							appearance={{ icon: appearance.icon, color }}
							height={SWATCH_HEIGHT}
						/>
					</View>
					{color === appearance.color && (
						<View className="absolute rounded-full bg-surface p-1.5">
							<Icon icon={Check} size={16} />
						</View>
					)}
				</Touchable>
			))}
		</View>
	);
}
