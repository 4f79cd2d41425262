import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import type { Verse } from '@/domain/verse';
import { type PlaybackState, useVersePlayback } from '@/hooks/use-verse-playback';

import { IconCircle } from '../primitives/icon-circle';
import { Pressable } from '../primitives/pressable';
import { Column } from '../primitives/stack';
import { Text } from '../primitives/text';
import { Logo } from './logo';

const MAX_LARGE_TEXT_LENGTH = 130;

interface VerseDisplayProps {
    title: string;
    verse: Verse;
    initialPlayback?: PlaybackState;
}

/** A verse that fills a `BrandScreen`, with its listen button. */
export function VerseDisplay({ title, verse, initialPlayback }: VerseDisplayProps): ReactElement {
    const { t } = useTranslation();
    const { isPlaying, togglePlayback } = useVersePlayback(verse, initialPlayback);

    return (
        <Column gap={5} align="center" justify="center" style={styles.container}>
            <Logo size={52} />
            <Text role="heading" variant="overline" color="accentText" align="center">
                {title}
            </Text>
            <Text
                variant={
                    verse.text.length > MAX_LARGE_TEXT_LENGTH ? 'scriptureMedium' : 'scriptureLarge'
                }
                align="center"
            >
                {verse.text}
            </Text>
            <Text color="textMuted">{verse.reference}</Text>
            <Pressable
                aria-label={t(isPlaying ? 'verse.stop' : 'verse.listen')}
                onPress={togglePlayback}
                style={styles.listenButton}
            >
                <IconCircle icon={isPlaying ? Square : Play} diameter={58} isFilled />
            </Pressable>
        </Column>
    );
}

const styles = StyleSheet.create((theme) => ({
    container: { flexGrow: 1, paddingHorizontal: theme.getSpacing(3) },
    listenButton: {
        borderWidth: 2,
        borderColor: theme.colors.accent,
        borderRadius: theme.radius.pill,
    },
}));
