import { MONTH_COUNT } from '@/src/shared/pregnancy/gestation';
import { buildMoonPath } from '@/src/shared/pregnancy/moonPath';
import { DARK_PALETTE, LIGHT_PALETTE } from '@/src/shared/theme/palette';
import { xml, type Markup } from './markup';

const COVER_RING = { centerX: 600, centerY: 660, radius: 330 };

/** Returns a moon of radius 10 around the origin. Its colors show on a light and on a dark page. */
function buildMoon(month: number): Markup {
  return xml`<circle r="10" fill="${LIGHT_PALETTE.decorative}" fill-opacity="0.25"/>
<path d="${buildMoonPath(month)}" fill="${LIGHT_PALETTE.decorative}"/>`;
}

export function buildMoonOrnament(month: number): Markup {
  return xml`<svg xmlns="http://www.w3.org/2000/svg" class="moon" viewBox="-10 -10 20 20" width="48" height="48" aria-hidden="true">${buildMoon(month)}</svg>`;
}

/** Returns ten waxing moons in a ring around a crescent, above `title` and `subtitle`. */
export function buildCoverImage(title: string, subtitle: string): Markup {
  const { centerX, centerY, radius } = COVER_RING;
  const ringMoons = Array.from({ length: MONTH_COUNT }, (_, index) => {
    const month = index + 1;
    const angle = (2 * Math.PI * month) / MONTH_COUNT;
    const x = Math.round(centerX + radius * Math.sin(angle));
    const y = Math.round(centerY - radius * Math.cos(angle));
    return xml`<g transform="translate(${x} ${y}) scale(4.6)">${buildMoon(month)}</g>`;
  });
  return xml`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1200 1800" width="1200" height="1800">
<title>${title}</title>
<rect width="1200" height="1800" fill="${LIGHT_PALETTE.textPrimary}"/>
<rect x="60" y="60" width="1080" height="1680" rx="24" fill="none" stroke="${LIGHT_PALETTE.outline}" stroke-width="3"/>
${ringMoons}
<path d="${buildMoonPath(3)}" transform="translate(${centerX - 30} ${centerY - 15}) rotate(25) scale(15)" fill="${DARK_PALETTE.textPrimary}"/>
<g font-family="Georgia, serif" text-anchor="middle">
<text x="600" y="1320" font-size="96" fill="${DARK_PALETTE.textPrimary}">${title}</text>
<rect x="540" y="1390" width="120" height="4" fill="${LIGHT_PALETTE.decorative}"/>
<text x="600" y="1490" font-size="46" font-style="italic" fill="${LIGHT_PALETTE.progressTrack}">${subtitle}</text>
</g>
</svg>`;
}
