import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { loadMediaUrl } from '@/crud/media';
import { useSession } from '@/hooks/use-session';

interface MediaImageProps {
    path: string;
    contentFit?: 'cover' | 'contain';
    /** Shown if the image cannot be loaded. */
    fallback?: ReactNode;
}

export function useMediaUrl(path: string): UseQueryResult<string> {
    const session = useSession();
    return useQuery({
        queryKey: ['mediaUrl', path],
        queryFn: () => loadMediaUrl(session, path),
        staleTime: Infinity,
    });
}

/** Fills its parent with an image from the media store. */
export function MediaImage({
    path,
    contentFit = 'cover',
    fallback,
}: MediaImageProps): ReactElement {
    const { data: uri, isError } = useMediaUrl(path);
    if (!uri) return <>{isError && fallback}</>;

    // The media store purges withdrawn images from its own disk cache, so there must be no second.
    return (
        <Image
            source={{ uri }}
            recyclingKey={path}
            cachePolicy="memory"
            contentFit={contentFit}
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
        />
    );
}
