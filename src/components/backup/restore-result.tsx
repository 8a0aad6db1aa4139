import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ScrollBody } from '@/components/layout/scroll-body';
import { StateMessage } from '@/components/ui/state-message';
import type { RestoreReport } from '@/services/backup/put-backup';

import { CountGrid } from './count-grid';

interface RestoreResultProps {
	readonly report: RestoreReport;
	readonly footer: ReactNode;
}

export function RestoreResult({ report, footer }: RestoreResultProps): ReactNode {
	const { entryCount, photoCount, messageCount } = report;
	const hasRecords = entryCount + messageCount > 0;
	return (
		<ScrollBody footer={footer}>
			<View className="grow justify-center">
				<View>
					<StateMessage
						icon={Check}
						title="Backup restored"
						description={
							hasRecords
								? 'This is what came back.'
								: 'There were no entries or messages to add.'
						}
					/>
					{hasRecords && (
						<CountGrid
							countByLabel={{
								Entries: entryCount,
								Photos: photoCount,
								Messages: messageCount,
							}}
						/>
					)}
				</View>
			</View>
		</ScrollBody>
	);
}
