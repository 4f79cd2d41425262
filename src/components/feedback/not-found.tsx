import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../buttons/button';
import { StackHeader } from '../layout/headers';
import { Screen } from '../layout/screen';
import { StateMessage } from './state-message';

export function NotFound({ title, message }: { title: string; message: string }): ReactElement {
    const { t } = useTranslation();

    return (
        <Screen
            header={<StackHeader />}
            footer={<Button label={t('common.goHome')} onPress={() => router.dismissTo('/')} />}
        >
            <StateMessage icon={SearchX} title={title} message={message} />
        </Screen>
    );
}

export function WorkoutNotFound(): ReactElement {
    const { t } = useTranslation();

    return <NotFound title={t('summary.notFound.title')} message={t('summary.notFound.message')} />;
}
