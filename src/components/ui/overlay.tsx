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

import { omitKey } from '@/domain/omit-key';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useHardwareBack } from '@/hooks/use-hardware-back';

import { Underlay } from './underlay';

/** Whether each mounted overlay is open, in mount order, which is also the drawing order. */
type OpenStateById = Readonly<Record<string, boolean>>;

interface OverlayStack {
	/** The id of the open overlay that is drawn last. */
	readonly topId?: string;
	readonly setOpenStateById: Dispatch<SetStateAction<OpenStateById>>;
}

const OverlayStackContext = createContext<OverlayStack>({ setOpenStateById: () => undefined });

interface OverlayProviderProps {
	readonly children: ReactNode;
}

/** Renders every `Overlay` above `children`. */
export function OverlayProvider({ children }: OverlayProviderProps): ReactNode {
	const [openStateById, setOpenStateById] = useState<OpenStateById>({});
	const topId = Object.keys(openStateById).findLast((id) => openStateById[id]);
	return (
		<OverlayStackContext value={{ topId, setOpenStateById }}>
			<PortalProvider>
				<Underlay isCovered={topId !== undefined}>{children}</Underlay>
			</PortalProvider>
		</OverlayStackContext>
	);
}

/** Adds an overlay to the stack, and returns whether it is open with no other open above it. */
function useIsTopOverlay(id: string, isOpen: boolean): boolean {
	const { topId, setOpenStateById } = use(OverlayStackContext);

	useEffect(() => {
		setOpenStateById((states) => ({ ...states, [id]: isOpen }));
	}, [id, isOpen, setOpenStateById]);

	useEffect(() => {
		return () => setOpenStateById((states) => omitKey(states, id));
	}, [id, setOpenStateById]);

	return topId === id;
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
	const id = useId();
	const isTopOverlay = useIsTopOverlay(id, isOpen);
	useHardwareBack(onClose, isOpen);
	useAnnouncement(isOpen ? accessibilityLabel : undefined);

	return (
		<Portal>
			<View
				// The portal host keys nothing, so an overlay would inherit the state of one that closed.
				key={id}
				role="dialog"
				aria-label={accessibilityLabel}
				// TalkBack would otherwise stop on the label of a covered overlay.
				importantForAccessibility={isTopOverlay ? 'auto' : 'no'}
				collapsable={false}
				onAccessibilityEscape={onClose}
				className="absolute inset-0"
				style={{ pointerEvents: isOpen ? 'auto' : 'none' }}
			>
				<Underlay isCovered={!isTopOverlay}>{children}</Underlay>
			</View>
		</Portal>
	);
}
