import { MONTH_COUNT, MONTH_NUMBERS } from '@/src/shared/pregnancy/gestation';
import { buildMoonPath, buildOrbitTransform } from '@/src/shared/pregnancy/moonPath';
import { LIGHT_PALETTE } from '@/src/shared/theme/palette';
import type { Illustration } from './Book';
import { xml, type Markup } from './markup';

/** Every illustration is a disc of radius 180 around the origin, whose center has the radius of a drawing. */
const DISC_RADIUS = 180;
const CENTER_RADIUS = 120;
const ORBIT_RADIUS = (DISC_RADIUS + CENTER_RADIUS) / 2;
const CRESCENT_MONTH = 3;

/** The diameter of the center, as a fraction of the whole. */
export const CENTER_FRACTION = CENTER_RADIUS / DISC_RADIUS;

const { accent, background, decorative, moonlight, panelTrack, progressTrack, surface } = LIGHT_PALETTE;

function buildSvg(content: Markup): string {
  const size = 2 * DISC_RADIUS;
  return xml`<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${size} ${size}"><g transform="translate(${DISC_RADIUS} ${DISC_RADIUS})">${content}</g></svg>`
    .source;
}

/** Returns the ten moons on their orbit, lit up to `lastLitMonth`. */
function buildMoons(lastLitMonth: number, litColor: string, unlitColor: string): Markup[] {
  return MONTH_NUMBERS.map((month) => {
    const litPart =
      month <= lastLitMonth ? xml`<path d="${buildMoonPath(month)}" fill="${litColor}"/>` : null;
    return xml`<g transform="${buildOrbitTransform(month, ORBIT_RADIUS, 1.3)}"><circle r="10" fill="${unlitColor}"/>${litPart}</g>`;
  });
}

function buildCrescent(color: string): Markup {
  return xml`<path d="${buildMoonPath(CRESCENT_MONTH)}" transform="translate(-22 -10) rotate(25) scale(7.5)" fill="${color}"/>`;
}

/** The opaque ring comes last, to cover what a reader without clip paths draws beyond `center`. */
function buildRingSvg(center: Markup, lastLitMonth: number): string {
  return buildSvg(xml`<circle r="${CENTER_RADIUS + 1}" fill="${surface}"/>${center}
<circle r="${ORBIT_RADIUS}" fill="none" stroke="${background}" stroke-width="${DISC_RADIUS - CENTER_RADIUS}"/>
${buildMoons(lastLitMonth, accent, progressTrack)}`);
}

/** MuPDF paints a gradient in `fill` black, but ignores one in `style` and then uses the plain `fill`. */
function placeDrawing(drawingSvg: string): Markup {
  const source = drawingSvg
    .replace(/<\/?svg[^>]*>/g, '')
    .replace(/fill="(url\(.*?\))"/g, xml`fill="${accent}" style="fill:$1"`.source);
  return xml`<g transform="translate(-${CENTER_RADIUS} -${CENTER_RADIUS})">${{ source }}</g>`;
}

/** Shows `drawingSvg`, or without it the month's own moon. */
export function buildMonthIllustration(month: number, drawingSvg: string | null): Illustration {
  const center = drawingSvg
    ? placeDrawing(drawingSvg)
    : xml`<g transform="scale(7.5)"><circle r="10" fill="${background}"/><path d="${buildMoonPath(month)}" fill="${decorative}"/></g>`;
  return { name: `month${month}`, svg: buildRingSvg(center, month) };
}

export const EMBLEM: Illustration = {
  name: 'emblem',
  svg: buildRingSvg(buildCrescent(decorative), MONTH_COUNT),
};

/** It counts no months, so it serves after a loss. */
export const CRESCENT: Illustration = {
  name: 'crescent',
  svg: buildSvg(xml`<circle r="${CENTER_RADIUS}" fill="${background}"/>${buildCrescent(progressTrack)}`),
};

/** For the dark cover. A photo can lie over its center. */
export const COVER_SVG = buildSvg(
  xml`${buildCrescent(moonlight)}${buildMoons(MONTH_COUNT, moonlight, panelTrack)}`,
);
