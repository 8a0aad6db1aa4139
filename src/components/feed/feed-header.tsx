import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BackupPrompt } from '@/components/backup/backup-prompt';
import { PageTitle } from '@/components/layout/page-title';
import { InvitationList } from '@/components/shared-topic/invitation-list';

import { TopicTiles } from './topic-tiles';

export function FeedHeader(): ReactNode {
	const { t } = useLingui();
	return (
		<View className="gap-1 pt-4 pb-2">
			<PageTitle title={t`Feed`} />
			<TopicTiles />
			<InvitationList />
			<BackupPrompt />
		</View>
	);
}
