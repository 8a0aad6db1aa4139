import { Platform } from 'react-native';

/** Declares tests only in the Jest project of `platform`. */
export function describeOnPlatform(platform: 'ios' | 'android', declareTests: () => void): void {
	if (Platform.OS === platform) describe(`on ${platform}`, declareTests);
}
