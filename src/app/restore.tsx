import { useLingui } from '@lingui/react/macro';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';

import { OpenJournalButton } from '@/components/backup/open-journal-button';
import { RestoreChoices } from '@/components/backup/restore-choices';
import { RestoreFlow } from '@/components/backup/restore-flow';
import { navigateBack } from '@/components/layout/navigate-back';
import { Screen } from '@/components/layout/screen';
import { LoadingMessage } from '@/components/ui/state-message';
import type { RestoreOptions } from '@/domain/backup/restore-plan';
import { useRestoreAction } from '@/hooks/backup/use-restore-action';
import { useJournal } from '@/hooks/use-journal';

export default function RestoreScreen(): ReactNode {
	const { t } = useLingui();
	const loadedState = useJournal((state) => (state.isFullyLoaded ? state : undefined));
	const restoreAction = useRestoreAction();
	// The progress screen unmounts the choices, which must survive a failed restore.
	const [options, setOptions] = useState<RestoreOptions>({ mode: 'merge' });
	// Leaving would delete the extracted photos that the restore is still copying.
	usePreventRemove(restoreAction.fraction !== undefined, () => undefined);

	return (
		<Screen>
			<RestoreFlow
				restoreAction={restoreAction}
				onBack={navigateBack}
				renderSummary={(backup) =>
					loadedState ? (
						<RestoreChoices
							backup={backup}
							state={loadedState}
							options={options}
							onChangeOptions={setOptions}
							onRestore={restoreAction.startRestore}
						/>
					) : (
						<LoadingMessage label={t`Opening your journal…`} />
					)
				}
				resultFooter={<OpenJournalButton />}
			/>
		</Screen>
	);
}
