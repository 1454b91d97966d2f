import type { ReactElement } from 'react';

import { ControlPanel } from './ControlPanel';
import { panelStyles } from './panelStyles';

/** The iframe confines the app's modals and window dimensions to the phone frame. */
export function PreviewPage(): ReactElement {
  return (
    <main style={panelStyles.page}>
      <iframe title="Lithopin" src="/" style={panelStyles.phoneFrame} />
      <ControlPanel />
    </main>
  );
}
