import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';

// The serif fonts clip on Android unless the line is at least as tall as their own metrics.
const getTextClassName = tv({
	variants: {
		variant: {
			pageTitle: 'font-display text-5xl leading-16',
			title: 'font-display text-3xl leading-10',
			figure: 'font-display text-[28px] leading-9',
			heading: 'text-xl font-medium',
			label: 'text-base font-medium',
			body: 'text-base font-normal',
			smallLabel: 'text-sm font-medium',
			small: 'text-sm font-normal',
			caption: 'text-xs font-normal',
			// Nested in a figure, whose line height it must not override.
			unit: 'text-[14px] font-normal',
			sectionTitle: 'text-[11px] leading-4 font-medium tracking-[3px] uppercase',
			note: 'font-writing text-base leading-7',
			smallNote: 'font-writing text-sm leading-6',
		},
		tone: {
			foreground: 'text-foreground',
			muted: 'text-muted',
			danger: 'text-danger',
			inverse: 'text-accent-foreground',
			white: 'text-white',
		},
	},
	defaultVariants: { variant: 'body', tone: 'foreground' },
});

type TextVariants = VariantProps<typeof getTextClassName>;
export type Tone = NonNullable<TextVariants['tone']>;

/** Text that is already large grows less with the phone's text size, so its words stay whole. */
const MAX_FONT_SCALES: Partial<Record<NonNullable<TextVariants['variant']>, number>> = {
	pageTitle: 1.1,
	title: 1.3,
	figure: 1.5,
	heading: 1.75,
};

export function Text({
	variant = 'body',
	tone,
	className,
	...textProps
}: Readonly<NativeTextProps & TextVariants>): ReactNode {
	return (
		<NativeText
			maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
			className={getTextClassName({ variant, tone, className })}
			{...textProps}
		/>
	);
}
