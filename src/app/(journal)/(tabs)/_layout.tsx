import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar } from '@/components/layout/tab-bar';

export default function TabsLayout(): ReactNode {
	return (
		<Tabs
			screenOptions={{ headerShown: false, freezeOnBlur: true }}
			tabBar={(props) => <TabBar {...props} />}
		/>
	);
}
