import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { BrandScreen } from '@/components/brand/brand-screen';
import { Button } from '@/components/buttons/button';
import { Column } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { useEntryProgress } from '@/hooks/use-entry-progress';
import { useSession } from '@/hooks/use-session';
import type { Countdown } from '@/recording';
import { showToast } from '@/stores/toast';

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

export function StartCountdown({
    countdown: { options, remainingSec },
}: {
    countdown: Countdown;
}): ReactElement {
    const { t } = useTranslation();
    const { recorder, services } = useSession();

    useEffect(() => services.haptics.playPattern('impact'), [remainingSec, services]);

    function startRecording(): void {
        recorder.startRecording(options).catch(() => showToast(t('record.startFailed')));
    }

    return (
        <BrandScreen
            footer={
                <>
                    <Button label={t('record.startNow')} onPress={startRecording} />
                    <Button
                        label={t('common.cancel')}
                        variant="secondary"
                        onPress={() => recorder.cancelCountdown()}
                    />
                </>
            }
        >
            <Column isFlexible gap={2} align="center" justify="center">
                <Text variant="overline" color="accent">
                    {t(`workout.type.${options.type}`)}
                </Text>
                <CountdownDigit key={remainingSec} remainingSec={remainingSec} />
            </Column>
        </BrandScreen>
    );
}
