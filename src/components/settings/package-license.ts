export interface PackageLicense {
	/** `name@version` */
	readonly id: string;
	readonly name: string;
	readonly version: string;
	/** An SPDX expression, such as `MIT AND OFL-1.1`. */
	readonly license: string;
	/** The paragraphs of each licence or notice. Hermes stores equal paragraphs once. */
	readonly documents: readonly (readonly string[])[];
}
