import { router } from 'expo-router';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { PromptCard } from '@/components/ui/prompt-card';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { updateSettings } from '@/services/settings-service';

/** Either answer removes it for good. */
export function OfferCard(): ReactNode {
	const services = useServices();
	const answerAction = useAsyncAction(async (isAccepted: boolean) => {
		if (isAccepted) router.push('/automatic-backup');
		await updateSettings(services, { isBackupOfferAnswered: true });
	}, 'Couldn’t hide the suggestion');

	return (
		<PromptCard
			icon={FolderLock}
			title="Back up automatically?"
			description="Your journal is only on this phone. Tare can keep an encrypted copy in a folder you choose."
		>
			<Button
				isCompact
				variant="ghost"
				label="No thanks"
				onPress={() => answerAction.run(false)}
			/>
			<Button isCompact label="Set up" onPress={() => answerAction.run(true)} />
		</PromptCard>
	);
}
