export { avatarColors, brandColors, type Colors, type Tone } from './colors';
export * from './radius';
export * from './shadows';
export * from './spacing';
export * from './theme';
export * from './typography';
