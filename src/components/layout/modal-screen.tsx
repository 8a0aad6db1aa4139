import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { Overlay } from '@/components/ui/overlay';
import { Text } from '@/components/ui/text';

import { Screen } from './screen';
import { ScrollBody } from './scroll-body';
import { TopBar } from './top-bar';

interface ModalScreenProps {
	readonly title: string;
	readonly onClose: () => void;
	readonly children: ReactNode;
}

/** Covers its route for as long as it is mounted. */
export function ModalScreen({ title, onClose, children }: ModalScreenProps): ReactNode {
	// A notification or a link can open another screen, which this must not cover.
	if (!useIsFocused()) return null;
	return (
		<Overlay accessibilityLabel={title} onClose={onClose}>
			<Screen>
				<TopBar isEditor onBack={onClose}>
					<Text role="heading" variant="label">
						{title}
					</Text>
				</TopBar>
				<ScrollBody>{children}</ScrollBody>
			</Screen>
		</Overlay>
	);
}
