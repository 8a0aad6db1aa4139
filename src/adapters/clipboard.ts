export interface Clipboard {
	/** iOS asks the user first, so call this only on a tap. A denial gives an empty string. */
	readText(): Promise<string>;
	writeText(text: string): Promise<void>;
}
