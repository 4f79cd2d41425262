import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/layout/card';
import { IconCircle } from '@/components/primitives/icon-circle';
import { Pressable } from '@/components/primitives/pressable';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { useRecorderState } from '@/hooks/use-recorder';

export function StartCard(): ReactElement | null {
    const { t } = useTranslation();
    const hasRecording = useRecorderState((state) => state.recording !== null);
    if (hasRecording) return null;

    return (
        <Pressable onPress={() => router.navigate('/record')}>
            <Card fill="accent">
                <Row gap={3}>
                    <Column isFlexible>
                        <Text variant="heading" color="onAccent">
                            {t('home.start.title')}
                        </Text>
                        <Text variant="caption" color="onAccent">
                            {t('home.start.description')}
                        </Text>
                    </Column>
                    <IconCircle icon={Play} diameter={52} fill="onAccent" color="accent" isFilled />
                </Row>
            </Card>
        </Pressable>
    );
}
