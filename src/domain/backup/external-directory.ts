/** A directory outside the app that the user picked. */
export interface ExternalDirectory {
	/** A security-scoped bookmark on iOS, and a tree URI on Android. It survives a restart. */
	readonly reference: string;
	readonly name: string;
}
