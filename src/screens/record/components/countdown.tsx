import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { BrandScreen } from '@/components/brand/brand-screen';
import { Button } from '@/components/buttons/button';
import { Column } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import type { WorkoutType } from '@/domain/schema';
import { useEntryProgress } from '@/hooks/use-entry-progress';
import { useSession } from '@/hooks/use-session';
import { showToast } from '@/stores/toast';

const COUNTDOWN_SEC = 3;
const DIGIT_ANIMATION_MS = 250;

function CountdownDigit({ remainingSec }: { remainingSec: number }): ReactElement {
    const progress = useEntryProgress(DIGIT_ANIMATION_MS);
    const animatedStyle = useAnimatedStyle(() => ({
        opacity: progress.get(),
        transform: [{ scale: 1.5 - 0.5 * progress.get() }],
    }));

    return (
        <Animated.View style={animatedStyle}>
            <Text role="timer" aria-live="assertive" variant="numberLive" color="accent">
                {remainingSec}
            </Text>
        </Animated.View>
    );
}

interface CountdownProps {
    type: WorkoutType;
    onCancel(): void;
}

export function Countdown({ type, onCancel }: CountdownProps): ReactElement {
    const { t } = useTranslation();
    const { recorder, services } = useSession();
    const [remainingSec, setRemainingSec] = useState(COUNTDOWN_SEC);

    function startRecording(): void {
        services.haptics.playPattern('success');
        recorder.startRecording({ type }).catch(() => {
            showToast(t('record.startFailed'));
            onCancel();
        });
    }

    const advanceCountdown = useEffectEvent(() =>
        remainingSec > 1 ? setRemainingSec(remainingSec - 1) : startRecording(),
    );

    useEffect(() => {
        services.haptics.playPattern('selection');
        const timer = setTimeout(() => advanceCountdown(), 1000);
        return () => clearTimeout(timer);
    }, [remainingSec, services]);

    return (
        <BrandScreen
            footer={
                <>
                    <Button label={t('record.startNow')} onPress={startRecording} />
                    <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
                </>
            }
        >
            <Column isFlexible gap={2} align="center" justify="center">
                <Text variant="overline" color="accent">
                    {t(`workout.type.${type}`)}
                </Text>
                <CountdownDigit key={remainingSec} remainingSec={remainingSec} />
            </Column>
        </BrandScreen>
    );
}
