import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, type ApiErrorCode } from '@/api';

import { Banner } from './banner';

/** For the other codes, the same request would fail again. */
const RETRYABLE_CODES: ApiErrorCode[] = ['offline', 'timeout', 'unknown'];

interface ApiErrorBannerProps {
    error: Error | null;
    onRetry(): void;
}

export function ApiErrorBanner({ error, onRetry }: ApiErrorBannerProps): ReactElement | null {
    const { t } = useTranslation();
    if (!error) return null;

    const code = error instanceof ApiError ? error.code : 'unknown';
    const actions = RETRYABLE_CODES.includes(code)
        ? [{ label: t('common.retry'), onPress: onRetry }]
        : [];

    return <Banner message={t(`errors.api.${code}`)} actions={actions} />;
}
