/** In pixels of the upright image, from its top left corner. */
export interface TextFrame {
	readonly left: number;
	readonly top: number;
	readonly width: number;
	readonly height: number;
}

export interface RecognizedLine {
	readonly text: string;
	readonly frame: TextFrame;
}
