import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFound } from '@/components/feedback/not-found';
import { useIsSignedIn } from '@/hooks/use-runtime';

export function NotFoundScreen(): ReactElement {
    const { t } = useTranslation();
    if (!useIsSignedIn()) return <Redirect href="/welcome" />;

    return <NotFound title={t('errors.notFound.title')} message={t('errors.notFound.message')} />;
}
