/** The entry editor's unsaved input. */
export interface EntryDraft {
	/** The id of the entry that saving creates or updates. */
	readonly id: string;
	readonly topicId: string;
	readonly photoFileName?: string;
}
