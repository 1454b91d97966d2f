import { createStore } from 'zustand/vanilla';

import type { PlanFile } from '@/services/planImport/planImport.types';

/** Passes a parsed file, which is too large for route params, to the preview screen. The screen clears it. */
export const planFileStore = createStore<{ planFile: PlanFile | null }>(() => ({ planFile: null }));
