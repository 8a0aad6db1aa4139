import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BrandBanner } from '@/components/onboarding/brand-banner';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useAdapters } from '@/hooks/use-app';

const BANNER_HEIGHT = 88;

export function AppCard(): ReactNode {
	const { system } = useAdapters();
	return (
		<Card>
			<BrandBanner isUnderStatusBar={false} height={BANNER_HEIGHT} />
			<View className="p-4">
				<Text variant="heading">{`Tare ${system.appVersion}`}</Text>
				<Text variant="small" tone="muted">
					A private journal for what you measure
				</Text>
			</View>
		</Card>
	);
}
