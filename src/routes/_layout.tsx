import type { ReactElement } from 'react';

import { AppProviders } from '@/screens/navigation/app-providers';
import { RootNavigator } from '@/screens/navigation/root-navigator';

export { CrashScreen as ErrorBoundary } from '@/screens/errors/crash';

export default function RootLayout(): ReactElement {
    return (
        <AppProviders>
            <RootNavigator />
        </AppProviders>
    );
}
