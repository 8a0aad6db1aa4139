import { router, Stack } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppShell } from '@/components/app/app-shell';
import { useShowDialog } from '@/hooks/use-show-dialog';
import { AppContext } from '@/providers/app-context';
import { enterText, pressButton, settleApp } from '@test/support/render-app';
import { createTestDevice } from '@test/support/test-device';

import { Button } from './button';
import { OverlayProvider } from './overlay';
import { Sheet } from './sheet';
import { SheetFooter } from './sheet-footer';
import { TextField } from './text-field';

const REMOVAL_REQUEST = {
	title: 'Remove it?',
	description: 'It will be gone.',
	confirmLabel: 'Yes',
};

function Layout() {
	return (
		<AppShell>
			<OverlayProvider>
				<Stack />
			</OverlayProvider>
		</AppShell>
	);
}

function NameField() {
	const [name, setName] = useState('Coffee');
	const errorMessage = name === '' ? 'Enter a name.' : undefined;
	return (
		<TextField label="Name" value={name} errorMessage={errorMessage} onChangeText={setName} />
	);
}

function SheetScreen() {
	const [isOpen, setIsOpen] = useState(false);
	const [isUnitOpen, setIsUnitOpen] = useState(false);
	const showDialog = useShowDialog();
	return (
		<>
			<Button label="Open" onPress={() => setIsOpen(true)} />
			<Sheet title="Unit" isOpen={isUnitOpen} onClose={() => setIsUnitOpen(false)}>
				<Button label="Grams" onPress={() => setIsUnitOpen(false)} />
			</Sheet>
			<Sheet title="Details" isOpen={isOpen} onClose={() => setIsOpen(false)}>
				<NameField />
				<Button label="Choose a unit" onPress={() => setIsUnitOpen(true)} />
				<Button label="Remove" onPress={() => void showDialog(REMOVAL_REQUEST)} />
				<SheetFooter>
					<Button label="Done" onPress={() => setIsOpen(false)} />
				</SheetFooter>
			</Sheet>
		</>
	);
}

async function renderOpenSheet() {
	const { app } = await createTestDevice();
	renderRouter(
		{ _layout: Layout, index: SheetScreen, other: () => null },
		{ wrapper: ({ children }) => <AppContext value={app}>{children}</AppContext> },
	);
	await settleApp();
	await pressButton('Open');
}

async function visitOtherScreen() {
	act(() => router.push('/other'));
	await settleApp();
	act(() => router.back());
	await settleApp();
}

test('mounts its content on opening', async () => {
	await renderOpenSheet();

	expect(screen.getByLabelText('Name')).toBeOnTheScreen();
});

test('unmounts its content after closing', async () => {
	await renderOpenSheet();

	await pressButton('Done');

	expect(screen.queryByLabelText('Name', { includeHiddenElements: true })).toBeNull();
});

test('does not cover a screen that opens over its own', async () => {
	await renderOpenSheet();

	act(() => router.push('/other'));
	await settleApp();

	expect(screen.queryByLabelText('Name')).toBeNull();
});

test('keeps typed text until its screen is focused again', async () => {
	await renderOpenSheet();
	await enterText('Name', 'Tea');

	await visitOtherScreen();

	expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tea');
});

describe('with a screen reader', () => {
	test('hides the screen behind it', async () => {
		await renderOpenSheet();

		expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
	});

	test('exposes the screen again after closing', async () => {
		await renderOpenSheet();

		await pressButton('Done');

		expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
	});

	test('is hidden behind a dialog', async () => {
		await renderOpenSheet();

		await pressButton('Remove');

		expect(screen.queryByLabelText('Name')).toBeNull();
	});

	test('is hidden behind another sheet', async () => {
		await renderOpenSheet();

		await pressButton('Choose a unit');

		expect(screen.queryByLabelText('Name')).toBeNull();
	});

	test('is exposed again after the sheet above it closes', async () => {
		await renderOpenSheet();
		await pressButton('Choose a unit');

		await pressButton('Grams');

		expect(screen.getByLabelText('Name')).toBeOnTheScreen();
	});

	test('exposes the upper of two sheets when their screen is focused again', async () => {
		await renderOpenSheet();
		await pressButton('Choose a unit');

		await visitOtherScreen();

		expect(screen.getByRole('button', { name: 'Grams' })).toBeOnTheScreen();
	});

	test('announces an error in a text field', async () => {
		await renderOpenSheet();

		await enterText('Name', '');

		expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
			'Enter a name.',
		);
	});
});
