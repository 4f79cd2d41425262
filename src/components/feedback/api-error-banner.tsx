import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, type ApiErrorCode } from '@/api';
import { i18n } from '@/locale';
import { SignInStorageError } from '@/session/sign-in';

import { Banner } from './banner';

/** For the other codes, the same request would fail again. */
const RETRYABLE_CODES: ApiErrorCode[] = ['offline', 'timeout', 'unknown'];

function getErrorCode(error: Error): ApiErrorCode {
    return error instanceof ApiError ? error.code : 'unknown';
}

export function getApiErrorMessage(error: Error): string {
    if (error instanceof SignInStorageError) return i18n.t('errors.saveFailed');
    return i18n.t(`errors.api.${getErrorCode(error)}`);
}

interface ApiErrorBannerProps {
    error: Error | null;
    onRetry(): void;
}

export function ApiErrorBanner({ error, onRetry }: ApiErrorBannerProps): ReactElement | null {
    const { t } = useTranslation();
    if (!error) return null;

    const actions = RETRYABLE_CODES.includes(getErrorCode(error))
        ? [{ label: t('common.retry'), onPress: onRetry }]
        : [];

    return <Banner message={getApiErrorMessage(error)} actions={actions} />;
}
