import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EntryDraft } from '@/domain/entry-draft';
import { type DraftContext, getNoteOptions } from '@/domain/entry-editor/draft-context';
import { getFixedTime } from '@/domain/entry-editor/draft-time';
import { hasDraftChanged, setTopic } from '@/domain/entry-editor/edit-draft';
import type { Topic } from '@/domain/topic';
import type { ServiceContext } from '@/services/service-context';

import { saveDraftAsEntries } from './draft-entries';
import {
	createBlankDraft,
	deleteDraft,
	openNewDraft,
	releaseDraftPhoto,
	storeDraft,
} from './draft-service';
import type { SaveEntryResult } from './entry-service';
import { storePhoto } from './photo-service';
import { readScreenshot, type ScreenshotReading } from './screenshot-service';

/** The longest time for which a change exists only in memory. */
const AUTOSAVE_DELAY_MS = 300;

interface DraftSessionState {
	readonly draft: EntryDraft;
	readonly initialDraft: EntryDraft;
	/** Whether `initialDraft` came from storage. */
	readonly isRestored: boolean;
}

/** The draft of one open editor. Stores it as it changes, and deletes its unused files on closing. */
export class DraftSession {
	readonly store: StoreApi<DraftSessionState>;
	private readonly draftIdByPhotoFileName = new Map<string, string>();
	private readonly screenshotUris: string[] = [];
	private autosaveTimeout?: ReturnType<typeof setTimeout>;
	/** True once the draft is being saved or discarded, after which it must not be stored again. */
	private isFinished = false;
	private isClosed = false;

	constructor(
		private readonly context: ServiceContext,
		draft: EntryDraft,
		private readonly options: { readonly shouldAutosave: boolean },
	) {
		this.store = createStore(() => this.createState(draft));
	}

	/** Starts over with another draft. */
	replaceDraft(draft: EntryDraft): void {
		void this.flushAutosave();
		this.isFinished = false;
		this.store.setState(this.createState(draft));
	}

	updateDraft(update: (draft: EntryDraft) => EntryDraft): void {
		const draft = update(this.store.getState().draft);
		const writtenAt =
			getFixedTime(draft) === undefined
				? this.context.adapters.clock.getTime()
				: draft.writtenAt;
		this.store.setState({ draft: { ...draft, writtenAt } });
		this.trackPhoto(draft);
		this.scheduleAutosave();
	}

	/** Takes the note, the photo and any change to `topic`. Without those, it opens that topic's draft. */
	switchTopic(topic: Topic): void {
		const { draft, initialDraft } = this.store.getState();
		const hasContent = draft.note !== '' || draft.photoFileName !== undefined;
		if (hasContent || hasDraftChanged(draft, initialDraft)) this.moveDraft(topic);
		else this.replaceDraft(openNewDraft(this.context, topic));
	}

	/** Moving an untouched new draft, such as a link's, is not a change, so it stores nothing. */
	moveDraft(topic: Topic): void {
		const { draft, initialDraft, isRestored } = this.store.getState();
		const { initialValues } = createBlankDraft(this.context, topic);
		const movedDraft = setTopic(draft, topic.id, initialValues);
		if (isRestored || hasDraftChanged(draft, initialDraft)) this.updateDraft(() => movedDraft);
		else this.replaceDraft(movedDraft);
	}

	/** Stores the image as the draft's photo, and deletes the file at `temporaryUri`. */
	async attachPhoto(temporaryUri: string): Promise<void> {
		const photoFileName = await storePhoto(this.context.adapters, temporaryUri);
		this.updateDraft((draft) => ({ ...draft, photoFileName }));
		if (this.isClosed) await this.releaseFiles();
	}

	/**
	 * Replaces the values of any earlier screenshot with those of an image, and deletes the file at
	 * `pickedUri`. Resolves to undefined, with the draft unchanged, if `signal` aborts first.
	 */
	async applyScreenshot(
		pickedUri: string,
		draftContext: DraftContext,
		signal: AbortSignal,
	): Promise<ScreenshotReading | undefined> {
		const { fields } = draftContext.topic;
		const options = getNoteOptions(this.store.getState().draft, draftContext);
		const reading = await readScreenshot(this.context.adapters, pickedUri, fields, options);
		if (reading.status === 'read') this.screenshotUris.push(reading.imageUri);
		if (this.isClosed) await this.releaseFiles();
		if (signal.aborted) return undefined;

		if (reading.status === 'read') {
			this.updateDraft((draft) => ({ ...draft, screenshotValues: reading.values }));
		}
		return reading;
	}

	saveDraft(): Promise<SaveEntryResult[]> {
		return this.finishDraft((draft) => saveDraftAsEntries(this.context, draft));
	}

	/** Undoes this session's changes: a restored draft is stored as it was, and any other is deleted. */
	discardChanges(): Promise<void> {
		const { initialDraft, isRestored } = this.store.getState();
		if (!isRestored) return this.discardDraft();
		return this.finishDraft(() => storeDraft(this.context, initialDraft));
	}

	discardDraft(): Promise<void> {
		return this.finishDraft((draft) => deleteDraft(this.context, draft.id));
	}

	/** Returns the function that closes the session. An unfinished draft stays in storage. */
	open(): () => Promise<void> {
		this.isClosed = false;
		const unsubscribe = this.context.adapters.appLifecycle.subscribeToForeground(
			() => void this.flushAutosave(),
		);
		return async () => {
			this.isClosed = true;
			unsubscribe();
			await this.flushAutosave();
			await this.releaseFiles();
		};
	}

	private createState(draft: EntryDraft): DraftSessionState {
		this.trackPhoto(draft);
		const isRestored = this.context.journal.store.getState().drafts.has(draft.id);
		return { draft, initialDraft: draft, isRestored };
	}

	private async finishDraft<Result>(
		write: (draft: EntryDraft) => Promise<Result>,
	): Promise<Result> {
		this.isFinished = true;
		try {
			return await write(this.store.getState().draft);
		} catch (error) {
			this.isFinished = false;
			this.scheduleAutosave();
			throw error;
		}
	}

	private trackPhoto({ id, photoFileName }: EntryDraft): void {
		if (photoFileName) this.draftIdByPhotoFileName.set(photoFileName, id);
	}

	/** Never rejects: the next start-up deletes whatever remains. */
	private async releaseFiles(): Promise<void> {
		await Promise.allSettled([
			...this.screenshotUris.map((uri) => this.context.adapters.fileSystem.deletePath(uri)),
			...Array.from(this.draftIdByPhotoFileName, ([photoFileName, draftId]) =>
				releaseDraftPhoto(this.context, draftId, photoFileName),
			),
		]);
	}

	private scheduleAutosave(): void {
		if (!this.options.shouldAutosave || this.isClosed) return;
		this.autosaveTimeout ??= setTimeout(() => void this.flushAutosave(), AUTOSAVE_DELAY_MS);
	}

	/** Never rejects: the input is still on screen, and saving reports a storage failure. */
	private async flushAutosave(): Promise<void> {
		if (this.autosaveTimeout === undefined) return;
		clearTimeout(this.autosaveTimeout);
		this.autosaveTimeout = undefined;
		if (this.isFinished) return;

		const { draft, initialDraft, isRestored } = this.store.getState();
		const hasContent = isRestored || hasDraftChanged(draft, initialDraft);
		await Promise.allSettled([
			hasContent ? storeDraft(this.context, draft) : deleteDraft(this.context, draft.id),
		]);
	}
}
