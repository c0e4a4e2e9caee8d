import { MONTH_COUNT } from './gestation';

/** Returns the SVG path of the lit part of a moon of radius 10, which is full in the last `month`. */
export function buildMoonPath(month: number): string {
  const terminatorX = 10 - (20 * month) / MONTH_COUNT;
  return `M0 -10 A10 10 0 0 1 0 10 A${Math.abs(terminatorX)} 10 0 0 ${terminatorX < 0 ? 1 : 0} 0 -10Z`;
}

/** Returns the SVG transform that puts the moon of `month` on a circle, with the last month at the top. */
export function buildOrbitTransform(month: number, orbitRadius: number, scale: number): string {
  const angle = (2 * Math.PI * month) / MONTH_COUNT;
  const [x, y] = [orbitRadius * Math.sin(angle), -orbitRadius * Math.cos(angle)];
  return `translate(${x.toFixed(2)} ${y.toFixed(2)}) scale(${scale})`;
}
