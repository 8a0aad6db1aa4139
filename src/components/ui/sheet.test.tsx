import { PortalProvider } from '@gorhom/portal';
import { renderRouter, screen } from 'expo-router/testing-library';
import { useState } from 'react';

import { AppShell } from '@/components/app/app-shell';
import { AppContext } from '@/providers/app-context';
import { pressButton, settleApp } from '@test/support/render-app';
import { createTestDevice } from '@test/support/test-device';

import { Button } from './button';
import { Sheet } from './sheet';
import { TextField } from './text-field';

function SheetScreen() {
	const [isOpen, setIsOpen] = useState(false);
	return (
		<AppShell>
			<PortalProvider>
				<Button label="Open" onPress={() => setIsOpen(true)} />
				<Sheet title="Details" isOpen={isOpen} onClose={() => setIsOpen(false)}>
					<TextField label="Name" />
					<Button label="Done" onPress={() => setIsOpen(false)} />
				</Sheet>
			</PortalProvider>
		</AppShell>
	);
}

async function renderOpenSheet() {
	const { app } = await createTestDevice();
	renderRouter(
		{ index: SheetScreen },
		{ wrapper: ({ children }) => <AppContext value={app}>{children}</AppContext> },
	);
	await settleApp();
	await pressButton('Open');
}

test('mounts its content on opening', async () => {
	await renderOpenSheet();

	expect(screen.getByLabelText('Name')).toBeOnTheScreen();
});

test('unmounts its content after closing', async () => {
	await renderOpenSheet();

	await pressButton('Done');

	expect(screen.queryByLabelText('Name')).toBeNull();
});
