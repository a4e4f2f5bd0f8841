/** For sheets, the mini-player and Now Playing. Reanimated's default mass is 4. */
export const SPRING = { damping: 28, stiffness: 280, mass: 1 };

export const DURATION_MS = { press: 100, fade: 200, glow: 600, reducedMotion: 150 };
