import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FAILURE_MESSAGES } from '@/components/automatic-backup/failure-messages';
import { OfferCard } from '@/components/automatic-backup/offer-card';
import { Button } from '@/components/ui/button';
import { PromptCard } from '@/components/ui/prompt-card';
import { hasLastingFailure } from '@/domain/backup/automatic-backup';
import { useAutomaticBackup } from '@/hooks/backup/use-automatic-backup';
import { useIsBackupDue } from '@/hooks/backup/use-is-backup-due';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useJournal } from '@/hooks/use-journal';
import { isBackupOfferDue } from '@/services/automatic-backup/automatic-backup-settings';

import { BackupReminderCard } from './backup-reminder-card';

/** The Feed's one card about backups, if any is needed. */
export function BackupPrompt(): ReactNode {
	const { t } = useLingui();
	const backup = useAutomaticBackup();
	const currentTime = useCurrentTime();
	const isOfferDue = useJournal(isBackupOfferDue);
	const isExportDue = useIsBackupDue();

	function renderCard(): ReactNode {
		if (isOfferDue) return <OfferCard />;
		if (!backup) return isExportDue && <BackupReminderCard />;
		if (!backup.failureCode || !hasLastingFailure(backup, currentTime)) return null;
		return (
			<PromptCard
				icon={CircleAlert}
				isWarning
				title={t`Automatic backup isn’t working`}
				description={t(FAILURE_MESSAGES[backup.failureCode])}
			>
				<Button
					isCompact
					label={t`Check backup`}
					onPress={() => router.push('/automatic-backup')}
				/>
			</PromptCard>
		);
	}

	const card = renderCard();
	return card ? <View className="mt-2">{card}</View> : null;
}
