import { useLingui } from '@lingui/react/macro';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';

import { SwitchRow } from '@/components/ui/list-row';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useJournal } from '@/hooks/use-journal';
import { useShowDialog } from '@/hooks/use-show-dialog';
import { updateSettings } from '@/services/settings-service';
import { getSettings } from '@/stores/selectors';

export function AppLockRow(): ReactNode {
	const { t } = useLingui();
	const services = useServices();
	const showDialog = useShowDialog();
	const isEnabled = useJournal((state) => getSettings(state).isAppLockEnabled);

	const changeAction = useAsyncAction(
		async (isAppLockEnabled: boolean) => {
			const result = await services.adapters.confirm.authenticateOwner(
				isAppLockEnabled ? t`Turn on app lock` : t`Turn off app lock`,
			);
			if (result === 'no-screen-lock' && isAppLockEnabled) {
				await showDialog({
					title: t`Set a screen lock first`,
					description: t`App lock uses your phone’s fingerprint, face or PIN. Add one in the phone’s settings, then try again.`,
					confirmLabel: t`OK`,
					cancelLabel: null,
				});
			} else if (result !== 'rejected') {
				await updateSettings(services, { isAppLockEnabled });
			}
		},
		t`Couldn’t change app lock`,
	);

	return (
		<SwitchRow
			icon={LockKeyhole}
			title={t`App lock`}
			description={t`Ask for fingerprint, face or PIN, and hide Tare in the app switcher`}
			isOn={isEnabled}
			onChange={changeAction.run}
		/>
	);
}
