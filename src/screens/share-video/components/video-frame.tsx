import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BrandGradient } from '@/components/brand/brand-screen';
import { Logo } from '@/components/brand/logo';
import { MediaImage } from '@/components/community/media-image';
import { Icon } from '@/components/primitives/icon';
import { Column, Row } from '@/components/primitives/stack';
import { WORKOUT_TYPE_ICONS } from '@/components/workout/type-icons';
import { getVerseForDate, type Verse } from '@/domain/verse';
import { darkColors } from '@/theme/colors';
import { ColorsContext } from '@/theme/colors-context';

import type { VideoContent } from '../video-content';
import { VideoFigures } from './video-figures';
import { VideoRoute } from './video-route';
import { VideoText } from './video-text';

/** The frame is laid out at this size, then scaled. */
const LAYOUT_SIZE = { width: 360, height: 640 };
/** Short-video apps cover the top, the right edge and the bottom with their own controls. */
const SAFE_INSETS = { top: 72, right: 56, bottom: 124, left: 28 };
const STAGE_SIZE = { width: LAYOUT_SIZE.width - SAFE_INSETS.left - SAFE_INSETS.right, height: 232 };
const MAX_LARGE_VERSE_LENGTH = 110;
const MAX_MEDIUM_VERSE_LENGTH = 190;

/** Rises smoothly from 0 to 1 while `progress` goes from `start` to `end`. */
function getPhase(progress: number, start: number, end: number): number {
    const fraction = Math.min(1, Math.max(0, (progress - start) / (end - start)));
    return (1 - Math.cos(Math.PI * fraction)) / 2;
}

function VideoVerse({
    verse: { text, reference },
    opacity,
}: {
    verse: Verse;
    opacity: number;
}): ReactElement {
    return (
        <Column gap={2} justify="center" style={[StyleSheet.absoluteFill, { opacity }]}>
            <VideoText
                variant={text.length > MAX_LARGE_VERSE_LENGTH ? 'scripture' : 'scriptureMedium'}
                style={text.length > MAX_MEDIUM_VERSE_LENGTH && styles.longVerse}
            >
                {text}
            </VideoText>
            <VideoText variant="captionStrong" color="accent">
                {reference}
            </VideoText>
        </Column>
    );
}

interface VideoFrameProps {
    content: VideoContent;
    /** From 0 at the first frame to 1 at the last. */
    progress: number;
    /** The frame takes the largest 9:16 area that fits. */
    maxSize: { width: number; height: number };
}

/** One frame of the video. The preview and the recording both render it. */
export function VideoFrame({ content, progress, maxSize }: VideoFrameProps): ReactElement {
    const { t } = useTranslation();
    const { workout, backgroundPath } = content;
    const scale = Math.min(maxSize.width / LAYOUT_SIZE.width, maxSize.height / LAYOUT_SIZE.height);
    const drawPhase = getPhase(progress, 0, 0.5);
    const stageOpacity = content.showsVerse ? 1 - 0.88 * getPhase(progress, 0.54, 0.6) : 1;

    return (
        <ColorsContext value={darkColors}>
            <View
                accessible
                role="img"
                aria-label={t('video.preview', { title: workout.title })}
                style={[
                    styles.frame,
                    { width: LAYOUT_SIZE.width * scale, height: LAYOUT_SIZE.height * scale },
                ]}
            >
                <View style={[LAYOUT_SIZE, { transform: [{ scale }] }]}>
                    <BrandGradient />
                    {backgroundPath !== null && (
                        <>
                            <MediaImage path={backgroundPath} />
                            <View style={[StyleSheet.absoluteFill, styles.scrim]} />
                        </>
                    )}
                    <Column justify="space-between" style={styles.safeArea}>
                        <VideoText variant="heading" numberOfLines={2}>
                            {workout.title}
                        </VideoText>
                        <View style={STAGE_SIZE}>
                            <Column isFlexible justify="center" style={{ opacity: stageOpacity }}>
                                {content.showsRoute && workout.normalizedRoute.length > 0 ? (
                                    <VideoRoute
                                        lines={workout.normalizedRoute}
                                        size={STAGE_SIZE}
                                        fraction={drawPhase}
                                    />
                                ) : (
                                    <Icon
                                        icon={WORKOUT_TYPE_ICONS[workout.type]}
                                        color="accent"
                                        size={140}
                                    />
                                )}
                            </Column>
                            {content.showsVerse && (
                                <VideoVerse
                                    verse={getVerseForDate(workout.localDate)}
                                    opacity={getPhase(progress, 0.58, 0.66)}
                                />
                            )}
                        </View>
                        <VideoFigures content={content} fraction={drawPhase} />
                        <Row gap={1.5} style={{ opacity: getPhase(progress, 0.66, 0.74) }}>
                            <Logo size={24} />
                            <VideoText variant="subheading">{t('common.appName')}</VideoText>
                        </Row>
                    </Column>
                </View>
            </View>
        </ColorsContext>
    );
}

const styles = StyleSheet.create({
    frame: {
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        backgroundColor: darkColors.background,
    },
    scrim: { opacity: 0.6, backgroundColor: darkColors.background },
    safeArea: { position: 'absolute', ...SAFE_INSETS },
    longVerse: { fontSize: 17, lineHeight: 22 },
});
