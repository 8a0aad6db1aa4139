export interface Unit {
	/** Identifies the unit in every locale. A field stores this text. */
	readonly symbol: string;
	/** Two units are convertible if their dimensions are equal. */
	readonly dimension: string;
	/** A value in the dimension's base unit is `(value + offset) * factor`. */
	readonly factor: number;
	readonly offset: number;
}

/** `spellings` is comma-separated. Case, dots and a plural "s" are ignored. */
type UnitRow = readonly [
	symbol: string,
	name: string,
	factor: number,
	spellings?: string,
	offset?: number,
];

const POUND_GRAMS = 453.59237;
const US_GALLON_ML = 3785.411784;
const UK_GALLON_ML = 4546.09;

export const PHYSICAL_UNIT_ROWS = {
	mass: [
		['g', 'grams', 1, 'gr, gm, gramme, gramm, gramo'],
		['kg', 'kilograms', 1000, 'kilo, kilogramme, kilogramm'],
		['mg', 'milligrams', 1e-3],
		['µg', 'micrograms', 1e-6, 'mcg, ug'],
		['oz', 'ounces', POUND_GRAMS / 16],
		['lb', 'pounds', POUND_GRAMS],
		['st', 'stones', POUND_GRAMS * 14],
	],
	volume: [
		['ml', 'millilitres', 1, 'milliliter, cc'],
		['cl', 'centilitres', 10, 'centiliter'],
		['dl', 'decilitres', 100, 'deciliter'],
		['l', 'litres', 1000, 'liter, litro, ltr, lt'],
		['m³', 'cubic metres', 1e6, 'cubic meter, cu m, cbm'],
		['ft³', 'cubic feet', 28316.846592, 'cubic foot, cu ft'],
		['tsp', 'teaspoons', US_GALLON_ML / 768],
		['tbsp', 'tablespoons', US_GALLON_ML / 256],
		['US fl oz', 'US fluid ounces', US_GALLON_ML / 128],
		['US cup', 'US cups', US_GALLON_ML / 16],
		['US pt', 'US pints', US_GALLON_ML / 8],
		['US qt', 'US quarts', US_GALLON_ML / 4],
		['US gal', 'US gallons', US_GALLON_ML],
		['UK fl oz', 'imperial fluid ounces', UK_GALLON_ML / 160, 'imp fl oz'],
		['UK cup', 'imperial cups', UK_GALLON_ML / 16],
		['UK pt', 'imperial pints', UK_GALLON_ML / 8, 'UK pint, imp pt'],
		['UK qt', 'imperial quarts', UK_GALLON_ML / 4, 'UK quart, imp qt'],
		['UK gal', 'imperial gallons', UK_GALLON_ML, 'UK gallon, imp gal'],
	],
	length: [
		['mm', 'millimetres', 1e-3, 'millimeter'],
		['cm', 'centimetres', 0.01, 'centimeter'],
		['m', 'metres', 1, 'meter, metro, mtr'],
		['km', 'kilometres', 1000, 'kilometer, kilometro'],
		['in', 'inches', 0.0254, 'inch, "'],
		['ft', 'feet', 0.3048, "foot, '"],
		['yd', 'yards', 0.9144],
		['mi', 'miles', 1609.344, 'miler'],
		['nmi', 'nautical miles', 1852],
	],
	time: [
		['ms', 'milliseconds', 1e-3, 'msec'],
		['s', 'seconds', 1, 'sec, sek, sekunden, seconde, segundo'],
		['min', 'minutes', 60, 'mn, minuten, minuto'],
		['h', 'hours', 3600, 'hr, std, stunde, stunden, heure, hora'],
		['days', 'days', 86_400, 'd, tage, jour'],
		['weeks', 'weeks', 604_800, 'wk, wochen, semaine'],
	],
	temperature: [
		['°C', 'degrees Celsius', 1, 'c, celsius, celcius, centigrade, °centigrade'],
		['°F', 'degrees Fahrenheit', 5 / 9, 'f, fahrenheit, farenheit, °farenheit', -32],
	],
	energy: [
		['kcal', 'kilocalories', 4184, 'cal, calorie, kalorien'],
		['kJ', 'kilojoules', 1000],
		['Wh', 'watt hours', 3600],
		['kWh', 'kilowatt hours', 3.6e6],
		['MWh', 'megawatt hours', 3.6e9],
	],
	speed: [
		['km/h', 'kilometres per hour', 1 / 3.6, 'kph, kmh, kmph, km/hr, kilometers per hour'],
		['mph', 'miles per hour', 0.44704, 'mi/h, miles an hour'],
		['m/s', 'metres per second', 1, 'meters per second'],
		['kn', 'knots', 1852 / 3600, 'kt, knoten'],
	],
	pressure: [
		['mmHg', 'millimetres of mercury', 133.322387415, 'mm Hg'],
		['inHg', 'inches of mercury', 3386.388640341, 'in Hg'],
		['hPa', 'hectopascals', 100, 'mbar, millibar'],
		['kPa', 'kilopascals', 1000],
		['bar', 'bars', 1e5],
		['psi', 'pounds per square inch', 6894.757293168],
	],
	power: [
		['W', 'watts', 1],
		['kW', 'kilowatts', 1000],
	],
} as const satisfies Record<string, readonly UnitRow[]>;

