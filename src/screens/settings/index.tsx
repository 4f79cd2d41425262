import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Gauge from 'lucide-react-native/icons/gauge';
import Headphones from 'lucide-react-native/icons/headphones';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/layout/headers';
import { ListGroup, ListRow } from '@/components/layout/list';
import { Screen } from '@/components/layout/screen';
import { HeartRateSensorRow } from '@/components/workout/heart-rate-sensor-row';
import { useHasReminder } from '@/hooks/use-device-preferences';
import { useMaxHr } from '@/hooks/use-settings';
import { describeHeartRate, formatMeasurement } from '@/locale/measurements';

import { ConnectionList } from './components/connection-list';
import { ExportRow } from './components/export-row';
import { PreferenceList } from './components/preference-list';
import { SignOutRow } from './components/sign-out-row';
import { RestoreRow, SubscriptionRow } from './components/subscription-rows';

export function SettingsScreen(): ReactElement {
    const { t } = useTranslation();
    const maxHr = useMaxHr();
    const hasReminder = useHasReminder();

    return (
        <Screen header={<StackHeader title={t('settings.title')} />}>
            <PreferenceList />
            <ListGroup>
                <ListRow
                    icon={Gauge}
                    label={t('settings.maxHr.title')}
                    value={formatMeasurement(describeHeartRate(maxHr))}
                    onPress={() => router.navigate('/settings/max-heart-rate')}
                />
                <HeartRateSensorRow />
                <ListRow
                    icon={Headphones}
                    label={t('coaching.settings.title')}
                    onPress={() => router.navigate('/settings/audio-cues')}
                />
                <ListRow
                    icon={Bell}
                    label={t('settings.reminders.title')}
                    value={t(hasReminder ? 'common.on' : 'common.off')}
                    onPress={() => router.navigate('/settings/reminders')}
                />
            </ListGroup>
            <ConnectionList />
            <ListGroup>
                <SubscriptionRow />
                <RestoreRow />
                <ExportRow />
                <ListRow
                    icon={Ban}
                    label={t('community.block.list')}
                    onPress={() => router.navigate('/settings/blocked')}
                />
                <ListRow
                    icon={Info}
                    label={t('settings.about.title')}
                    onPress={() => router.navigate('/settings/about')}
                />
            </ListGroup>
            <ListGroup>
                <SignOutRow />
                <ListRow
                    icon={Trash}
                    label={t('connections.deletion.title')}
                    isDestructive
                    onPress={() => router.navigate('/settings/delete-account')}
                />
            </ListGroup>
        </Screen>
    );
}
