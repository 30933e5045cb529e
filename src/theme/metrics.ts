export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { badge: 8, control: 12, card: 16, media: 20, sheet: 24, round: 999 };

export const shadows = {
  card: '0 2px 5px rgba(92, 85, 74, 0.07)',
  overlay: '0 8px 20px rgba(0, 0, 0, 0.12)',
};

export const TOUCH_TARGET_SIZE = 48;
export const CONTROL_HEIGHT = 52;
export const TAB_BAR_HEIGHT = 64;
