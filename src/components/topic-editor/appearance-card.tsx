import { useLingui } from '@lingui/react/macro';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { TopicIcon } from '@/components/topic/topic-icon';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Touchable } from '@/components/ui/touchable';
import type { TopicAppearance } from '@/domain/topic-appearance';

import { AppearanceSheet } from './appearance-sheet';
import { DecorativeBanner } from './decorative-banner';

interface AppearanceCardProps {
	readonly appearance: TopicAppearance;
	readonly onChange: (changes: Partial<TopicAppearance>) => void;
}

export function AppearanceCard({ appearance, onChange }: AppearanceCardProps): ReactNode {
	const { t } = useLingui();
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	return (
		<>
			<Card>
				<Touchable onPress={() => setIsSheetOpen(true)}>
					<DecorativeBanner appearance={appearance} height={56} />
					<View className="px-4">
						<ListRow
							leading={<TopicIcon topic={appearance} />}
							title={t`Icon and colour`}
							trailing={<Icon icon={ChevronRight} size={18} tone="muted" />}
						/>
					</View>
				</Touchable>
			</Card>
			<AppearanceSheet
				isOpen={isSheetOpen}
				onClose={() => setIsSheetOpen(false)}
				appearance={appearance}
				onChange={onChange}
			/>
		</>
	);
}
