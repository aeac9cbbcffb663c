/** Steps of the 4 dp grid. `gutter` is the margin at the sides of a screen. */
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radius = { control: 6, card: 10, sheet: 16 } as const;

/** Minimum heights in dp. Controls grow with the system's font scale. */
export const sizes = { touchTarget: 48, control: 52, appBar: 56, fab: 58 } as const;

/** Animation durations in milliseconds. */
export const durations = { press: 100, fade: 150, sheet: 240 } as const;

/** Two taps closer together than this are one double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 500;
