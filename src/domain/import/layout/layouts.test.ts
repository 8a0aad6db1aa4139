import { buildWorkbook, importContent, readFirstSheet } from '@test/support/spreadsheets';

async function listEntries(content, options) {
	const [{ entries }] = await importContent(content, options);
	return entries;
}

async function listDays(content, options) {
	return (await listEntries(content, options)).map(({ time }) => time.slice(0, 10));
}

describe('a date written once', () => {
	test.each([
		['blank cells', 'Date,Lift,Reps\n2026-04-06,Squat,5\n\n,Row,8\n2026-04-08,Press,5'],
		['ditto marks', 'Date,Lift,Reps\n2026-04-06,Squat,5\n〃,Row,8\n2026-04-08,Press,5'],
		['headings', 'Lift,Reps\n6 April 2026,\nSquat,5\nRow,8\n8 April 2026,\nPress,5'],
		[
			'merged cells',
			buildWorkbook(
				{
					Log: [
						['Date', 'Lift', 'Reps'],
						['2026-04-06', 'Squat', 5],
						[null, 'Row', 8],
						['2026-04-08', 'Press', 5],
					],
				},
				{},
				['A2:A3'],
			),
		],
	])('applies to the rows below it with %s', async (_description, content) => {
		expect(await listDays(content)).toEqual(['2026-04-06', '2026-04-06', '2026-04-08']);
	});

	test('does not apply to a sum below a blank line', async () => {
		expect(await listEntries('Date,Rain\n2026-04-06,4\n2026-04-07,5\n\n,9')).toHaveLength(2);
	});

	test('does not repeat a merged number', async () => {
		const rows = [
			['Date', 'Cost', 'Item'],
			['2026-04-06', 12, 'Salt'],
			[null, null, 'Food'],
		];

		const entries = await listEntries(buildWorkbook({ Log: rows }, {}, ['A2:A3', 'B2:B3']));

		expect(entries.map(({ Cost }) => Cost)).toEqual([12, undefined]);
	});
});

test.each([
	[',AM,,PM,,\nDate,Sys,Dia,Sys,Dia,Weight', ['AM Sys', 'AM Dia', 'PM Sys', 'PM Dia', 'Weight']],
	[
		'Date,AM,,PM,,Weight\n,Sys,Dia,Sys,Dia,kg',
		['AM Sys', 'AM Dia', 'PM Sys', 'PM Dia', 'Weight (kg)'],
	],
	[
		',Air (°C),,Wind,,\nDate,Min,Max,Speed,Gust,Notes',
		['Air Min (°C)', 'Air Max (°C)', 'Wind Speed', 'Wind Gust', 'Notes'],
	],
	[
		',One,,Two,,\nDate,pH,Temp,pH,Temp,Fish\n,,°C,,°C,',
		['One pH', 'One Temp (°C)', 'Two pH', 'Two Temp (°C)', 'Fish'],
	],
	['Name,Me,,,,\nDate,A,B,C,D,E', ['A', 'B', 'C', 'D', 'E']],
])('reads the header rows %j as %j', async (headerRows, expectedNames) => {
	const { headers } = await readFirstSheet(`${headerRows}\n2026-02-01,1,2,3,4,5`);

	expect(headers).toEqual(['Date', ...expectedNames]);
});

test('joins two header rows that leave the dates unnamed', async () => {
	const { headers } = await readFirstSheet(',Left,,Right,\n,AM,PM,AM,PM\n2026-02-14,17,15,18,16');

	expect(headers.slice(1)).toEqual(['Left AM', 'Left PM', 'Right AM', 'Right PM']);
});

test('aligns the columns below a repeated header by name', async () => {
	const content =
		'Date,Gas,Power\n2026-01-04,44,182\n\nFebruary\nDate,Power,Gas,Water\n2026-02-01,184,45,7';

	expect(await listEntries(content)).toMatchObject([
		{ Gas: 44, Power: 182 },
		{ Gas: 45, Power: 184, Water: 7 },
	]);
});

test.each([
	'Holiday,,',
	'Holiday,n/a,no scale',
	',,on holiday',
	'New inverter,Installer came,Sunny',
])('reads on after the remark %p', async (remark) => {
	const content = `Date,Made,Sold\n2026-06-01,8,2\n2026-06-02,7,2\n\n${remark}\n2026-06-14,25,17`;

	expect(await listDays(content)).toEqual(['2026-06-01', '2026-06-02', '2026-06-14']);
});

test.each([
	['Diary,Printed,2026-03-05\nWhen,Flow\n2026-03-01,410', '2026-03-01 12:00'],
	['Fever on 14 February 2026\nTime,Temperature\n08:00,38.4', '2026-02-14 08:00'],
	['Rain in March 2026\nDay,Rain\n4,12', '2026-03-04 12:00'],
	['Bills 2025\nMonth,Cost\nMarch,80', '2025-03-01 12:00'],
])('dates the first row of %j %s', async (content, expectedTime) => {
	expect(await listEntries(content)).toMatchObject([{ time: expectedTime }]);
});

