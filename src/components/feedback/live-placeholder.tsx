import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LiveResult } from '@/hooks/use-live-query';
import { useIsOnline } from '@/hooks/use-runtime';

import { Banner } from './banner';
import { Skeleton } from './skeleton';

interface LivePlaceholderProps {
    result: LiveResult<unknown>;
    skeletonHeights: number[];
}

/** The offline, error or loading state of a live query that has no value. */
export function LivePlaceholder({ result, skeletonHeights }: LivePlaceholderProps): ReactElement {
    const { t } = useTranslation();
    const isOnline = useIsOnline();

    if (!isOnline) return <Banner icon={CloudOff} message={t('community.offline')} />;
    if (result.hasError)
        return (
            <Banner
                message={t('community.loadFailed')}
                actions={[{ label: t('common.retry'), onPress: result.retry }]}
            />
        );

    return <Skeleton heights={skeletonHeights} />;
}
