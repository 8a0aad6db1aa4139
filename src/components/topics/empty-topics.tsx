import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PageTitle } from '@/components/layout/page-title';
import { ScrollBody } from '@/components/layout/scroll-body';
import { Button } from '@/components/ui/button';
import { StateMessage } from '@/components/ui/state-message';

export function EmptyTopics(): ReactNode {
	const { t } = useLingui();
	return (
		<ScrollBody>
			<View className="pt-4">
				<PageTitle title={t`Topics`} />
			</View>
			<StateMessage
				icon={Layers}
				title={t`No topics yet`}
				description={t`A topic is one thing you measure, like your coffee or your runs.`}
			>
				<View className="max-w-full gap-2">
					<Button label={t`New topic`} onPress={() => router.push('/topic/new')} />
					<Button
						variant="secondary"
						label={t`Import a spreadsheet`}
						onPress={() => router.push('/import')}
					/>
				</View>
			</StateMessage>
		</ScrollBody>
	);
}
