import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ConfirmResult } from '@/adapters/confirm';
import type { NotificationPermission } from '@/adapters/notifications';

import type { PreviewLocale } from './locales';
import type { DiscoveryMode } from './nearby/preview-discovery';

/** What the stand-ins report to the app. The dev panel and the browser tests set these. */
export interface StandInAnswers {
	readonly confirmResult: ConfirmResult;
	readonly cameraPermission: 'granted' | 'denied';
	readonly isCameraFailing: boolean;
	readonly photoPermission: 'granted' | 'denied';
	readonly notificationPermission: NotificationPermission;
	/** Becomes `notificationPermission` when the app requests an undetermined permission. */
	readonly notificationPromptResult: 'granted' | 'denied';
	readonly saveDocumentResult: 'saved' | 'cancelled';
	/** Makes the automatic backup's directory unavailable, as without its SD card. */
	readonly isExternalStorageMissing: boolean;
	/** Rejects writes to key-value storage. */
	readonly isStorageWriteFailing: boolean;
	/** Rejects writes to key-value storage and to files, and reports no free space. */
	readonly isDiskFull: boolean;
	readonly connectionType: 'wifi' | 'cellular' | 'none';
	readonly discoveryMode: DiscoveryMode;
	readonly isForeground: boolean;
	readonly locale: PreviewLocale;
	/** The phone's text size; 2 is 200%. */
	readonly fontScale: number;
	/** The code in front of the camera; empty for none. */
	readonly qrText: string;
	readonly clipboardText: string;
	/** Added to the browser's time. */
	readonly clockOffsetMs: number;
}

export type AnswerStore = StoreApi<StandInAnswers>;

const DEFAULT_ANSWERS: StandInAnswers = {
	confirmResult: 'confirmed',
	cameraPermission: 'granted',
	isCameraFailing: false,
	photoPermission: 'granted',
	notificationPermission: 'undetermined',
	notificationPromptResult: 'granted',
	saveDocumentResult: 'saved',
	isExternalStorageMissing: false,
	isStorageWriteFailing: false,
	isDiskFull: false,
	connectionType: 'wifi',
	discoveryMode: 'working',
	isForeground: true,
	locale: 'en-GB',
	fontScale: 1,
	qrText: '',
	clipboardText: '',
	clockOffsetMs: 0,
};

export function createAnswerStore(deviceName: string): AnswerStore {
	return createStore<StandInAnswers>()(
		persist(() => DEFAULT_ANSWERS, { name: `tare/${deviceName}/answers` }),
	);
}

/** Calls `listener` when the answer called `name` changes. Returns the unsubscribe function. */
export function subscribeToAnswer<Name extends keyof StandInAnswers>(
	answerStore: AnswerStore,
	name: Name,
	listener: (value: StandInAnswers[Name]) => void,
): () => void {
	return answerStore.subscribe((answers, previousAnswers) => {
		if (answers[name] !== previousAnswers[name]) listener(answers[name]);
	});
}
