import './preview/preview.css';

import { registerRootComponent } from 'expo';

import { App } from '../App';
import { createPreviewServices } from './preview/createPreviewServices';
import { emulatePhone } from './preview/emulatePhone';
import { consumePreviewOptions, MIN_SHELL_WIDTH } from './preview/previewOptions';
import { PreviewShell } from './preview/PreviewShell';

async function startPreview(): Promise<void> {
  const options = consumePreviewOptions();

  // The shell loads this page again in a phone-sized iframe, which takes the other branch.
  if (window.self === window.top && window.innerWidth >= MIN_SHELL_WIDTH) {
    registerRootComponent(() => <PreviewShell initialOptions={options} />);
    return;
  }

  emulatePhone(Number(options.fontScale ?? 1));
  const services = await createPreviewServices(options);
  window.previewServices = services;
  registerRootComponent(() => <App services={services} />);
}

startPreview().catch((error: unknown) => {
  document.body.textContent = `The preview failed to start. ${String(error)}`;
  throw error;
});
