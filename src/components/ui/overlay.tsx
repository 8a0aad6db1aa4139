import { Portal, PortalProvider } from '@gorhom/portal';
import {
	createContext,
	type Dispatch,
	type ReactNode,
	type SetStateAction,
	use,
	useEffect,
	useId,
	useState,
} from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import { useHardwareBack } from '@/hooks/use-hardware-back';

import { Underlay } from './underlay';

const SetOpenCountContext = createContext<Dispatch<SetStateAction<number>>>(() => undefined);

interface OverlayProviderProps {
	readonly children: ReactNode;
}

/** Renders every `Overlay` above `children`. */
export function OverlayProvider({ children }: OverlayProviderProps): ReactNode {
	const [openCount, setOpenCount] = useState(0);
	return (
		<SetOpenCountContext value={setOpenCount}>
			<PortalProvider>
				<Underlay isCovered={openCount > 0}>{children}</Underlay>
			</PortalProvider>
		</SetOpenCountContext>
	);
}

interface OverlayProps {
	readonly accessibilityLabel: string;
	/** While false, `children` stay mounted and take no input. */
	readonly isOpen?: boolean;
	/** Handles Android's back action and VoiceOver's escape gesture. */
	readonly onClose: () => void;
	readonly children: ReactNode;
}

/** A modal layer over the routes. Unlike a native modal, it stays below the lock screen. */
export function Overlay({
	accessibilityLabel,
	isOpen = true,
	onClose,
	children,
}: OverlayProps): ReactNode {
	const setOpenCount = use(SetOpenCountContext);
	// The portal host keys nothing, so without this an overlay inherits the state of one that closed.
	const key = useId();
	useHardwareBack(onClose, isOpen);
	useAnnouncement(isOpen ? accessibilityLabel : undefined);

	useEffect(() => {
		if (!isOpen) return undefined;
		setOpenCount((count) => count + 1);
		return () => setOpenCount((count) => count - 1);
	}, [isOpen, setOpenCount]);

	return (
		<Portal>
			<View
				key={key}
				role="dialog"
				aria-label={accessibilityLabel}
				collapsable={false}
				onAccessibilityEscape={onClose}
				className="absolute inset-0"
				style={{ pointerEvents: isOpen ? 'auto' : 'none' }}
			>
				<Underlay isCovered={!isOpen}>{children}</Underlay>
			</View>
		</Portal>
	);
}
