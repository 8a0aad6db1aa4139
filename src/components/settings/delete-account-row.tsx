import { useLingui } from '@lingui/react/macro';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import Trash from 'lucide-react-native/icons/trash';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useApp } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useConfirmOwner } from '@/hooks/use-confirm-owner';
import { useJournal } from '@/hooks/use-journal';
import { deleteAccount } from '@/services/app/app';

/** The same in every language. */
const CONFIRMATION_WORD = 'DELETE';

function DeleteAccountForm(): ReactNode {
	const { t } = useLingui();
	const app = useApp();
	const hasAutomaticCopies = useJournal((state) => state.automaticBackups.size > 0);
	const [typedText, setTypedText] = useState('');
	const deleteAction = useAsyncAction(() => deleteAccount(app), t`Couldn’t delete your account`);
	return (
		<>
			<Notice
				icon={UsersRound}
			>{t`Copies that other people or a community already hold remain, and so do backups you exported. Tare tries once to tell your communities that you left.`}</Notice>
			{hasAutomaticCopies && (
				<Notice
					icon={FolderLock}
				>{t`Your automatic copies remain in their folder. Only the recovery code you kept will open them.`}</Notice>
			)}
			<TextField
				label={t`Type ${CONFIRMATION_WORD} to confirm`}
				value={typedText}
				onChangeText={setTypedText}
				autoCapitalize="characters"
				autoCorrect={false}
			/>
			<Button
				variant="danger"
				label={t`Erase everything`}
				isDisabled={typedText.trim() !== CONFIRMATION_WORD}
				isPending={deleteAction.isPending}
				onPress={deleteAction.run}
			/>
		</>
	);
}

/** The last step is a sheet rather than a route, so that no link can skip the confirmation. */
export function DeleteAccountRow(): ReactNode {
	const { t } = useLingui();
	const confirmOwner = useConfirmOwner();
	const [isOwnerConfirmed, setIsOwnerConfirmed] = useState(false);
	const consequences = t`This erases every topic, entry, photo and message in Tare from this phone. It can’t be undone.`;
	const confirmAction = useAsyncAction(
		async () => {
			setIsOwnerConfirmed(
				await confirmOwner({
					title: t`Delete account`,
					description: consequences,
					confirmLabel: t`Continue`,
				}),
			);
		},
		t`Couldn’t check that it’s you`,
	);

	return (
		<>
			<ListRow
				icon={Trash}
				isDestructive
				title={t`Delete account`}
				onPress={confirmAction.run}
			/>
			<Sheet
				title={t`Delete account`}
				description={consequences}
				isOpen={isOwnerConfirmed}
				onClose={() => setIsOwnerConfirmed(false)}
			>
				<DeleteAccountForm />
			</Sheet>
		</>
	);
}
