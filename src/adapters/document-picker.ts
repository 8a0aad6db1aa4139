export interface PickedDocument {
	/** A copy in the cache directory, which the caller deletes. */
	readonly uri: string;
	readonly name: string;
}

export interface DocumentPicker {
	/** Resolves to undefined if the user cancels. */
	pickDocument(): Promise<PickedDocument | undefined>;
	/** Copies a file through the system's Save as dialog, which grants no lasting access. */
	saveDocument(fileUri: string): Promise<'saved' | 'cancelled'>;
}
