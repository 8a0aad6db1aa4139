import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Formatter } from '@/domain/format/formatter';
import type { Dimension, UnitChoice } from '@/domain/units/unit-choices';

export const DIMENSION_LABELS: Readonly<Record<Dimension, MessageDescriptor>> = {
	mass: msg({ message: 'Weight', context: 'Group of units' }),
	volume: msg({ message: 'Volume', context: 'Group of units' }),
	length: msg({ message: 'Length', context: 'Group of units' }),
	time: msg({ message: 'Time', context: 'Group of units' }),
	temperature: msg({ message: 'Temperature', context: 'Group of units' }),
	energy: msg({ message: 'Energy', context: 'Group of units' }),
	speed: msg({ message: 'Speed', context: 'Group of units' }),
	pressure: msg({ message: 'Pressure', context: 'Group of units' }),
	power: msg({ message: 'Power', context: 'Group of units' }),
};

const UNIT_NAME_BY_SYMBOL: Readonly<Record<string, MessageDescriptor>> = {
	g: msg`grams`,
	kg: msg`kilograms`,
	mg: msg`milligrams`,
	µg: msg`micrograms`,
	oz: msg`ounces`,
	lb: msg`pounds`,
	st: msg({ message: 'stones', context: 'Unit' }),
	ml: msg`millilitres`,
	cl: msg`centilitres`,
	dl: msg`decilitres`,
	l: msg`litres`,
	'm³': msg`cubic metres`,
	'ft³': msg`cubic feet`,
	tsp: msg`teaspoons`,
	tbsp: msg`tablespoons`,
	'US fl oz': msg`US fluid ounces`,
	'US cup': msg`US cups`,
	'US pt': msg`US pints`,
	'US qt': msg`US quarts`,
	'US gal': msg`US gallons`,
	'UK fl oz': msg`imperial fluid ounces`,
	'UK cup': msg`imperial cups`,
	'UK pt': msg`imperial pints`,
	'UK qt': msg`imperial quarts`,
	'UK gal': msg`imperial gallons`,
	mm: msg`millimetres`,
	cm: msg`centimetres`,
	m: msg`metres`,
	km: msg`kilometres`,
	in: msg`inches`,
	ft: msg`feet`,
	yd: msg`yards`,
	mi: msg`miles`,
	nmi: msg`nautical miles`,
	ms: msg`milliseconds`,
	s: msg`seconds`,
	min: msg`minutes`,
	h: msg`hours`,
	days: msg({ message: 'days', context: 'Unit' }),
	weeks: msg({ message: 'weeks', context: 'Unit' }),
	'°C': msg`degrees Celsius`,
	'°F': msg`degrees Fahrenheit`,
	kcal: msg`kilocalories`,
	kJ: msg`kilojoules`,
	Wh: msg`watt hours`,
	kWh: msg`kilowatt hours`,
	MWh: msg`megawatt hours`,
	'km/h': msg`kilometres per hour`,
	mph: msg`miles per hour`,
	'm/s': msg`metres per second`,
	kn: msg`knots`,
	mmHg: msg`millimetres of mercury`,
	inHg: msg`inches of mercury`,
	hPa: msg`hectopascals`,
	kPa: msg`kilopascals`,
	bar: msg({ message: 'bars', context: 'Unit' }),
	psi: msg`pounds per square inch`,
	W: msg`watts`,
	kW: msg`kilowatts`,
};

/** Returns, for example, "kg, kilograms", for screen readers. */
export function describeUnit({ translate }: Formatter, { symbol, name }: UnitChoice): string {
	const message = UNIT_NAME_BY_SYMBOL[symbol];
	return `${symbol}, ${message ? translate(message) : name}`;
}
