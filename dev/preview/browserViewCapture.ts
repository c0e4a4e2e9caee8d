/**
 * Draws an element through an SVG `foreignObject`. The web build of react-native-view-shot is not used, because its
 * html2canvas ignores `object-fit` and so stretches photos.
 */
import { writeCachedImage } from '@/dev/fakes/fakePhotoServices';
import type { FileSystem } from '@/src/shared/services/FileSystem';
import { getCaptureDirectoryUri, type ViewCapture } from '@/src/shared/services/ViewCapture';

async function fetchDataUrl(url: string): Promise<string> {
  const blob = await (await fetch(url)).blob();
  const reader = new FileReader();
  await new Promise((resolve) => {
    reader.onload = resolve;
    reader.readAsDataURL(blob);
  });
  return reader.result as string;
}

async function inlineFontFile({ cssText }: CSSRule): Promise<string> {
  const url = /^@font-face.*url\("(.+?)"\)/.exec(cssText)?.[1];
  return url ? cssText.replace(url, await fetchDataUrl(url)) : cssText;
}

/** An SVG image loads no external resource, so the stylesheets, fonts and photos are inlined. */
async function serializeAsSvg(element: HTMLElement): Promise<string> {
  const { offsetWidth: width, offsetHeight: height } = element;
  const rules = Array.from(document.styleSheets).flatMap((sheet) => Array.from(sheet.cssRules));
  const style = document.createElement('style');
  style.textContent = (await Promise.all(rules.map(inlineFontFile))).join('\n');
  const clone = element.cloneNode(true) as HTMLElement;
  Object.assign(clone.style, { position: 'relative', inset: 0, width: `${width}px`, height: `${height}px` });
  for (const image of Array.from(clone.querySelectorAll('img'))) image.src = await fetchDataUrl(image.src);
  clone.append(style);
  const content = new XMLSerializer().serializeToString(clone);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><foreignObject width="100%" height="100%">${content}</foreignObject></svg>`;
}

export function createBrowserViewCapture(fileSystem: FileSystem): ViewCapture {
  return {
    async captureView(view, { width, height }) {
      const image = new Image();
      image.src = `data:image/svg+xml,${encodeURIComponent(await serializeAsSvg(view as unknown as HTMLElement))}`;
      await image.decode();
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
      const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
      const bytes = new Uint8Array(await blob.arrayBuffer());
      return writeCachedImage(fileSystem, getCaptureDirectoryUri(fileSystem), bytes);
    },
  };
}
