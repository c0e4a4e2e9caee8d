import { BABY_DRAWINGS } from '@/src/generated/babyDrawings';

/**
 * Returns the SVG markup of the drawing for `week`: a circle that fills a 240 × 240 view box. Before week 4 it holds the
 * emblem's crescent and no baby. Its element ids end in `-womb`.
 */
export function getBabyDrawingSvg(week: number, hasTwins: boolean): string {
  const drawings = hasTwins ? BABY_DRAWINGS.twins : BABY_DRAWINGS.single;
  return drawings.reduce((chosen, drawing) => (drawing.firstWeek <= week ? drawing : chosen)).svg;
}
