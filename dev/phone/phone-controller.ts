import { router } from 'expo-router';
import { entries as getEntries, set } from 'idb-keyval';

import type { App } from '@/services/app/app';

import type { AnswerStore } from '../stand-ins/answers';
import type { DeviceDatabases } from '../stand-ins/databases';
import type { PreviewAdapters } from '../stand-ins/preview-adapters';

/** What the dev panel and the browser tests reach through `window.tarePhone`. */
export interface PhoneController {
	readonly deviceName: string;
	readonly app: App;
	readonly adapters: PreviewAdapters;
	readonly answerStore: AnswerStore;
	pushRoute(path: string): void;
	/** Corrupts the largest stored value. The app notices at its next start. */
	damageStore(): Promise<void>;
	/** The app notices at its next start. */
	deleteDatabaseKey(): Promise<void>;
}

declare global {
	interface Window {
		/** Set once the app is created, and followed by a `tarephone` event on the parent window. */
		tarePhone: PhoneController;
	}
}

export function createPhoneController(
	phone: Pick<PhoneController, 'deviceName' | 'app' | 'adapters' | 'answerStore'>,
	databases: DeviceDatabases,
): PhoneController {
	return {
		...phone,
		pushRoute: (path) => router.push(path),
		async damageStore() {
			const entries = await getEntries<string, string>(databases.values);
			const [largestEntry] = entries.sort(
				([, left], [, right]) => right.length - left.length,
			);
			if (!largestEntry) throw new Error('The store has no value to damage');
			await set(largestEntry[0], `AAAA${largestEntry[1]}`, databases.values);
		},
		deleteDatabaseKey: () => phone.adapters.secureStorage.deleteSecret('database-key'),
	};
}
