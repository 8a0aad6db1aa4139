import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { type ReactNode, useState } from 'react';

import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { Button } from '@/components/ui/button';
import { StateMessage } from '@/components/ui/state-message';
import { useApp } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useBanner } from '@/hooks/use-banner';
import { type RecoveryReason, startApp } from '@/services/app/app';

import { RecoveryOptions } from './recovery-options';
import { RecoveryRestoreScreen } from './recovery-restore-screen';

const MESSAGES: Record<RecoveryReason, { readonly title: string; readonly description: string }> = {
	unavailable: {
		title: 'Your journal didn’t open',
		description:
			'The phone’s storage didn’t respond. Check that it has free space, or restart it, then try again.',
	},
	damaged: {
		title: 'Part of your journal is damaged',
		description: 'Tare can’t read some of what it stored. Nothing changes until you decide.',
	},
	'missing-key': {
		title: 'Your journal can’t be unlocked',
		description:
			'The phone’s secure storage didn’t let Tare in. Restarting the phone may help. Nothing has been changed.',
	},
	'newer-version': {
		title: 'Update Tare to continue',
		description:
			'A newer version of Tare saved this journal. It is unchanged, and opens once you update.',
	},
};

interface RecoveryScreenProps {
	readonly reason: RecoveryReason;
}

/** Replaces the routes while the journal cannot be opened. */
export function RecoveryScreen({ reason }: RecoveryScreenProps): ReactNode {
	const app = useApp();
	const showBanner = useBanner();
	const [isRestoreOpen, setIsRestoreOpen] = useState(false);
	// One action for every option, so that two of them never run at once.
	const recoveryAction = useAsyncAction(
		(runOption: () => Promise<void>) => runOption(),
		'That didn’t work',
	);

	async function retryStart(): Promise<void> {
		await startApp(app);
		if (app.statusStore.getState().phase === 'recovery')
			showBanner({ title: 'Your journal still doesn’t open' });
	}

	if (isRestoreOpen) return <RecoveryRestoreScreen onClose={() => setIsRestoreOpen(false)} />;
	return (
		<Screen>
			<ScrollBody>
				<StateMessage icon={LifeBuoy} {...MESSAGES[reason]}>
					<Button
						label="Try again"
						isPending={recoveryAction.isPending}
						onPress={() => recoveryAction.run(retryStart)}
					/>
				</StateMessage>
				{reason !== 'unavailable' && (
					<RecoveryOptions
						isPartlyReadable={reason === 'damaged'}
						onRunOption={recoveryAction.run}
						onOpenRestore={() => setIsRestoreOpen(!recoveryAction.isPending)}
					/>
				)}
			</ScrollBody>
		</Screen>
	);
}
