import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { PillButton } from '@/components/buttons/pill-button';
import { Column, Row } from '@/components/primitives/stack';
import { createSharedWorkoutQuery } from '@/crud/community';
import { useLiveQuery } from '@/hooks/use-live-query';

import type { VideoContent, VideoSwitches } from '../video-content';

interface VideoOptionsProps {
    content: VideoContent;
    onChange(patch: Partial<VideoContent>): void;
}

export function VideoOptions({ content, onChange }: VideoOptionsProps): ReactElement {
    const { t } = useTranslation();
    const { workout } = content;
    const photos = useLiveQuery(createSharedWorkoutQuery, workout.id).value?.photos ?? [];
    const switchNames: (keyof VideoSwitches)[] = ['showsVerse'];
    if (workout.normalizedRoute.length > 0) switchNames.unshift('showsRoute');
    if (workout.avgHr !== null) switchNames.push('showsHeartRate');

    return (
        <Column>
            <Row justify="center" style={styles.pills}>
                {switchNames.map((name) => (
                    <PillButton
                        key={name}
                        role="switch"
                        aria-checked={content[name]}
                        label={t(`video.option.${name}`)}
                        icon={content[name] ? Check : undefined}
                        onPress={() => onChange({ [name]: !content[name] })}
                    />
                ))}
            </Row>
            {photos.length > 0 && (
                <Row
                    role="radiogroup"
                    aria-label={t('video.background.label')}
                    justify="center"
                    style={styles.pills}
                >
                    {[null, ...photos.map(({ path }) => path)].map((backgroundPath, number) => (
                        <PillButton
                            key={number}
                            role="radio"
                            aria-checked={backgroundPath === content.backgroundPath}
                            label={
                                backgroundPath
                                    ? t('video.background.photo', { number })
                                    : t('video.background.none')
                            }
                            variant={
                                backgroundPath === content.backgroundPath ? 'secondary' : 'plain'
                            }
                            onPress={() => onChange({ backgroundPath })}
                        />
                    ))}
                </Row>
            )}
        </Column>
    );
}

const styles = StyleSheet.create((theme) => ({
    pills: { flexWrap: 'wrap', columnGap: theme.getSpacing(2) },
}));
