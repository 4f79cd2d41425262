import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LiveResult } from '@/hooks/use-live-query';

import { Button } from './button';

export function ShowMoreButton({ result }: { result: LiveResult<unknown> }): ReactElement | null {
    const { t } = useTranslation();
    if (!result.hasMore) return null;

    return (
        <Button
            label={t('community.people.showMore')}
            variant="plain"
            isCompact
            onPress={result.loadMore}
        />
    );
}
