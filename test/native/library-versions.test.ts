import { version as reanimatedVersion } from 'react-native-reanimated/package.json';

// Expo pins 4.5.1, which evicts a finished animation's values before React has them.
test('Reanimated is at least 4.5.5, so an open sheet survives a permission dialog', () => {
	const order = reanimatedVersion.localeCompare('4.5.5', 'en', { numeric: true });

	expect(order).toBeGreaterThanOrEqual(0);
});
