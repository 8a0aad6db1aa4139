/** A base form, then its irregular forms. "Left" and "bit" are absent, because they are rarely verbs. */
const IRREGULAR_VERBS = `
	eat ate eaten, bleed bled, blow blew blown, break broke broken, bring brought, build built,
	burn burnt, catch caught, dig dug, draw drew drawn, drink drank drunk, drive drove driven,
	fall fell fallen, feed fed, feel felt, find found, fly flew flown, freeze froze frozen,
	grind ground, grow grew grown, hang hung, hear heard, hold held, lay laid, learn learnt,
	light lit, lose lost, pay paid, put put, ride rode ridden, rise rose risen, run ran, see saw seen,
	sell sold, send sent, shoot shot, sing sang sung, sit sat, sleep slept, sow sown, spend spent,
	spin spun, stand stood, sting stung, sweep swept, swim swam swum, teach taught,
	throw threw thrown, wake woke woken, wear wore worn, win won, write wrote written
`;

export const BASE_FORM_BY_WORD: ReadonlyMap<string, string> = new Map(
	IRREGULAR_VERBS.split(',').flatMap((row) => {
		const [baseForm = '', ...forms] = row.trim().split(' ');
		return forms.map((form) => [form, baseForm] as const);
	}),
);
