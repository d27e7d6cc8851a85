export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { bar: 4, tile: 12, button: 18, card: 20, sheet: 28, pill: 999 } as const;

export const sizes = {
  iconTile: 40,
  touchTarget: 44,
  button: 54,
  /** The width of the list beside a detail pane. */
  listPane: 400,
  /** Single-column content stays this narrow on a tablet. */
  maxContentWidth: 760,
  maxFormWidth: 520,
  maxFormHeight: 980,
  maxOverlayWidth: 480,
} as const;
