import type { PhotoKind } from '@/src/shared/diary/diaryRecords';
import type { ImageSize } from '@/src/shared/services/photoServices';
import { LIGHT_PALETTE as COLORS, DARK_PALETTE } from '@/src/shared/theme/palette';

/** Scenes are drawn on a 400 × 300 or a 300 × 400 grid. */
const PIXELS_PER_UNIT = 3;
const ZOOM_LEVEL_COUNT = 3;
const DRESS_COLORS = [COLORS.success, COLORS.outline, COLORS.accent, COLORS.textSecondary];

type Context = OffscreenCanvasRenderingContext2D;

function fillPath(context: Context, path: string, color: string, opacity = 1): void {
  context.globalAlpha = opacity;
  context.fillStyle = color;
  context.fill(new Path2D(path));
}

function buildEllipsePath(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0`;
}

function drawUltrasound(context: Context, week: number): void {
  const fanPath = 'M170 22Q200 40 230 22L385 205Q200 362 15 205Z';
  fillPath(context, 'M0 0h400v300H0z', COLORS.photoBackdrop);
  context.fillStyle = COLORS.surface;
  context.font = '9px monospace';
  context.fillText(`GA ${week}w`, 8, 14);
  context.fillText('3.5 MHz', 352, 14);
  context.clip(new Path2D(fanPath));
  fillPath(context, fanPath, COLORS.surface, 0.24);
  for (let index = 0; index < 1500; index += 1) {
    const [x, y] = [Math.abs(Math.sin(index) * 9973) % 400, Math.abs(Math.cos(index) * 7919) % 300];
    fillPath(context, `M${x} ${y}h7v1.5h-7z`, COLORS.surface, 0.11);
  }
  const scale = Math.min(0.3 + week / 32, 1.05);
  context.translate(200, 170);
  fillPath(context, buildEllipsePath(0, 0, 40 + 85 * scale, 25 + 48 * scale), COLORS.photoBackdrop, 0.92);
  context.scale(scale, scale);
  fillPath(context, buildEllipsePath(-55, 8, 40, 37), COLORS.surface, 0.72);
  fillPath(context, buildEllipsePath(-58, 11, 30, 26), COLORS.photoBackdrop, 0.3);
  fillPath(
    context,
    'M-18 12Q10-8 48 8L66-24q8-8 14 0l22 22-8 9-18-14 6 34Q60 66 8 56q-24-6-30-24z',
    COLORS.surface,
    0.56,
  );
  fillPath(context, 'M2 3-6-26l-9-10 8-7 13 12L14 0z', COLORS.surface, 0.62);
}

function drawBelly(context: Context, week: number): void {
  const bellyX = 172 + (week - 6) * 3.4;
  fillPath(context, 'M0 0h300v400H0z', COLORS.highlightTint);
  fillPath(context, 'M0 0h62v400H0z', COLORS.outline, 0.22);
  fillPath(context, 'M215 0h85v210l-85-50z', COLORS.surface, 0.55);
  fillPath(context, 'M122 0h36l4 48h-44z', COLORS.progressTrack);
  fillPath(
    context,
    `M116 36q24 14 46 2c8 30 34 50 30 78-2 14-14 20-16 32C${bellyX - 8} 165 ${bellyX} 195 ${bellyX} 228` +
      `S${bellyX - 18} 286 180 300l14 100H84c4-50-8-90 2-130 8-34 26-50 22-90-3-50-14-104 8-144z`,
    DRESS_COLORS[Math.floor(week / 2) % DRESS_COLORS.length] ?? COLORS.success,
  );
  fillPath(
    context,
    'M114 92q14-8 28 0l-4 100 30 70 26 12q4 12-10 13l-30-10-40-76q-4-50 0-109z',
    COLORS.progressTrack,
  );
}

function drawSea(context: Context): void {
  fillPath(context, 'M0 0h400v300H0z', COLORS.highlightTint);
  fillPath(context, 'M0 90h400v90H0z', COLORS.decorative, 0.3);
  fillPath(context, buildEllipsePath(230, 160, 48), COLORS.decorative);
  fillPath(context, 'M0 170h400v130H0z', DARK_PALETTE.success);
  fillPath(context, 'M0 205q50-14 100 0t100 0 100 0 100 0v95H0z', COLORS.success, 0.35);
  fillPath(context, 'M0 250q200-34 400 26v24H0z', COLORS.highlightTint);
  fillPath(context, 'M112 160v-52l32 52zM100 165h52l-10 12h-34z', COLORS.surface);
}

function drawFlowers(context: Context): void {
  fillPath(context, 'M0 0h400v300H0z', COLORS.successTint);
  fillPath(context, 'M0 240h400v60H0z', COLORS.outline, 0.6);
  for (const [index, y] of [112, 76, 58, 80, 116].entries()) {
    const x = 124 + index * 38;
    fillPath(context, `M198 200L${x - 2} ${y}h4L203 200z`, COLORS.success);
    fillPath(context, buildEllipsePath(x, y, 22), index % 2 ? COLORS.accent : COLORS.decorative);
    fillPath(context, buildEllipsePath(x, y, 7), COLORS.highlightTint);
  }
  fillPath(context, 'M180 170h40c0 26 34 50 10 92h-60c-24-42 10-66 10-92z', COLORS.surface);
}

function drawClothes(context: Context): void {
  fillPath(context, 'M0 0h400v300H0z', COLORS.surfaceTint);
  fillPath(context, 'M0 88h400v3H0z', COLORS.outline);
  for (const [index, color] of [DARK_PALETTE.success, COLORS.surface, COLORS.decorative].entries()) {
    const x = 48 + index * 126;
    fillPath(
      context,
      `M${x} 90h12q14 16 28 0h12l28 26-14 16-12-9v70l-18 20h-20l-18-20v-70l-12 9-14-16z`,
      color,
    );
    fillPath(context, `M${x} 80h6v18h-6zm46 0h6v18h-6z`, COLORS.textSecondary);
  }
}

const SCENES = {
  ultrasound: { kind: 'ultrasound', draw: drawUltrasound },
  belly: { kind: 'belly', draw: drawBelly },
  sea: { kind: 'other', draw: drawSea },
  flowers: { kind: 'other', draw: drawFlowers },
  clothes: { kind: 'other', draw: drawClothes },
} as const;

export type SceneName = keyof typeof SCENES;

interface SamplePhoto extends ImageSize {
  kind: PhotoKind;
  bytes: Uint8Array;
}

async function encodeScene(sceneName: SceneName, week: number, zoom: number): Promise<SamplePhoto> {
  const { kind, draw } = SCENES[sceneName];
  const [width, height] = kind === 'belly' ? [900, 1200] : [1200, 900];
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.translate((width * (1 - zoom)) / 2, (height * (1 - zoom)) / 2);
  context.scale(PIXELS_PER_UNIT * zoom, PIXELS_PER_UNIT * zoom);
  draw(context, week);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.7 });
  return { kind, width, height, bytes: new Uint8Array(await blob.arrayBuffer()) };
}

const encodedScenes = new Map<string, Promise<SamplePhoto>>();

/** Zooms by `order`, so that an entry's photos differ, and encodes each picture once. Needs a browser's canvas. */
export function getSamplePhoto(sceneName: SceneName, week: number, order: number): Promise<SamplePhoto> {
  const { kind } = SCENES[sceneName];
  const zoom = kind === 'belly' ? 1 : 1 + (order % ZOOM_LEVEL_COUNT) * 0.35;
  const key = [sceneName, kind === 'other' ? 0 : week, zoom].join();
  const photo = encodedScenes.get(key) ?? encodeScene(sceneName, week, zoom);
  encodedScenes.set(key, photo);
  return photo;
}
