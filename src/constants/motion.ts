// Reanimated skips these animations when the system asks for reduced motion.
export const PRESS_SPRING = { damping: 24, stiffness: 420, mass: 0.6 } as const;
export const INDICATOR_SPRING = { damping: 26, stiffness: 280, mass: 0.8 } as const;
export const PRESSED_SCALE = 0.97;
export const FADE_DURATION_MS = 200;
