import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { App } from '@/app/App';
import { createNativePlatform } from '@/platform/createNativePlatform';

const platform = createNativePlatform();

function NativeApp(): ReactElement {
  return createElement(App, { platform });
}

registerRootComponent(NativeApp);
