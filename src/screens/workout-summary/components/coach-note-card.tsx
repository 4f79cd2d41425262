import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { Spinner } from '@/components/feedback/spinner';
import { Card } from '@/components/layout/card';
import { Icon } from '@/components/primitives/icon';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';

import { useCoachNote } from '../hooks/use-coach-note';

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
            {state === 'failed' && (
                <Button
                    label={t('common.retry')}
                    variant="secondary"
                    isCompact
                    onPress={requestNote}
                />
            )}
            {state === 'unrequested' && (
                <Button
                    label={t('coaching.note.request')}
                    variant="secondary"
                    isCompact
                    onPress={requestNote}
                />
            )}
            {state === 'locked' && (
                <Button
                    label={t('plans.calendar.renew')}
                    variant="secondary"
                    isCompact
                    onPress={() => router.navigate('/paywall')}
                />
            )}
        </Card>
    );
}
