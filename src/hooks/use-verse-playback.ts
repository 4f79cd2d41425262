import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Verse } from '@/domain/verse';
import { showToast } from '@/stores/toast';

import { VERSE_AUDIO_ASSETS } from '../../assets/verses/audio-assets';
import { useServices } from './use-runtime';

/** Only `requested` playback is audible on a muted phone. */
export type PlaybackState = 'stopped' | 'requested' | 'automatic';

interface VersePlayback {
    isPlaying: boolean;
    togglePlayback(): void;
}

/** Playback stops when the screen loses focus. */
export function useVersePlayback(
    { audioFile }: Verse,
    initialState: PlaybackState = 'stopped',
): VersePlayback {
    const { t } = useTranslation();
    const { audio } = useServices();
    const [state, setState] = useState(initialState);
    const isPlaying = state !== 'stopped';

    useEffect(() => {
        if (state === 'stopped') return;
        const controller = new AbortController();
        const { signal } = controller;
        audio
            .playAsset(VERSE_AUDIO_ASSETS[audioFile], {
                signal,
                respectsSilentMode: state === 'automatic',
            })
            .catch(() => showToast(t('verse.playbackFailed')))
            .finally(() => {
                if (!signal.aborted) setState('stopped');
            });
        return () => controller.abort();
    }, [audio, audioFile, state, t]);

    useFocusEffect(useCallback(() => () => setState('stopped'), []));

    return { isPlaying, togglePlayback: () => setState(isPlaying ? 'stopped' : 'requested') };
}
