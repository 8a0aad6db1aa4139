import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { PromptCard } from '@/components/ui/prompt-card';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { updateSettings } from '@/services/settings-service';

/** Either answer sets `isBackupOfferAnswered`, which hides the card permanently. */
export function OfferCard(): ReactNode {
	const { t } = useLingui();
	const services = useServices();
	const answerAction = useAsyncAction(
		async (isAccepted: boolean) => {
			if (isAccepted) router.push('/automatic-backup');
			await updateSettings(services, { isBackupOfferAnswered: true });
		},
		t`Couldn’t hide the suggestion`,
	);

	return (
		<PromptCard
			icon={FolderLock}
			title={t`Back up automatically?`}
			description={t`Your journal is only on this phone. Tare can keep an encrypted copy in a folder you choose.`}
		>
			<Button
				isCompact
				variant="ghost"
				label={t`No thanks`}
				onPress={() => answerAction.run(false)}
			/>
			<Button isCompact label={t`Set up`} onPress={() => answerAction.run(true)} />
		</PromptCard>
	);
}
