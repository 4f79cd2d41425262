import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionActions } from '@/components/feedback/permission-actions';
import { StateMessage } from '@/components/feedback/state-message';
import { StackHeader } from '@/components/layout/headers';
import { Screen } from '@/components/layout/screen';
import { useServices } from '@/hooks/use-runtime';

import type { BlockingPermission } from '../hooks/use-location-guard';

interface LocationExplanationProps {
    permission: BlockingPermission;
    onDismiss(): void;
}

export function LocationExplanation({
    permission,
    onDismiss,
}: LocationExplanationProps): ReactElement {
    const { t } = useTranslation();
    const { system } = useServices();

    return (
        <Screen
            hasRecordingBar={false}
            header={<StackHeader title={t('record.title')} backButton="close" />}
            footer={
                <PermissionActions
                    onOpenSettings={() =>
                        permission === 'disabled'
                            ? system.openLocationSettings()
                            : system.openAppSettings()
                    }
                    onDismiss={onDismiss}
                />
            }
        >
            <StateMessage
                icon={MapPinOff}
                title={t(`record.permission.${permission}.title`)}
                message={t(`record.permission.${permission}.message`)}
            />
        </Screen>
    );
}
