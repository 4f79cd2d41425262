import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Spinner } from '@/components/feedback/spinner';
import { ListGroup, ListRow } from '@/components/layout/list';
import { isStravaUploadQueued, sendToStrava } from '@/crud/strava';
import type { Workout } from '@/domain/schema';
import { useAccountWrite } from '@/hooks/use-account-write';
import { useIsOnline } from '@/hooks/use-runtime';
import { useSession, useSyncState } from '@/hooks/use-session';
import { useEntitlement } from '@/hooks/use-subscription';

const ACTIVITIES_URL = 'https://www.strava.com/activities';

function RevocationNotice(): ReactElement {
    const { t } = useTranslation();

    return (
        <ListGroup>
            <ListRow
                icon={CircleAlert}
                iconColor="accentText"
                label={t('connections.strava.revocation.title')}
                onPress={() => router.push('/settings')}
            />
        </ListGroup>
    );
}

export function StravaUpload({ workout }: { workout: Workout }): ReactElement | null {
    const { t } = useTranslation();
    const session = useSession();
    const entitlement = useEntitlement();
    const isOnline = useIsOnline();
    const isQueued = useSyncState(() => isStravaUploadQueued(session, workout.id));
    const sendWorkout = useAccountWrite(sendToStrava);
    const status = isQueued ? 'pending' : workout.stravaStatus;
    if (!entitlement?.stravaLinked && status !== 'done')
        return entitlement?.stravaRevoked ? <RevocationNotice /> : null;

    const label = t(`connections.strava.upload.${status}`);

    return (
        <ListGroup>
            {status === 'none' && (
                <ListRow
                    icon={Upload}
                    label={label}
                    description={t('connections.strava.privacy')}
                    onPress={() => sendWorkout(workout.id)}
                />
            )}
            {status === 'pending' && isOnline && (
                <ListRow icon={Upload} label={label} accessory={<Spinner />} />
            )}
            {status === 'pending' && !isOnline && (
                <ListRow icon={Upload} label={t('connections.strava.upload.offline')} />
            )}
            {status === 'done' && (
                <ListRow
                    icon={ExternalLink}
                    label={label}
                    onPress={() => router.navigate(`${ACTIVITIES_URL}/${workout.stravaActivityId}`)}
                />
            )}
            {status === 'failed' && (
                <ListRow
                    icon={CircleAlert}
                    iconColor="danger"
                    label={label}
                    value={t('common.retry')}
                    valueColor="accentText"
                    accessory={null}
                    onPress={() => sendWorkout(workout.id)}
                />
            )}
        </ListGroup>
    );
}
