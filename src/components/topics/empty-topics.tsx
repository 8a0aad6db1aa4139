import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PageTitle } from '@/components/layout/page-title';
import { ScrollBody } from '@/components/layout/scroll-body';
import { Button } from '@/components/ui/button';
import { StateMessage } from '@/components/ui/state-message';

export function EmptyTopics(): ReactNode {
	return (
		<ScrollBody>
			<View className="pt-4">
				<PageTitle title="Topics" />
			</View>
			<StateMessage
				icon={Layers}
				title="No topics yet"
				description="A topic is one thing you measure, like your coffee or your runs."
			>
				<View className="max-w-full gap-2">
					<Button label="New topic" onPress={() => router.push('/topic/new')} />
					<Button
						variant="secondary"
						label="Import a spreadsheet"
						onPress={() => router.push('/import')}
					/>
				</View>
			</StateMessage>
		</ScrollBody>
	);
}
