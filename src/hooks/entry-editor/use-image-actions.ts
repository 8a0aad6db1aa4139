import { useState } from 'react';

import { useAdapters } from '@/hooks/use-app';
import type { ScreenshotReading } from '@/services/entry/screenshot-service';

import type { EntryForm } from './use-entry-form';

export type ImageState =
	| { readonly status: 'idle' | 'reading' | 'attaching' | 'permission-denied' | 'attach-failed' }
	| ScreenshotReading;

export interface ImageActions {
	/** The progress or outcome of the latest action. */
	readonly state: ImageState;
	readonly isPending: boolean;
	readonly attachPhoto: (temporaryUri: string) => void;
	readonly pickPhoto: () => void;
	readonly pickScreenshot: () => void;
	readonly resetState: () => void;
}

/** Attaches a photo to the form's draft, or fills its values from a screenshot. */
export function useImageActions({ session, topic }: EntryForm): ImageActions {
	const adapters = useAdapters();
	const [state, setState] = useState<ImageState>({ status: 'idle' });

	async function attachImage(uri: string): Promise<ImageState> {
		setState({ status: 'attaching' });
		await session.attachPhoto(uri);
		return { status: 'idle' };
	}

	async function readImage(uri: string): Promise<ImageState> {
		setState({ status: 'reading' });
		const reading = await session.applyScreenshot(uri, topic.fields);
		adapters.haptics.playEffect(reading.status === 'read' ? 'success' : 'error');
		return reading;
	}

	async function pickImage(onPick: (uri: string) => Promise<ImageState>): Promise<ImageState> {
		const result = await adapters.images.pickImage();
		if (result.status === 'picked') return onPick(result.uri);
		return result.status === 'cancelled' ? { status: 'idle' } : result;
	}

	function showOutcome(outcome: Promise<ImageState>, failure: ImageState): void {
		outcome.then(setState, (error: unknown) => {
			adapters.errorLog.logError(error);
			setState(failure);
		});
	}

	return {
		state,
		isPending: state.status === 'reading' || state.status === 'attaching',
		attachPhoto: (uri) => showOutcome(attachImage(uri), { status: 'attach-failed' }),
		pickPhoto: () => showOutcome(pickImage(attachImage), { status: 'attach-failed' }),
		pickScreenshot: () => showOutcome(pickImage(readImage), { status: 'unreadable' }),
		resetState: () => setState({ status: 'idle' }),
	};
}
