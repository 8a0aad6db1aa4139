import { useLingui } from '@lingui/react/macro';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';

import { postponeReload } from '@/services/app/time-zone-reload';

import { useApp } from './use-app';
import { useShowDialog } from './use-show-dialog';

interface DiscardGuardOptions {
	readonly hasUnsavedChanges: boolean;
	/** The changes are stored as a draft, so they survive a reload of the app. */
	readonly hasStoredDraft?: boolean;
	readonly title: string;
	readonly onDiscard?: () => void;
}

/** Postpones a reload from the first edit until the screen closes, so that saving completes too. */
function usePostponedReload(isEdited: boolean): void {
	const app = useApp();
	const [wasEdited, setWasEdited] = useState(false);
	if (isEdited && !wasEdited) setWasEdited(true);
	useEffect(() => (wasEdited ? postponeReload(app) : undefined), [app, wasEdited]);
}

/**
 * Asks before a button, Android's back action or iOS's back swipe discards unsaved work. Returns a
 * function to call after saving, which lets the screen close without the question.
 */
export function useDiscardGuard({
	hasUnsavedChanges,
	hasStoredDraft = false,
	title,
	onDiscard,
}: DiscardGuardOptions): () => void {
	const { t } = useLingui();
	const navigation = useNavigation();
	const showDialog = useShowDialog();
	const isSavedRef = useRef(false);
	usePostponedReload(hasUnsavedChanges && !hasStoredDraft);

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
