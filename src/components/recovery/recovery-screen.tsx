import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { type ReactNode, useState } from 'react';

import { CopyErrorLogButton } from '@/components/errors/copy-error-log-button';
import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { Button } from '@/components/ui/button';
import { LoadingMessage, StateMessage } from '@/components/ui/state-message';
import { type TitledMessage, translateTitledMessage } from '@/components/ui/titled-message';
import { useApp } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useBanner } from '@/hooks/use-banner';
import { useFormatter } from '@/hooks/use-formatter';
import { type RecoveryReason, startApp } from '@/services/app/app';
import { inspectStore, type StoreInspection } from '@/services/recovery/salvage-store';

import { RecoveryOptions } from './recovery-options';
import { RecoveryRestoreScreen } from './recovery-restore-screen';
import { SalvageScreen } from './salvage-screen';

const MESSAGES: Record<RecoveryReason, TitledMessage> = {
	unavailable: {
		title: msg`Your journal didn’t open`,
		description: msg`The phone’s storage reported an error. Restarting the phone may help.`,
	},
	'storage-full': {
		title: msg`Your phone is out of space`,
		description: msg`Tare may need a little room to open your journal. Free some up, then try again.`,
	},
	damaged: {
		title: msg`Part of your journal is damaged`,
		description: msg`Tare can’t read some of what it stored. Nothing changes until you decide.`,
	},
	'missing-key': {
		title: msg`Your journal can’t be unlocked`,
		description: msg`The phone’s secure storage didn’t let Tare in. Restarting the phone may help. Nothing has been changed.`,
	},
	'newer-version': {
		title: msg`Update Tare to continue`,
		description: msg`A newer version of Tare saved this journal. It is unchanged, and opens once you update.`,
	},
};

interface RecoveryScreenProps {
	readonly reason: RecoveryReason;
}

/** Replaces the routes while the journal cannot be opened. */
export function RecoveryScreen({ reason }: RecoveryScreenProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const app = useApp();
	const showBanner = useBanner();
	const [isRestoreOpen, setIsRestoreOpen] = useState(false);
	const [isInspecting, setIsInspecting] = useState(false);
	const [inspection, setInspection] = useState<StoreInspection>();
	const isPartlyReadable = reason !== 'missing-key' && reason !== 'newer-version';
	// One action for every option, so that two of them never run at once.
	const recoveryAction = useAsyncAction(
		(runOption: () => Promise<void>) => runOption(),
		t`That didn’t work`,
	);

	async function retryStart(): Promise<void> {
		await startApp(app);
		if (app.statusStore.getState().phase === 'recovery')
			showBanner({ title: t`Your journal still doesn’t open` });
	}

	async function openSalvage(): Promise<void> {
		setIsInspecting(true);
		await inspectStore(app.adapters)
			.then(setInspection)
			.finally(() => setIsInspecting(false));
	}

	if (inspection)
		return <SalvageScreen inspection={inspection} onClose={() => setInspection(undefined)} />;
	if (isInspecting) {
		return (
			<Screen>
				<LoadingMessage label={t`Checking what can be read…`} />
			</Screen>
		);
	}
	if (isRestoreOpen)
		return (
			<RecoveryRestoreScreen
				isPartlyReadable={isPartlyReadable}
				onClose={() => setIsRestoreOpen(false)}
			/>
		);
	return (
		<Screen>
			<ScrollBody>
				<StateMessage
					icon={LifeBuoy}
					{...translateTitledMessage(formatter, MESSAGES[reason])}
				>
					<Button
						label={t`Try again`}
						isPending={recoveryAction.isPending}
						onPress={() => recoveryAction.run(retryStart)}
					/>
				</StateMessage>
				<RecoveryOptions
					isPartlyReadable={isPartlyReadable}
					onRunOption={recoveryAction.run}
					onOpenSalvage={() => recoveryAction.run(openSalvage)}
					onOpenRestore={() => setIsRestoreOpen(!recoveryAction.isPending)}
				/>
				<CopyErrorLogButton variant="ghost" />
			</ScrollBody>
		</Screen>
	);
}
