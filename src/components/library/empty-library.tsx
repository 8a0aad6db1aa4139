import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import LibraryBig from 'lucide-react-native/icons/library-big';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PageTitle } from '@/components/layout/page-title';
import { ScrollBody } from '@/components/layout/scroll-body';
import { Button } from '@/components/ui/button';
import { StateMessage } from '@/components/ui/state-message';
import { useJournal } from '@/hooks/use-journal';

export function EmptyLibrary(): ReactNode {
	const { t } = useLingui();
	const hasTopics = useJournal((state) => state.topics.size > 0);
	return (
		<ScrollBody>
			<View className="pt-4">
				<PageTitle title={t`Library`} />
			</View>
			<StateMessage
				icon={LibraryBig}
				title={t`No entries yet`}
				description={t`Everything you log or receive collects here, ready to search, filter and sort.`}
			>
				{hasTopics ? (
					<Button label={t`New entry`} onPress={() => router.push('/entry/new')} />
				) : (
					<Button label={t`New topic`} onPress={() => router.push('/topic/new')} />
				)}
				<Button
					variant="secondary"
					label={t`Import`}
					onPress={() => router.push('/import')}
				/>
			</StateMessage>
		</ScrollBody>
	);
}
