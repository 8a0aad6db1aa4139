import { useLingui } from '@lingui/react/macro';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useShowDialog } from './use-show-dialog';

interface DiscardGuardOptions {
	readonly hasUnsavedChanges: boolean;
	readonly title: string;
	readonly onDiscard?: () => void;
}

/**
 * Asks before a button, Android's back action or iOS's back swipe discards unsaved work. Returns a
 * function to call after saving, which lets the screen close without the question.
 */
export function useDiscardGuard({
	hasUnsavedChanges,
	title,
	onDiscard,
}: DiscardGuardOptions): () => void {
	const { t } = useLingui();
	const navigation = useNavigation();
	const showDialog = useShowDialog();
	const isSavedRef = useRef(false);

	async function confirmDiscard(): Promise<boolean> {
		const isConfirmed = await showDialog({
			title,
			description: t`What you changed here won’t be saved.`,
			confirmLabel: t`Discard`,
			cancelLabel: t`Keep editing`,
			isDestructive: true,
		});
		if (isConfirmed) onDiscard?.();
		return isConfirmed;
	}

	usePreventRemove(hasUnsavedChanges, ({ data }) => {
		if (isSavedRef.current) {
			navigation.dispatch(data.action);
			return;
		}
		void confirmDiscard().then((isConfirmed) => {
			if (isConfirmed) navigation.dispatch(data.action);
		});
	});

	return () => {
		isSavedRef.current = true;
	};
}
