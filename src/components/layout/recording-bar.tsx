import { router } from 'expo-router';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { useRecorderState } from '@/hooks/use-recorder';
import { SessionContext } from '@/hooks/use-session';
import { useSettings } from '@/hooks/use-settings';
import { formatDistanceAndTime } from '@/locale/measurements';
import type { Recording } from '@/recording';

import { Icon } from '../primitives/icon';
import { Pressable } from '../primitives/pressable';
import { Text } from '../primitives/text';
import { WORKOUT_TYPE_ICONS } from '../workout/type-icons';

/** Leads back to the recording in progress. Renders nothing when there is none. */
export function RecordingBar(): ReactElement | null {
    return use(SessionContext) && <SessionRecordingBar />;
}

function SessionRecordingBar(): ReactElement | null {
    const recording = useRecorderState((state) => state.recording);

    return recording && <RecordingLink recording={recording} />;
}

function RecordingLink({ recording }: { recording: Recording }): ReactElement {
    const { t } = useTranslation();
    const { units } = useSettings();

    return (
        <Pressable
            aria-label={t('record.bar', { type: t(`workout.typeNoun.${recording.type}`) })}
            onPress={() => router.navigate('/record', { dangerouslySingular: true })}
            style={styles.bar}
        >
            <Icon icon={WORKOUT_TYPE_ICONS[recording.type]} color="onAccent" />
            <Text variant="bodyStrong" color="onAccent" numberOfLines={1} style={styles.status}>
                {t(`record.status.${recording.status}`)}
            </Text>
            <Text
                variant="bodyStrong"
                color="onAccent"
                maxFontSizeMultiplier={1.3}
                style={styles.totals}
            >
                {formatDistanceAndTime(recording.stats, units)}
            </Text>
            <Icon icon={ChevronUp} color="onAccent" />
        </Pressable>
    );
}

const styles = StyleSheet.create((theme) => ({
    bar: {
        minHeight: theme.getSpacing(12),
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.getSpacing(2),
        marginHorizontal: theme.getSpacing(4),
        marginVertical: theme.getSpacing(2),
        paddingHorizontal: theme.getSpacing(4),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.accent,
    },
    status: { flex: 1 },
    totals: { fontVariant: ['tabular-nums'] },
}));
