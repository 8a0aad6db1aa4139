import { useEffect, useRef, useState } from 'react';

import { useAdapters } from '@/hooks/use-app';
import type { ScreenshotReading } from '@/services/entry/screenshot-service';

import type { EditorForm } from './use-entry-form';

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
	/** Dismisses the outcome, or cancels the reading that is in progress. */
	readonly resetState: () => void;
}

/** Attaches a photo to the form's draft, or fills its values from a screenshot. */
export function useImageActions(form: EditorForm): ImageActions {
	const { session, draft } = form;
	const adapters = useAdapters();
	const [state, setState] = useState<ImageState>({ status: 'idle' });
	const readingControllerRef = useRef<AbortController>(undefined);

	// A reading is for the fields of one topic.
	useEffect(() => () => readingControllerRef.current?.abort(), [draft.id, draft.topicId]);

	async function attachImage(uri: string): Promise<ImageState> {
		setState({ status: 'attaching' });
		await session.attachPhoto(uri);
		return { status: 'idle' };
	}

	function resetState(): void {
		readingControllerRef.current?.abort();
		setState({ status: 'idle' });
	}

	/** Resolves to undefined once cancelled, so that it does not replace a later action's state. */
	async function readImage(uri: string): Promise<ImageState | undefined> {
		const controller = new AbortController();
		controller.signal.addEventListener('abort', () => setState({ status: 'idle' }));
		readingControllerRef.current = controller;
		setState({ status: 'reading' });
		const reading = await session.applyScreenshot(uri, form, controller.signal);
		if (!reading) return undefined;

		readingControllerRef.current = undefined;
		adapters.haptics.playEffect(reading.status === 'read' ? 'success' : 'error');
		return reading;
	}

	async function pickImage(onPick: typeof readImage): Promise<ImageState | undefined> {
		const result = await adapters.images.pickImage();
		if (result.status === 'picked') return onPick(result.uri);
		return result.status === 'cancelled' ? { status: 'idle' } : result;
	}

	function showOutcome(outcome: Promise<ImageState | undefined>, failure: ImageState): void {
		outcome.then(
			(nextState) => nextState && setState(nextState),
			(error: unknown) => {
				adapters.errorLog.logError(error);
				setState(failure);
			},
		);
	}

	return {
		state,
		isPending: state.status === 'reading' || state.status === 'attaching',
		attachPhoto: (uri) => showOutcome(attachImage(uri), { status: 'attach-failed' }),
		pickPhoto: () => showOutcome(pickImage(attachImage), { status: 'attach-failed' }),
		pickScreenshot: () => showOutcome(pickImage(readImage), { status: 'unreadable' }),
		resetState,
	};
}
