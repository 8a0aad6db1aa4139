/** Why a community service refused a request. */
export interface RefusalDetails {
	/** A `RefusalCode`, or a code that a newer service added. Failures stored by 1.0 have none. */
	readonly refusalCode?: string;
	/** The service's own text. Empty if the response had no refusal, as from a proxy. */
	readonly reason: string;
}
