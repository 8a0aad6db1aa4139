import { useStore } from 'zustand';

import type { DialogRequest } from '@/stores/dialog-store';

import { useApp } from './use-app';

/** Returns a function that shows a dialog and resolves to whether the user confirmed it. */
export function useShowDialog(): (request: DialogRequest) => Promise<boolean> {
	return useStore(useApp().dialogStore, (state) => state.showDialog);
}
