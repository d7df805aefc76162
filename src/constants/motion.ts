import { IS_MATERIAL } from './platform';

// Reanimated skips these animations when the system asks for reduced motion.

export const springs = {
  touch: IS_MATERIAL
    ? { mass: 1, stiffness: 800, damping: 34 }
    : { mass: 1, stiffness: 400, damping: 15 },
  movement: IS_MATERIAL
    ? { mass: 1, stiffness: 380, damping: 31 }
    : { mass: 0.9, stiffness: 200, damping: 20 },
  sheet: { mass: 1, stiffness: 260, damping: 30 },
} as const;

export const pressScales = {
  row: 0.99,
  card: 0.98,
  button: 0.96,
  chip: 0.94,
  circle: 0.88,
} as const;
