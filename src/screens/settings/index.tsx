import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/layout/headers';
import { ListGroup } from '@/components/layout/list';
import { Screen } from '@/components/layout/screen';
import { HeartRateSensorRow } from '@/components/workout/heart-rate-sensor-row';

import { SignOutRow } from './components/sign-out-row';

export function SettingsScreen(): ReactElement {
    const { t } = useTranslation();

    return (
        <Screen header={<StackHeader title={t('settings.title')} />}>
            <ListGroup>
                <HeartRateSensorRow />
            </ListGroup>
            <ListGroup>
                <SignOutRow />
            </ListGroup>
        </Screen>
    );
}
