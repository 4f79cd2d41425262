import '@expo/metro-runtime';
import './theme/unistyles';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';

import { AppRoot } from './app-root';
import { type AppDependencies, type AppRuntime, createAppRuntime } from './session';

/**
 * Creates the runtime outside React, because the system can launch the process in the background
 * to deliver locations without mounting a view. `Overlay` is rendered above the app.
 */
export function registerApp(dependencies: AppDependencies, Overlay?: ComponentType): AppRuntime {
    void preventAutoHideAsync();
    const runtime = createAppRuntime(dependencies);
    registerRootComponent(() => <AppRoot runtime={runtime}>{Overlay && <Overlay />}</AppRoot>);
    return runtime;
}
