import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TopicBanner } from '@/components/topic/topic-banner';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useAdapters } from '@/hooks/use-app';

const BANNER_HEIGHT = 88;
const BANNER_VALUES = [3, 5, 2, 4, 3, 6, 5, 9, 7, 8];

export function AppCard(): ReactNode {
	const { t } = useLingui();
	const { system } = useAdapters();
	const { appVersion } = system;
	return (
		<Card>
			<TopicBanner color="orange" values={BANNER_VALUES} height={BANNER_HEIGHT} />
			<View className="p-4">
				<Text variant="heading">{t`Tare ${appVersion}`}</Text>
				<Text
					variant="small"
					tone="muted"
				>{t`A private journal for what you measure`}</Text>
			</View>
		</Card>
	);
}
