import { useColorScheme } from '@/hooks/use-color-scheme';
import type { TopicColor } from '@tare/protocol/topic-appearance';

interface TopicTones {
	readonly light: string;
	readonly medium: string;
	readonly dark: string;
}

export const TOPIC_TONES: Readonly<Record<TopicColor, TopicTones>> = {
	orange: { light: '#e8a877', medium: '#b95f2b', dark: '#5c2c14' },
	rose: { light: '#eea0b0', medium: '#c2405f', dark: '#601a2d' },
	indigo: { light: '#a0a3ee', medium: '#5357cf', dark: '#22246b' },
	blue: { light: '#8bcde4', medium: '#217fa8', dark: '#0f3d54' },
	green: { light: '#a5d39a', medium: '#438a45', dark: '#1b4222' },
	yellow: { light: '#ebd07a', medium: '#a67f14', dark: '#53400c' },
	violet: { light: '#cba6ea', medium: '#8b4fc4', dark: '#421f66' },
	teal: { light: '#8bd6c6', medium: '#1f8a79', dark: '#0d433c' },
	slate: { light: '#b6c0cf', medium: '#64748b', dark: '#28313f' },
};

export interface TopicPalette extends TopicTones {
	/** For icons and chart lines: the tone that stands out in the current theme. */
	readonly accent: string;
	/** A translucent fill behind ordinary text, for chips and highlights. */
	readonly tint: string;
}

export function useTopicPalette(color: TopicColor): TopicPalette {
	const tones = TOPIC_TONES[color];
	return useColorScheme() === 'dark'
		? { ...tones, accent: tones.light, tint: `${tones.medium}4d` }
		: { ...tones, accent: tones.medium, tint: `${tones.light}4d` };
}
