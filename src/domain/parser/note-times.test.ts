import { brewFields, getTemplateFields, parseText, runFields } from '@test/support/parser-topics';

const pressureFields = getTemplateFields('blood-pressure');
const sleepFields = getTemplateFields('sleep');

test.each([
	['yesterday 7pm', new Date(2027, 0, 8, 19)],
	['07:45', new Date(2027, 0, 9, 7, 45)],
	['11pm', new Date(2027, 0, 8, 23)],
	['yesterday evening at 7:30', new Date(2027, 0, 8, 19, 30)],
	['yesterday evening 10:15', new Date(2027, 0, 8, 22, 15)],
	['yesterday afternoon 12:30', new Date(2027, 0, 8, 12, 30)],
	['yesterday at 8', new Date(2027, 0, 8, 8)],
	['last night', new Date(2027, 0, 8, 21)],
	['last night at 2am', new Date(2027, 0, 9, 2)],
	['last night 12:30', new Date(2027, 0, 9, 0, 30)],
	['5 Jan', new Date(2027, 0, 5, 12)],
])('dates the entry by a leading "%s"', (prefix, time) => {
	expect(parseText(`${prefix} ran 5 km`, runFields).timeSuggestion).toEqual({
		timestamp: time.getTime(),
		start: 0,
		end: prefix.length,
		isLeading: true,
	});
});

test('only offers a time that follows a value', () => {
	expect(parseText('135/88 yesterday', pressureFields).timeSuggestion).toEqual({
		timestamp: new Date(2027, 0, 8, 12).getTime(),
		start: 7,
		end: 16,
		isLeading: false,
	});
});

test.each([
	'today 5 km',
	'morning 5 km',
	'evening 5 km',
	'tomorrow 7pm',
	'27:30 5 km',
	'5 km, faster than yesterday',
])('suggests no time for "%s"', (text) => {
	expect(parseText(text, runFields).timeSuggestion).toBeUndefined();
});

test('suggests no date that fills a field', () => {
	expect(parseText('roasted 2 Jan', brewFields).timeSuggestion).toBeUndefined();
});

test.each([
	['23:10 to 6:45', 455],
	['11:10-6:45', 455],
	['11pm-7am', 480],
	['10 to 6am', 480],
	['8pm to 9am', 780],
	['bed at 11pm, up at 6:30', 450],
])('reads the period "%s" as a duration, not as a time', (text, minuteCount) => {
	expect(parseText(text, sleepFields)).toMatchObject({
		values: { Duration: minuteCount * 60 },
		timeSuggestion: undefined,
	});
});
