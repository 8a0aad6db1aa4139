import QRCode from 'qrcode';

/** The lowest error correction level gives the least dense code, which scans best from a screen. */
export const QR_CODE_OPTIONS = { errorCorrectionLevel: 'L' } as const;

export async function printInvitation(link: string): Promise<void> {
	console.log(await QRCode.toString(link, { ...QR_CODE_OPTIONS, type: 'terminal', small: true }));
	console.log(link);
}
