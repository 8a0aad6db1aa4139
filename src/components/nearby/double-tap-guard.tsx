import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Ignores touches just after mounting, which were aimed at the controls that `children` replace. */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactNode {
	const [isActive, setIsActive] = useState(true);

	useEffect(() => {
		const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
		return () => clearTimeout(timer);
	}, []);

	return (
		<View className="gap-2" style={{ pointerEvents: isActive ? 'none' : 'auto' }}>
			{children}
		</View>
	);
}
