import type { ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

const SIDE_LENGTH = 148;

interface QrCodeImageProps {
	readonly text: string;
	readonly accessibilityLabel: string;
}

/** Black on white in both themes, with the margin that scanners need. */
export function QrCodeImage({ text, accessibilityLabel }: QrCodeImageProps): ReactNode {
	return (
		<View
			accessible
			role="img"
			aria-label={accessibilityLabel}
			className="rounded-3xl border border-separator bg-white p-7"
		>
			<QRCode value={text} size={SIDE_LENGTH} />
		</View>
	);
}
