import { HOUR_MS, MINUTE_MS } from '@/domain/time';

interface ZonedText {
	readonly clockText: string;
	readonly utcOffsetMs?: number;
}

const ZONE_PATTERN = /\s*(?:(?:UTC|GMT)?([+-])(\d\d?):?(\d\d)?|Z|UTC|GMT)(?: \(.+\))?$/i;
/** Without CST and IST, each of which names several zones. */
const OFFSET_BY_ZONE_NAME: Readonly<Record<string, string>> = {
	HST: '-10',
	AKST: '-9',
	AKDT: '-8',
	PST: '-8',
	PDT: '-7',
	MST: '-7',
	MDT: '-6',
	CDT: '-5',
	EST: '-5',
	EDT: '-4',
	BST: '+1',
	CET: '+1',
	CEST: '+2',
	MEZ: '+1',
	MESZ: '+2',
	EET: '+2',
	EEST: '+3',
	AWST: '+8',
	JST: '+9',
	AEST: '+10',
	AEDT: '+11',
	NZST: '+12',
	NZDT: '+13',
};
const ZONE_NAME_PATTERN = /\b[a-z]{3,4}$/i;
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

function parseUtcOffsetMs([, sign, hours = '0', minutes = '0']: RegExpExecArray): number {
	return (sign === '-' ? -1 : 1) * (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS);
}

/** Splits "07:40+01:00" or "7:40 pm EST". An unknown zone stays in `clockText`. */
export function splitTimeZone(timeText: string): ZonedText {
	const text = timeText.replace(
		ZONE_NAME_PATTERN,
		(name) => OFFSET_BY_ZONE_NAME[name.toUpperCase()] ?? name,
	);
	const match = ZONE_PATTERN.exec(text);
	if (!match) return { clockText: text };
	const utcOffsetMs = parseUtcOffsetMs(match);
	if (Math.abs(utcOffsetMs) > MAX_UTC_OFFSET_MS) return { clockText: text };
	return { clockText: text.slice(0, match.index), utcOffsetMs };
}
