import { screen } from 'expo-router/testing-library';

import { buildTargetInput } from '@test/support/helper-builders';
import { chooseOption, pressButton, pressControl, renderApp } from '@test/support/render-app';
import { listTableRows } from '@test/support/report';
import { createTemplateDevice } from '@test/support/template-device';

// Today is Saturday 9 January 2027, so the first reading is outside the last 30 days.
const READINGS = [
	['2026-11-02T07:00', { Systolic: 170, Diastolic: 100 }],
	['2027-01-06T07:10', { Systolic: 146, Diastolic: 91, Pulse: 64, Medication: true }],
	[
		'2027-01-06T21:01',
		{ Systolic: 130, Diastolic: 82, Pulse: 67 },
		{ rawText: 'After a quarrel' },
	],
	['2027-01-07T07:12', { Systolic: 140, Diastolic: 87, Pulse: 70, Medication: true }],
	['2027-01-07T21:03', { Systolic: 124, Diastolic: 80 }],
	['2027-01-08T07:14', { Systolic: 137, Diastolic: 86, Pulse: 63, Medication: false }],
];

async function openReport() {
	const { device, topic } = await createTemplateDevice('blood-pressure', READINGS);
	const target = buildTargetInput(topic, 'Systolic', { min: 110, max: 130 });
	await device.putRows('helpers', [{ ...target, id: 'target', createdAt: 0, updatedAt: 0 }]);
	await renderApp(device, `/topic/${topic.id}`);
	await pressButton('Print or share a report');
	return device.adapters;
}

async function printReport({ printer }) {
	await pressButton('Print');
	return printer.openPrintDialog.mock.lastCall[0].html;
}

test('summarises mornings and evenings', async () => {
	const adapters = await openReport();

	await chooseOption(/^Split by:/, 'Time of day');

	// 677 ÷ 5 and 426 ÷ 5; 423 ÷ 3 and 264 ÷ 3; 254 ÷ 2 and 162 ÷ 2.
	expect(listTableRows(await printReport(adapters)).slice(0, 5)).toEqual([
		'Summary | Entries | Average | Lowest | Highest | Total',
		'Systolic / Diastolic (mmHg) | 5 | 135/85 | 124/80 | 146/91',
		'Morning | 3 | 141/88 | 137/86 | 146/91',
		'Evening | 2 | 127/81 | 124/80 | 130/82',
		'Pulse (bpm) | 4 | 66 | 63 | 70',
	]);
});

test('lists the readings of the period, oldest first and without notes', async () => {
	const html = await printReport(await openReport());

	expect(listTableRows(html).slice(-6)).toEqual([
		'Date | Time | Systolic / Diastolic (mmHg) | Pulse (bpm) | Medication',
		'6 Jan | 7:10 | 146/91 | 64 | Yes',
		'6 Jan | 21:01 | 130/82 | 67',
		'7 Jan | 7:12 | 140/87 | 70 | Yes',
		'7 Jan | 21:03 | 124/80',
		'8 Jan | 7:14 | 137/86 | 63 | No',
	]);
});

test('previews every row that it prints', async () => {
	const rows = listTableRows(await printReport(await openReport()));

	expect(rows.filter((row) => screen.queryByLabelText(row.replaceAll(' | ', ', ')))).toHaveLength(
		10,
	);
});

test('draws the target and counts the readings within it', async () => {
	const html = await printReport(await openReport());

	expect(html).toContain('>Your range</text>');
	expect(html).toContain('Systolic: 110–130 mmHg · In your range: 2 of 5');
});

test('other dates change the figures', async () => {
	await openReport();

	await chooseOption(/^Dates/, 'All time');

	expect(screen.getByLabelText(/\(mmHg\), 6, 141\/88, 124\/80, 170\/100$/)).toBeOnTheScreen();
});

test('includes notes on request', async () => {
	const adapters = await openReport();

	await chooseOption(/^Notes/, /^With notes/);

	expect(await printReport(adapters)).toContain('After a quarrel');
});

test('an excluded field appears nowhere, even if it was the split', async () => {
	const adapters = await openReport();
	await chooseOption(/^Split by:/, 'Medication');

	await pressButton(/^Fields/);
	await pressControl('checkbox', 'Medication');
	await pressButton('Done');

	expect(await printReport(adapters)).not.toMatch(/Medication|Yes/);
});

test('shares one named PDF, and leaves no other copy', async () => {
	const { shareSheet, fileSystem } = await openReport();

	await pressButton('Share PDF');

	const [sharedUri] = shareSheet.shareFile.mock.lastCall;
	expect(decodeURIComponent(sharedUri)).toMatch(/\/Blood pressure 2027-01-09\.pdf$/);
	expect([...fileSystem.files.keys()]).toEqual([sharedUri]);
});

test.each(['Print', 'Share PDF'])(
	'%s does nothing without the confirmation',
	async (buttonName) => {
		const { confirm, printer } = await openReport();
		confirm.result = 'rejected';

		await pressButton(buttonName);

		expect(printer.openPrintDialog).not.toHaveBeenCalled();
		expect(printer.createPdf).not.toHaveBeenCalled();
	},
);

test('says so when the PDF cannot be created', async () => {
	const { printer } = await openReport();
	printer.createPdf.mockRejectedValue(new Error('Rendering failed'));

	await pressButton('Share PDF');

	expect(screen.getByText('Couldn’t create the report')).toBeOnTheScreen();
});
