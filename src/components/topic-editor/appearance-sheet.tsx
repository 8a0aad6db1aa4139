import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Section } from '@/components/layout/section';
import { TOPIC_GLYPHS } from '@/components/topic/topic-glyphs';
import { TOPIC_TONES, useTopicPalette } from '@/components/topic/topic-palette';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Sheet, type SheetControlProps } from '@/components/ui/sheet';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { Touchable } from '@/components/ui/touchable';
import { TOPIC_COLORS, TOPIC_ICONS, type TopicIconName } from '@tare/protocol/topic-appearance';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

export type Appearance = Pick<TopicSnapshot, 'icon' | 'color'>;

/** The other icons' names are ordinary words. */
const ICON_LABELS: Partial<Record<TopicIconName, string>> = {
	'heart-pulse': 'heart',
	'cloud-rain': 'rain',
	zap: 'lightning',
};

interface AppearanceSheetProps extends SheetControlProps {
	readonly appearance: Appearance;
	readonly onChange: (changes: Partial<Appearance>) => void;
}

export function AppearanceSheet({
	appearance,
	onChange,
	...sheetProps
}: AppearanceSheetProps): ReactNode {
	const { accent, tint } = useTopicPalette(appearance.color);
	return (
		<Sheet title="Icon and colour" {...sheetProps}>
			<Section title="Colour">
				<View role="radiogroup" aria-label="Colour" className="flex-row flex-wrap gap-y-3">
					{TOPIC_COLORS.map((color) => (
						<View key={color} className="w-[16.6%] items-center">
							<Touchable
								role="radio"
								aria-label={color}
								aria-checked={color === appearance.color}
								onPress={() => onChange({ color })}
								className="size-11 items-center justify-center rounded-full"
								style={{ backgroundColor: TOPIC_TONES[color].medium }}
							>
								{color === appearance.color && <Icon icon={Check} tone="white" />}
							</Touchable>
						</View>
					))}
				</View>
			</Section>
			<Section title="Icon">
				<View role="radiogroup" aria-label="Icon" className="flex-row flex-wrap gap-y-3">
					{TOPIC_ICONS.map((icon) => {
						const isSelected = icon === appearance.icon;
						return (
							<View key={icon} className="w-[16.6%] items-center">
								<Touchable
									role="radio"
									aria-label={ICON_LABELS[icon] ?? icon}
									aria-checked={isSelected}
									onPress={() => onChange({ icon })}
									className={cn(
										'size-11 items-center justify-center rounded-full',
										isSelected && 'border-2',
									)}
									style={
										isSelected && { backgroundColor: tint, borderColor: accent }
									}
								>
									<Icon icon={TOPIC_GLYPHS[icon]} size={22} color={accent} />
								</Touchable>
							</View>
						);
					})}
				</View>
			</Section>
			<SheetFooter>
				<Button label="Done" onPress={sheetProps.onClose} />
			</SheetFooter>
		</Sheet>
	);
}