describe('dates across the top', () => {
	test('become entries, with a field for each row', async () => {
		const content =
			'Test,Range,Unit,2025-03-04,2025-09-12\nIron\nFerritin,30-300,µg/l,41,55\nHbA1c,<5.7,%,5.6,';

		expect(await importContent(content)).toMatchObject([
			{
				fields: [{ unit: 'µg/l' }, { unit: '%' }],
				entries: [
					{ time: '2025-03-04 12:00', Ferritin: 41, HbA1c: 5.6 },
					{ time: '2025-09-12 12:00', Ferritin: 55 },
				],
			},
		]);
	});

	test('can be months', async () => {
		expect(await listDays(',Dec-25,Jan-26\nGas,80,95')).toEqual(['2025-12-01', '2026-01-01']);
	});

	test('are not the period in a title', async () => {
		expect(
			await listDays('Period,2025-01-01,2025-02-01\nCar,Date,Litres\nVan,2025-01-09,40'),
		).toEqual(['2025-01-09']);
	});
});

test.each([
	['Log 2025', ['20 Dec', '4 Jan'], ['2025-12-20', '2026-01-04']],
	['Log 2024/25', ['4 Jan', '20 Dec'], ['2025-01-04', '2024-12-20']],
	['Log 2024', ['5.1.', '29.2.', '12.10.'], ['2024-01-05', '2024-02-29', '2024-10-12']],
	['Log 2025', ['5 Jan', '12 Oct'], ['2025-01-05', '2025-10-12']],
	['Log 2025', ['9 Mar', '8 Mar', '2 May'], ['2025-03-09', '2025-03-08', '2025-05-02']],
	['Log 2025', ['28 Feb', '29 Feb'], ['2025-02-28']],
	['Récolte 2025', ['lun. 14 juil.', '3 sept.'], ['2025-07-14', '2025-09-03']],
	['Log 2027', ['28 Dec', '2 Jan'], ['2026-12-28', '2027-01-02']],
	['Printed 5 Jan 2024', ['28 Dec', '2 Jan'], ['2023-12-28', '2024-01-02']],
	['Goal 2000 kcal', ['2 Jan', '2 Jun'], ['2026-01-02', '2026-06-02']],
	['Log', ['28 Dec 2021', '2 Jan'], ['2021-12-28', '2022-01-02']],
])('under the title %p, reads %j as %j', async (title, cells, expectedDays) => {
	const content = [title, 'Date,Weight', ...cells.map((cell) => `${cell},80`)].join('\n');

	expect(await listDays(content)).toEqual(expectedDays);
});

test('takes missing years from the headings between rows', async () => {
	const content = 'Date,Height\n2023,\n4 Mar,101\n9 Sep,105\n2025,\n2 Mar,114';

	expect(await listDays(content)).toEqual(['2023-03-04', '2023-09-09', '2025-03-02']);
});

test('takes a missing year from the name of the file', async () => {
	expect(await listDays('Date,Weight\n2 Jan,80', { fileName: 'weight-2023.csv' })).toEqual([
		'2023-01-02',
	]);
});

describe('one row per value', () => {
	const content = `type,unit,date,value
HKQuantityTypeIdentifierBodyMass,kg,13/01/2026,72.4
HKQuantityTypeIdentifierStepCount,,02/03/2026,8412`;

	test('becomes a topic for each name, with the date order of the whole file', async () => {
		expect(await importContent(content, { locale: 'en-US' })).toMatchObject([
			{ name: 'Body mass', fields: [{ unit: 'kg' }], entries: [{ 'Body mass': 72.4 }] },
			{ name: 'Step count', entries: [{ time: '2026-03-02 12:00', 'Step count': 8412 }] },
		]);
	});

	test('gives a chosen topic only the names of its fields', async () => {
		const entries = await listEntries(
			'Date,Metric,Value\n2026-01-13,Weight,72.4\n2026-01-13,Steps,80',
			{ templateName: 'Body weight' },
		);

		expect(entries).toMatchObject([{ Weight: 72.4 }]);
	});

	test.each([
		'Date,Exercise,Weight\n2026-01-13,Squat,80\n2026-01-13,Curl,12',
		'Date,Type,Reading\n2026-01-13,Fasting,96\n2026-01-13,After meal,131',
		'Date,Category,Amount\n2026-01-13,Rent,800\n2026-01-14,Food,12\n2026-01-15,Food,9',
	])('is not the layout of %j', async (otherContent) => {
		expect(await importContent(otherContent)).toHaveLength(1);
	});
});
