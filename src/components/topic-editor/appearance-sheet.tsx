import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Section } from '@/components/layout/section';
import { TOPIC_GLYPHS } from '@/components/topic/topic-glyphs';
import { useTopicPalette } from '@/components/topic/topic-palette';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Sheet, type SheetControlProps } from '@/components/ui/sheet';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { Touchable } from '@/components/ui/touchable';
import type { TopicAppearance } from '@/domain/topic-appearance';
import { TOPIC_ICONS } from '@tare/protocol/topic-appearance';

import { ICON_LABELS } from './appearance-labels';
import { ColorPicker } from './color-picker';

interface AppearanceSheetProps extends SheetControlProps {
	readonly appearance: TopicAppearance;
	readonly onChange: (changes: Partial<TopicAppearance>) => void;
}

export function AppearanceSheet({
	appearance,
	onChange,
	...sheetProps
}: AppearanceSheetProps): ReactNode {
	const { t } = useLingui();
	const { accent, tint } = useTopicPalette(appearance.color);
	return (
		<Sheet title={t`Icon and colour`} {...sheetProps}>
			<Section title={t`Colour`}>
				<ColorPicker appearance={appearance} onSelect={(color) => onChange({ color })} />
			</Section>
			<Section title={t`Icon`}>
				<View role="radiogroup" aria-label={t`Icon`} className="flex-row flex-wrap gap-y-3">
					{TOPIC_ICONS.map((icon) => {
						const isSelected = icon === appearance.icon;
						return (
							<View key={icon} className="w-[16.6%] items-center">
								<Touchable
									role="radio"
									aria-label={t(ICON_LABELS[icon])}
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
				<Button label={t`Done`} onPress={sheetProps.onClose} />
			</SheetFooter>
		</Sheet>
	);
}
