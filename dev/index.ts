import { i18n } from '@lingui/core';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { enableScreens } from 'react-native-screens';
import { App } from '@/src/app/App';
import { createAppRuntime } from '@/src/app/createAppRuntime';
import { createPreviewServices } from './preview/createPreviewServices';
import { PhoneFrame } from './preview/PhoneFrame';
import { parsePreviewOptions } from './preview/previewOptions';

const MAX_PHONE_WIDTH = 500;
/**
 * On a phone, a multiline input grows with its text, SVG text defaults to the system font, and a covered screen keeps
 * its layout.
 */
const PHONE_STYLESHEET = `
  textarea { field-sizing: content }
  svg { font-family: sans-serif }
  [aria-hidden='true'][style*='display: none'] { display: flex !important; content-visibility: hidden }`;

async function startPreview(): Promise<void> {
  if (window.innerWidth > MAX_PHONE_WIDTH) return registerRootComponent(PhoneFrame);
  document.head.insertAdjacentHTML('beforeend', `<style>${PHONE_STYLESHEET}</style>`);
  // The browser chooses between the Japanese and the Chinese form of a character by this attribute.
  i18n.on('change', () => (document.documentElement.lang = i18n.locale));
  // A phone detaches the inactive tabs. By default the browser keeps painting them.
  enableScreens();
  const services = await createPreviewServices(parsePreviewOptions(location.search));
  performance.mark('services-ready');
  const runtime = createAppRuntime(services);
  registerRootComponent(() => createElement(App, { runtime }));
}

void startPreview();
