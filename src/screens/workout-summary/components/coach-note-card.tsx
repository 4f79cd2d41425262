import { router } from 'expo-router';
import type { ParseKeys } from 'i18next';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { Spinner } from '@/components/feedback/spinner';
import { Card } from '@/components/layout/card';
import { Icon } from '@/components/primitives/icon';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';

import { type CoachNoteState, useCoachNote } from '../hooks/use-coach-note';

const ACTION_KEYS: Partial<Record<CoachNoteState, ParseKeys>> = {
    failed: 'common.retry',
    refused: 'common.retry',
    unrequested: 'coaching.note.request',
    locked: 'plans.calendar.renew',
};

function StatusRow({ message, children }: { message: string; children: ReactNode }): ReactElement {
    return (
        <Row gap={3}>
            {children}
            <Column isFlexible>
                <Text aria-live="polite" color="textMuted">
                    {message}
                </Text>
            </Column>
        </Row>
    );
}

export function CoachNoteCard({ workoutId }: { workoutId: string }): ReactElement {
    const { t } = useTranslation();
    const { state, text, requestNote } = useCoachNote(workoutId);
    const actionKey = ACTION_KEYS[state];

    return (
        <Card>
            <Text role="heading" variant="overline" color="accentText">
                {t('coaching.note.title')}
            </Text>
            {state === 'ready' ? (
                <Text selectable>{text}</Text>
            ) : (
                <StatusRow message={t(`coaching.note.${state}`)}>
                    {state === 'pending' && <Spinner />}
                    {state === 'offline' && <Icon icon={CloudOff} color="textMuted" />}
                </StatusRow>
            )}
            {actionKey && (
                <Button
                    label={t(actionKey)}
                    variant="secondary"
                    isCompact
                    onPress={state === 'locked' ? () => router.navigate('/paywall') : requestNote}
                />
            )}
        </Card>
    );
}
