import { router } from 'expo-router';
import Square from 'lucide-react-native/icons/square';
import Volume from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Card } from '@/components/layout/card';
import { Icon } from '@/components/primitives/icon';
import { Pressable } from '@/components/primitives/pressable';
import { Text } from '@/components/primitives/text';
import type { LocalDate } from '@/domain/dates';
import { getVerseForDate } from '@/domain/verse';
import { useVersePlayback } from '@/hooks/use-verse-playback';

export function VerseCard({ today }: { today: LocalDate }): ReactElement {
    const { t } = useTranslation();
    const verse = getVerseForDate(today);
    const { isPlaying, togglePlayback } = useVersePlayback(verse);

    return (
        <View>
            <Pressable onPress={() => router.navigate('/verse')}>
                <Card>
                    <Text variant="overline" color="accentText" style={styles.title}>
                        {t('verse.title')}
                    </Text>
                    <Text variant="scripture">{verse.text}</Text>
                    <Text variant="caption" color="textMuted">
                        {verse.reference}
                    </Text>
                </Card>
            </Pressable>
            <Pressable
                aria-label={t(isPlaying ? 'verse.stop' : 'verse.listen')}
                onPress={togglePlayback}
                style={styles.listenButton}
            >
                {isPlaying ? (
                    <Icon icon={Square} color="accentText" size={16} isFilled />
                ) : (
                    <Icon icon={Volume} color="textMuted" />
                )}
            </Pressable>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    title: { marginRight: theme.getSpacing(8) },
    listenButton: {
        position: 'absolute',
        top: theme.getSpacing(1),
        right: theme.getSpacing(2),
        width: theme.size.touchTarget,
        height: theme.size.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
    },
}));
