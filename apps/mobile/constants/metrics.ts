export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48, vast: 64 } as const;

export const radius = { tick: 8, field: 12, panel: 16, row: 20, photo: 28, sheet: 28, pill: 999 } as const;

export const size = { target: 44, row: 48, field: 52, topBar: 52, search: 54, dock: 64 } as const;

export const iconSize = { sm: 16, md: 20, lg: 24, xl: 32 } as const;

export const maxWidth = { card: 400, dialog: 520, column: 720, content: 1280 } as const;

export const breakpoint = { medium: 640, wide: 900 } as const;

/** Values for `boxShadow`. */
export const shadow = {
  floating: '0 6px 20px rgba(12, 12, 14, 0.16)',
  glow: '0 6px 20px rgba(243, 71, 112, 0.4)',
} as const;

export const motion = { curve: [0.22, 1, 0.36, 1], quick: 200, slow: 320, pressedScale: 0.97 } as const;
