import { useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import ImageOff from 'lucide-react-native/icons/image-off';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { IconButton } from '@/components/buttons/icon-button';
import { Banner } from '@/components/feedback/banner';
import { WorkoutNotFound } from '@/components/feedback/not-found';
import { PermissionActions } from '@/components/feedback/permission-actions';
import { StateMessage } from '@/components/feedback/state-message';
import { StackHeader } from '@/components/layout/headers';
import { Screen } from '@/components/layout/screen';
import type { Workout } from '@/domain/schema';
import { useServices } from '@/hooks/use-runtime';
import { useSettings } from '@/hooks/use-settings';
import { useStoredWorkout } from '@/hooks/use-workouts';

import { VideoOptions } from './components/video-options';
import { VideoPreview } from './components/video-preview';
import { VideoRecording } from './components/video-recording';
import { useVideoExport } from './use-video-export';
import type { VideoContent } from './video-content';

const DEFAULT_OPTIONS = {
    showsRoute: true,
    showsVerse: true,
    showsHeartRate: false,
    backgroundPath: null,
};

function ShareVideo({ workout }: { workout: Workout }): ReactElement {
    const { t } = useTranslation();
    const { system } = useServices();
    const { units } = useSettings();
    const [options, setOptions] = useState<Partial<VideoContent>>({});
    const { status, startExport, retryExport, deliverVideo, reportFailure, resetExport } =
        useVideoExport();
    const content = { ...DEFAULT_OPTIONS, ...options, workout, units };

    if (status === 'recording')
        return (
            <VideoRecording
                content={content}
                onSuccess={deliverVideo}
                onError={reportFailure}
                onCancel={resetExport}
            />
        );

    if (status === 'denied') {
        return (
            <Screen
                header={<StackHeader title={t('video.title')} backButton="close" />}
                footer={
                    <PermissionActions
                        onOpenSettings={() => system.openAppSettings()}
                        onDismiss={resetExport}
                    />
                }
            >
                <StateMessage
                    icon={ImageOff}
                    title={t('video.denied.title')}
                    message={t('video.denied.message')}
                />
            </Screen>
        );
    }

    return (
        <Screen
            header={
                <StackHeader
                    title={t('video.title')}
                    backButton="close"
                    action={
                        <IconButton
                            icon={Share}
                            label={t('video.share')}
                            isDisabled={status === 'saving'}
                            onPress={() => startExport('shareSheet')}
                        />
                    }
                />
            }
            footer={
                <Button
                    label={t('video.save')}
                    icon={Download}
                    isLoading={status === 'saving'}
                    onPress={() => startExport('library')}
                />
            }
        >
            <VideoPreview content={content} />
            <VideoOptions
                content={content}
                onChange={(patch) => setOptions({ ...options, ...patch })}
            />
            {status === 'failed' && (
                <Banner
                    message={t('video.failed')}
                    actions={[{ label: t('common.retry'), onPress: retryExport }]}
                />
            )}
        </Screen>
    );
}

export function ShareVideoScreen(): ReactElement {
    const { workoutId } = useLocalSearchParams<{ workoutId: string }>();
    const workout = useStoredWorkout(workoutId);

    return workout ? <ShareVideo workout={workout} /> : <WorkoutNotFound />;
}
