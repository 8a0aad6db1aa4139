import TextRecognition from '@react-native-ml-kit/text-recognition';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createRef } from 'react';

import { createCodedError } from '@test/native/create-coded-error';
import { describeOnPlatform } from '@test/native/describe-on-platform';

import { createNativeCamera } from './native-camera';
import { createNativeImages } from './native-images';
import { createNativeTextRecognizer } from './native-text-recognizer';

const mockVisionText = { recognizeText: jest.fn() };

jest.mock('expo', () => {
	const expo = jest.requireActual('expo');
	return {
		...expo,
		requireNativeModule: (name) =>
			name === 'VisionText' ? mockVisionText : expo.requireNativeModule(name),
	};
});
jest.mock('@react-native-ml-kit/text-recognition');
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
	ImageManipulator: { manipulate: jest.fn() },
	SaveFormat: { JPEG: 'jpeg' },
}));

const IMAGE_URI = 'file:///cache/image.heic';

describe('camera', () => {
	const { PhotoCamera, QrScanner } = createNativeCamera();

	test('resolves to the URI of the captured photo', async () => {
		jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue({ uri: IMAGE_URI });
		const ref = createRef();
		render(<PhotoCamera ref={ref} onReady={jest.fn()} onError={jest.fn()} />);

		expect(await ref.current.takePhoto()).toBe(IMAGE_URI);
	});

	test('reports a camera that fails to start', () => {
		const onError = jest.fn();
		render(<PhotoCamera ref={null} onReady={jest.fn()} onError={onError} />);

		fireEvent(screen.UNSAFE_getByType(CameraView), 'mountError', { message: 'In use' });

		expect(onError).toHaveBeenCalledTimes(1);
	});

	test.each([
		['iOS', { data: 'tare://join?invitation=a' }],
		['Android', { data: 'tare://join', raw: 'tare://join?invitation=a' }],
	])('reports the full text of a QR code from an %s event', (_platform, event) => {
		const onScan = jest.fn();
		render(<QrScanner onScan={onScan} onError={jest.fn()} />);

		fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', event);

		expect(onScan).toHaveBeenCalledWith('tare://join?invitation=a');
	});
});

describe('images', () => {
	const { encodeJpeg, ImageView, pickImage } = createNativeImages();

	function mockDecodedImage(width, height) {
		const saveAsync = jest.fn().mockResolvedValue({ uri: 'file:///cache/output.jpg' });
		const image = { width, height, saveAsync, release: jest.fn() };
		const context = {
			renderAsync: jest.fn().mockResolvedValue(image),
			resize: jest.fn().mockReturnThis(),
			release: jest.fn(),
		};
		ImageManipulator.manipulate.mockReturnValue(context);
		return { context, image };
	}

	test('returns the picked image', async () => {
		launchImageLibraryAsync.mockResolvedValue({
			canceled: false,
			assets: [{ uri: IMAGE_URI }],
		});

		expect(await pickImage()).toEqual({ status: 'picked', uri: IMAGE_URI });
	});

	test('reports a cancelled picker', async () => {
		launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

		expect(await pickImage()).toEqual({ status: 'cancelled' });
	});

	test('reports a denied permission', async () => {
		launchImageLibraryAsync.mockRejectedValue(
			createCodedError('ERR_USER_REJECTED_PERMISSIONS'),
		);

		expect(await pickImage()).toEqual({ status: 'permission-denied' });
	});

	test('rejects when the picker cannot read the image', async () => {
		launchImageLibraryAsync.mockRejectedValue(createCodedError('ERR_FAILED_TO_READ_IMAGE'));

		await expect(pickImage()).rejects.toThrow('ERR_FAILED_TO_READ_IMAGE');
	});

	test.each([
		[4032, 3024, { width: 1600 }],
		[1170, 9000, { height: 1600 }],
	])('limits the long side of a %i × %i image', async (width, height, expectedSize) => {
		const { context } = mockDecodedImage(width, height);

		await encodeJpeg(IMAGE_URI, 1600);

		expect(context.resize).toHaveBeenCalledWith(expectedSize);
	});

	test('does not enlarge a small image', async () => {
		const { context } = mockDecodedImage(800, 600);

		await encodeJpeg(IMAGE_URI, 1600);

		expect(context.resize).not.toHaveBeenCalled();
	});

	test('re-encodes a small image too, which removes its metadata', async () => {
		const { image } = mockDecodedImage(800, 600);

		expect(await encodeJpeg(IMAGE_URI, 1600)).toBe('file:///cache/output.jpg');
		expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
	});

	test('releases the decoded image when saving fails', async () => {
		const { image } = mockDecodedImage(800, 600);
		image.saveAsync.mockRejectedValue(new Error('No space left'));

		await expect(encodeJpeg(IMAGE_URI, 1600)).rejects.toThrow('No space left');
		expect(image.release).toHaveBeenCalledTimes(1);
	});

	test('keeps a displayed image out of the disk cache', () => {
		render(<ImageView uri={IMAGE_URI} contentFit="cover" accessibilityLabel="Photo" />);

		expect(screen.UNSAFE_getByType(Image).props.cachePolicy).toBe('memory');
	});
});

describe('text recognizer', () => {
	const { recognizeText } = createNativeTextRecognizer();
	const labelLine = { text: 'Distance', frame: { left: 10, top: 20, width: 90, height: 16 } };
	const valueLine = { text: '8.2 km', frame: { left: 10, top: 40, width: 120, height: 32 } };

	describeOnPlatform('ios', () => {
		test('returns the lines that Vision finds', async () => {
			mockVisionText.recognizeText.mockResolvedValue([labelLine, valueLine]);

			expect(await recognizeText(IMAGE_URI)).toEqual([labelLine, valueLine]);
		});
	});

	describeOnPlatform('android', () => {
		test('flattens the blocks that ML Kit finds', async () => {
			TextRecognition.recognize.mockResolvedValue({
				blocks: [{ lines: [{ ...labelLine, elements: [] }] }, { lines: [valueLine] }],
			});

			expect(await recognizeText(IMAGE_URI)).toEqual([labelLine, valueLine]);
		});

		test('omits a line without a frame', async () => {
			TextRecognition.recognize.mockResolvedValue({ blocks: [{ lines: [{ text: '8.2' }] }] });

			expect(await recognizeText(IMAGE_URI)).toEqual([]);
		});
	});
});
