import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { IconCircle, type IconCircleProps } from '@/components/primitives/icon-circle';
import { Pressable } from '@/components/primitives/pressable';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';

const MAIN_DIAMETER = 88;
const SIDE_DIAMETER = 60;

export interface RecordingActions {
    pauseRecording(): void;
    resumeRecording(): void;
    finishRecording(): void;
    skipSegment(): void;
    requestDiscard(): void;
}

interface RoundControlProps extends IconCircleProps {
    label: string;
    onPress(): void;
}

export function RoundControl({ label, onPress, ...circleProps }: RoundControlProps): ReactElement {
    return (
        <Pressable onPress={onPress} style={styles.control}>
            <IconCircle diameter={SIDE_DIAMETER} {...circleProps} />
            <Text
                variant="captionStrong"
                color="textMuted"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.4}
            >
                {label}
            </Text>
        </Pressable>
    );
}

interface RecordingControlsProps {
    isPaused: boolean;
    actions: RecordingActions;
    /** Shown on the two sides of Pause. */
    leftControl?: ReactNode;
    rightControl?: ReactNode;
}

/** Finish and Discard appear only while paused, so one accidental touch cannot end a recording. */
export function RecordingControls({
    isPaused,
    actions,
    leftControl,
    rightControl,
}: RecordingControlsProps): ReactElement {
    const { t } = useTranslation();

    if (!isPaused) {
        return (
            <Row justify="space-evenly">
                <Column isFlexible>{leftControl}</Column>
                <RoundControl
                    label={t('record.pause')}
                    icon={Pause}
                    diameter={MAIN_DIAMETER}
                    fill="text"
                    color="background"
                    isFilled
                    onPress={actions.pauseRecording}
                />
                <Column isFlexible>{rightControl}</Column>
            </Row>
        );
    }

    return (
        <Row justify="space-evenly">
            <RoundControl
                label={t('record.discard')}
                icon={Trash}
                color="danger"
                onPress={actions.requestDiscard}
            />
            <RoundControl
                label={t('record.resume')}
                icon={Play}
                diameter={MAIN_DIAMETER}
                fill="accent"
                color="onAccent"
                isFilled
                onPress={actions.resumeRecording}
            />
            <RoundControl
                label={t('record.finish')}
                icon={Flag}
                fill="text"
                color="background"
                isFilled
                onPress={actions.finishRecording}
            />
        </Row>
    );
}

const styles = StyleSheet.create((theme) => ({
    control: { minWidth: MAIN_DIAMETER, alignItems: 'center', gap: theme.getSpacing(1.5) },
}));
