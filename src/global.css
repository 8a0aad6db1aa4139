@import 'tailwindcss';
@import 'uniwind';
@import 'heroui-native/styles';

@source '../node_modules/heroui-native/lib';

@theme {
	--font-normal: 'GoogleSansFlex_400Regular';
	--font-medium: 'GoogleSansFlex_500Medium';
	--font-semibold: 'GoogleSansFlex_600SemiBold';
	--font-display: 'DMSerifDisplay_400Regular';
	--font-writing: 'LibreBaskerville_400Regular';
}

/* Muted and danger text reach a contrast of 4.5:1 on background, surface and default. */
@layer theme {
	:root {
		@variant light {
			--background: #f5f5f5;
			--foreground: #18181b;
			--surface: #ffffff;
			--overlay: #ffffff;
			--muted: #62626b;
			--default: #e9e9eb;
			--accent: #18181b;
			--accent-foreground: #fafafa;
			--segment: #ffffff;
			--banner: #ffffff;
			--border: #e1e1e4;
			--separator: #e1e1e4;
			--danger: #c21f1f;
			--danger-foreground: #ffffff;
			--backdrop: #00000080;
		}

		@variant dark {
			--background: #060607;
			--foreground: #fcfcfc;
			--surface: #18181b;
			--overlay: #18181b;
			--muted: #a1a1aa;
			--default: #2a2a2e;
			--accent: #fcfcfc;
			--accent-foreground: #060607;
			--segment: #48484f;
			--banner: #2a2a2e;
			--border: #2c2c30;
			--separator: #2c2c30;
			--danger: #ff7b72;
			--danger-foreground: #060607;
			--backdrop: #000000a6;
		}
	}
}

/* Tailwind's own utility adds four transparent shadows, and iOS makes a masked layer for each. */
@utility shadow-surface {
	box-shadow: var(--surface-shadow);
}

@layer components {
	/* Sets a banner apart from the cards that it appears over. */
	.toast__root {
		border-width: 1px;
		border-color: var(--color-border);
		background-color: var(--banner);
		box-shadow: 0 8px 24px #00000033;
	}
}
