import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanWorkoutStatus } from '@/domain/schema';

import { Icon } from '../primitives/icon';
import { Row } from '../primitives/stack';
import { Text } from '../primitives/text';

export function StatusLabel({ status }: { status: PlanWorkoutStatus }): ReactElement | null {
    const { t } = useTranslation();
    if (status === 'scheduled') return null;

    return (
        <Row gap={1}>
            {status === 'done' && <Icon icon={Check} color="success" size={16} />}
            <Text
                variant="captionStrong"
                color={status === 'done' ? 'success' : 'textMuted'}
                maxFontSizeMultiplier={1.4}
            >
                {t(`plans.status.${status}`)}
            </Text>
        </Row>
    );
}
