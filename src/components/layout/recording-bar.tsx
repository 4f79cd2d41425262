import { router } from 'expo-router';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { useRecorderState, useRecording } from '@/hooks/use-recorder';
import { SessionContext } from '@/hooks/use-session';
import { useSettings } from '@/hooks/use-settings';
import { formatDistanceAndTime } from '@/locale/measurements';

import { Icon } from '../primitives/icon';
import { Pressable } from '../primitives/pressable';
import { Column } from '../primitives/stack';
import { Text } from '../primitives/text';
import { WORKOUT_TYPE_ICONS } from '../workout/type-icons';

/** The bar is fixed on every screen, so it stays two lines high. */
const MAX_FONT_SCALE = 1.25;

/** Leads back to the recording in progress. Renders nothing when there is none. */
export function RecordingBar(): ReactElement | null {
    return use(SessionContext) && <SessionRecordingBar />;
}

function SessionRecordingBar(): ReactElement | null {
    const hasRecording = useRecorderState((state) => state.recording !== null);
    return hasRecording ? <RecordingLink /> : null;
}

function RecordingTotals(): ReactElement {
    const { units } = useSettings();
    const totals = useRecording(({ stats }) => formatDistanceAndTime(stats, units));

    return (
        <Text
            variant="bodyStrong"
            color="onAccent"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.totals}
        >
            {totals}
        </Text>
    );
}

function RecordingLink(): ReactElement {
    const { t } = useTranslation();
    const type = useRecording((recording) => recording.type);
    const status = useRecording((recording) => recording.status);

    return (
        <Pressable
            aria-label={t('record.bar', { type: t(`workout.typeNoun.${type}`) })}
            onPress={() => router.navigate('/record', { dangerouslySingular: true })}
            style={styles.bar}
        >
            <Icon icon={WORKOUT_TYPE_ICONS[type]} color="onAccent" />
            <Column isFlexible>
                <Text variant="caption" color="onAccent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                    {t(`record.status.${status}`)}
                </Text>
                <RecordingTotals />
            </Column>
            <Icon icon={ChevronUp} color="onAccent" />
        </Pressable>
    );
}

const styles = StyleSheet.create((theme) => ({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.getSpacing(3),
        marginHorizontal: theme.getSpacing(4),
        marginVertical: theme.getSpacing(2),
        paddingHorizontal: theme.getSpacing(5),
        paddingVertical: theme.getSpacing(1.5),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.accent,
    },
    totals: { fontVariant: ['tabular-nums'] },
}));
