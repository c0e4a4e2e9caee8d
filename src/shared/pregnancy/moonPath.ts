import { MONTH_COUNT } from './gestation';

/** Returns the SVG path of the lit part of a moon of radius 10, which is full in the last `month`. */
export function buildMoonPath(month: number): string {
  const terminatorX = 10 - (20 * month) / MONTH_COUNT;
  return `M0 -10 A10 10 0 0 1 0 10 A${Math.abs(terminatorX)} 10 0 0 ${terminatorX < 0 ? 1 : 0} 0 -10Z`;
}
