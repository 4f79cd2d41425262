import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/hooks/use-session';

import { Banner } from './banner';

const TIMEOUT_MS = 15_000;

/** Render it beside a loading state that waits for a listener. It appears after the timeout. */
export function DownloadTimeoutBanner(): ReactElement | null {
    const { t } = useTranslation();
    const session = useSession();
    const [hasTimedOut, setHasTimedOut] = useState(false);

    useEffect(() => {
        if (hasTimedOut) return;
        const timer = setTimeout(() => setHasTimedOut(true), TIMEOUT_MS);
        return () => clearTimeout(timer);
    }, [hasTimedOut]);

    function retryDownload(): void {
        session.restartListeners();
        setHasTimedOut(false);
    }

    if (!hasTimedOut) return null;

    return (
        <Banner
            message={t('errors.api.timeout')}
            actions={[{ label: t('common.retry'), onPress: retryDownload }]}
        />
    );
}
