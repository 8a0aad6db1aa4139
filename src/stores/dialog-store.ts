import { createStore, type StoreApi } from 'zustand/vanilla';

export interface DialogRequest {
	readonly title: string;
	readonly description: string;
	readonly confirmLabel: string;
	/** Defaults to "Cancel". Null leaves only the confirm button, for a notice. */
	readonly cancelLabel?: string | null;
	readonly isDestructive?: boolean;
}

interface DialogStoreState {
	/** Stays set while the dialog animates out. */
	readonly request?: DialogRequest;
	readonly isOpen: boolean;
	/** Resolves to whether the user confirmed. A dialog that is already open is cancelled. */
	readonly showDialog: (request: DialogRequest) => Promise<boolean>;
	readonly closeDialog: (isConfirmed: boolean) => void;
}

export type DialogStore = StoreApi<DialogStoreState>;

export function createDialogStore(): DialogStore {
	let resolveOpenDialog: ((isConfirmed: boolean) => void) | undefined;
	return createStore<DialogStoreState>((setState) => ({
		isOpen: false,
		showDialog: (request) => {
			resolveOpenDialog?.(false);
			setState({ request, isOpen: true });
			return new Promise((resolve) => {
				resolveOpenDialog = resolve;
			});
		},
		closeDialog: (isConfirmed) => {
			setState({ isOpen: false });
			resolveOpenDialog?.(isConfirmed);
		},
	}));
}
