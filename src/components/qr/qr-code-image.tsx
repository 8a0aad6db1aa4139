import { type BitMatrix, create as createQrCode } from 'qrcode';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const SIDE_LENGTH = 148;

/** Returns an SVG path with one unit square for each dark module. */
function createModulePath({ data, size }: BitMatrix): string {
	return Array.from(data, (isDark, index) =>
		isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
	).join('');
}

interface QrCodeImageProps {
	readonly text: string;
	readonly accessibilityLabel: string;
}

/** Black on white in both themes, with the margin that scanners need. */
export function QrCodeImage({ text, accessibilityLabel }: QrCodeImageProps): ReactNode {
	const { modules } = createQrCode(text);
	return (
		<View
			accessible
			role="img"
			aria-label={accessibilityLabel}
			className="rounded-3xl border border-separator bg-white p-7"
		>
			<Svg
				width={SIDE_LENGTH}
				height={SIDE_LENGTH}
				viewBox={`0 0 ${modules.size} ${modules.size}`}
			>
				<Path d={createModulePath(modules)} fill="black" />
			</Svg>
		</View>
	);
}
