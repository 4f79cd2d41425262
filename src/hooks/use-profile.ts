import type { UseMutationResult } from '@tanstack/react-query';

import { getProfile, updateDisplayName } from '@/crud/profile';
import { profileFormat } from '@/storage/formats';

import { useLocalMutation, useLocalQuery } from './use-local-query';
import { useSession } from './use-session';

export function useDisplayName(): string {
    const session = useSession();

    return useLocalQuery({
        queryKey: ['displayName'],
        formats: [profileFormat],
        readData: () => getProfile(session)?.displayName ?? '',
    });
}

export function useDisplayNameMutation(): UseMutationResult<void, Error, string> {
    const session = useSession();

    return useLocalMutation((displayName: string) => updateDisplayName(session, displayName));
}
