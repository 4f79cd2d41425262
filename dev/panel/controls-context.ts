import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { DevControls } from '../dev-controls';
import type { DevSettings } from '../dev-state';

export const ControlsContext = createContext<DevControls | null>(null);

export function useControls(): DevControls {
    const controls = use(ControlsContext);
    if (!controls) throw new Error('useControls requires a ControlsContext provider');
    return controls;
}

export function useDevSettings(): DevSettings {
    return useStore(useControls().state.settings);
}
