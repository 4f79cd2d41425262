import { ExpoRoot } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { RuntimeContext } from './hooks/use-runtime';
import type { AppRuntime } from './session';

export function AppRoot({
    runtime,
    children,
}: {
    runtime: AppRuntime;
    children: ReactNode;
}): ReactElement {
    return (
        <RuntimeContext value={runtime}>
            <ExpoRoot context={require.context('./routes', true, /\.tsx$/)} />
            {children}
        </RuntimeContext>
    );
}
