import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/src/app/App';
import { createAppRuntime } from '@/src/app/createAppRuntime';
import { createPreviewServices } from './preview/createPreviewServices';
import { PhoneFrame } from './preview/PhoneFrame';
import { parsePreviewOptions } from './preview/previewOptions';

const MAX_PHONE_WIDTH = 500;

async function startPreview(): Promise<void> {
  if (window.innerWidth > MAX_PHONE_WIDTH) return registerRootComponent(PhoneFrame);
  // A multiline input grows with its text on a phone.
  document.head.insertAdjacentHTML('beforeend', '<style>textarea { field-sizing: content }</style>');
  const services = await createPreviewServices(parsePreviewOptions(location.search));
  performance.mark('services-ready');
  const runtime = createAppRuntime(services);
  registerRootComponent(() => createElement(App, { runtime }));
}

void startPreview();
