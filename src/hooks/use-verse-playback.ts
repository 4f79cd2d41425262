import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Verse } from '@/domain/verse';
import { showToast } from '@/stores/toast';

import { VERSE_AUDIO_ASSETS } from '../../assets/verses/audio-assets';
import { useServices } from './use-runtime';

interface VersePlayback {
    isPlaying: boolean;
    togglePlayback(): void;
}

/** Playback stops when the screen loses focus. */
export function useVersePlayback({ audioFile }: Verse): VersePlayback {
    const { t } = useTranslation();
    const { audio } = useServices();
    const [isPlaying, setIsPlaying] = useState(false);

    useEffect(() => {
        if (!isPlaying) return;
        const controller = new AbortController();
        const { signal } = controller;
        audio
            .playAsset(VERSE_AUDIO_ASSETS[audioFile], { signal })
            .catch(() => showToast(t('verse.playbackFailed')))
            .finally(() => {
                if (!signal.aborted) setIsPlaying(false);
            });
        return () => controller.abort();
    }, [audio, audioFile, isPlaying, t]);

    useFocusEffect(useCallback(() => () => setIsPlaying(false), []));

    return { isPlaying, togglePlayback: () => setIsPlaying(!isPlaying) };
}
