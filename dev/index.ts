import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/src/app/App';
import { createPreviewServices } from './preview/createPreviewServices';
import { PhoneFrame } from './preview/PhoneFrame';
import { parsePreviewOptions } from './preview/previewOptions';

const MAX_PHONE_WIDTH = 500;

async function startPreview(): Promise<void> {
  if (window.innerWidth > MAX_PHONE_WIDTH) return registerRootComponent(PhoneFrame);
  const services = await createPreviewServices(parsePreviewOptions(location.search));
  performance.mark('services-ready');
  registerRootComponent(() => createElement(App, { services }));
}

void startPreview();
