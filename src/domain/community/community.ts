export interface Community {
	/** The origin that the user confirmed, such as `https://coffee.example.org`. */
	readonly id: string;
	readonly name: string;
	readonly description: string;
	readonly mediaNotice: string;
	readonly joinedAt: number;
}