export const UNIT_ROWS: Readonly<Record<string, readonly UnitRow[]>> = {
	...PHYSICAL_UNIT_ROWS,
	area: [
		['m²', 'square metres', 1, 'square meter, sq m, sqm'],
		['ft²', 'square feet', 0.09290304, 'square foot, sq ft, sqft'],
	],
	percentage: [['%', 'per cent', 1, 'percent, pct, prozent']],
	angle: [['°', 'degrees', 1]],
	'currency:gbp': [
		['£', 'pounds sterling', 1, 'GBP, quid'],
		['pence', 'pence', 0.01],
	],
	'currency:usd': [['$', 'dollars', 1, 'USD, buck']],
	'currency:eur': [['€', 'euros', 1, 'EUR']],
	'currency:jpy': [['¥', 'yen', 1, 'JPY']],
	'currency:inr': [['₹', 'rupees', 1, 'INR']],
};

/** Spellings whose size depends on the country, by the symbol's text after "US " or "UK ". */
export const REGIONAL_SPELLINGS: Readonly<Record<string, readonly string[]>> = {
	'fl oz': ['fl oz', 'floz', 'fluid ounce', 'fluid oz'],
	cup: ['cup'],
	pt: ['pint'],
	qt: ['qt', 'quart'],
	gal: ['gal', 'gallon'],
};

/** Comma-separated spellings of units that are recognised only if a field declares one of them. */
export const CUSTOM_UNIT_SYNONYMS: readonly string[] = [
	'units, u, IU',
	'A, amps, amperes',
	'V, volts',
	'dB, decibels',
	'ppm, parts per million, mg/l',
	'bpm, beats per minute, /min, ppm',
	'rpm, revs',
	'mpg, miles per gallon',
];

/** Symbols that only case distinguishes from a table unit: mM is millimolar, not millimetres. */
export const CASE_SENSITIVE_CUSTOM_SYMBOLS: readonly string[] = ['M', 'mM', 'mS', 'mWh'];

/** Meanings that a typed spelling has only for a field of their dimension: "pt" can also be points. */
export const ALTERNATIVE_MEANINGS: ReadonlyMap<string, readonly string[]> = new Map([
	['m', ['min']],
	['oz', ['fl oz']],
	['ounce', ['fl oz']],
	['pound', ['£']],
	['p', ['pence']],
	['pt', ['pint']],
	['mb', ['hpa']],
	['mil', ['ml']],
	['nm', ['nmi']],
	["'", ['min']],
	['"', ['s']],
	['°', ['c', 'f']],
]);
