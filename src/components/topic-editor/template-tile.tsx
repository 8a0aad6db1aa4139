import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TopicIcon } from '@/components/topic/topic-icon';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { TopicTemplate } from '@/domain/templates/template-fields';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';

import { DecorativeBanner } from './decorative-banner';

interface TemplateTileProps {
	readonly template: TopicTemplate;
	readonly onPress: () => void;
}

export function TemplateTile({ template, onPress }: TemplateTileProps): ReactNode {
	const hasLargeText = useHasLargeText();
	const isNarrowTile = useIsNarrowWindow() && !hasLargeText;
	return (
		<View className={hasLargeText ? 'w-full p-1.5' : 'w-1/2 p-1.5'}>
			<Card className="grow">
				<Touchable onPress={() => onPress()} className="grow">
					<DecorativeBanner appearance={template} height={64} />
					<View className="gap-1 p-3 pb-4">
						<View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
							<TopicIcon topic={template} size={18} />
							<Text
								variant={isNarrowTile ? 'smallLabel' : 'label'}
								className="max-w-full"
							>
								{template.name}
							</Text>
						</View>
						<Text variant="smallNote" tone="muted" className="text-xs leading-5">
							{template.exampleNote}
						</Text>
					</View>
				</Touchable>
			</Card>
		</View>
	);
}
