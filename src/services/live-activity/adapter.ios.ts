import { createLiveActivity } from 'expo-widgets';

import type { ActivityContent } from '@/widgets/activity-content';
import { createDeepLink } from '@/widgets/content';
import { ActivityLayout } from '@/widgets/ios/activity-layout';
import { createSymbolProps } from '@/widgets/ios/props';

import type { LiveActivityService } from '.';

export function createLiveActivityAdapter(): LiveActivityService {
    const factory = createLiveActivity('RecordingActivity', ActivityLayout);

    async function updateActivity(content: ActivityContent, staleAtMs: number): Promise<void> {
        const props = createSymbolProps(content);
        await Promise.all(
            factory.getInstances().map((activity) => activity.update(props, new Date(staleAtMs))),
        );
    }

    return {
        async startActivity(content, staleAtMs) {
            if (factory.getInstances().length > 0) return updateActivity(content, staleAtMs);
            factory.start(
                createSymbolProps(content),
                createDeepLink('/record'),
                new Date(staleAtMs),
            );
        },
        updateActivity,
        async endActivity() {
            await Promise.all(factory.getInstances().map((activity) => activity.end('immediate')));
        },
    };
}
