import '@expo/metro-runtime';
import './preloadedModules';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { logError } from '@/utils/errors';

import { createBrowserPlatform } from './browserPlatform';
import { erasePreviewData } from './erasePreviewData';
import { PreviewPage } from './panel/PreviewPage';
import { getScenario, setUrlParameter } from './scenario';

// The phone frame beside the control panel. The iframe is narrower than this, so it renders the app.
const MIN_FRAMED_WIDTH_PX = 760;
// Excludes a phone in landscape orientation.
const MIN_FRAMED_HEIGHT_PX = 480;

function shouldShowFrame(): boolean {
  const isLargeWindow =
    window.innerWidth >= MIN_FRAMED_WIDTH_PX && window.innerHeight >= MIN_FRAMED_HEIGHT_PX;
  return isLargeWindow && getScenario('frame') !== 'off';
}

async function startPreview(): Promise<void> {
  if (getScenario('data') === 'erase') {
    await erasePreviewData();
    setUrlParameter('data', '');
  }
  if (shouldShowFrame()) {
    registerRootComponent(PreviewPage);
    return;
  }
  const platform = await createBrowserPlatform();
  registerRootComponent(() => createElement(App, { platform }));
}

startPreview().catch((error: unknown) => logError('startPreview', error));
