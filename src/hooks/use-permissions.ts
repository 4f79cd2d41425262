import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { HealthPermission } from '@/services/health';
import type { BluetoothStatus } from '@/services/heart-rate';
import type { LocationPermission } from '@/services/location';
import type { NotificationPermission } from '@/services/notifications';
import { showToast } from '@/stores/toast';

import { useServices } from './use-runtime';

export interface PermissionState<Permission> {
    /** `undefined` until the system has answered. It is read again on return to the foreground. */
    permission: Permission | undefined;
    isLoading: boolean;
    isRequesting: boolean;
    requestPermission(onAnswer?: (permission: Permission) => void): void;
}

function usePermission<Permission extends string>(
    name: string,
    getPermission: () => Promise<Permission>,
    showPrompt: () => Promise<Permission>,
): PermissionState<Permission> {
    const { t } = useTranslation();
    const queryClient = useQueryClient();
    const queryKey = ['permission', name];
    const query = useQuery({ queryKey, queryFn: getPermission });
    const request = useMutation({
        mutationFn: showPrompt,
        onSuccess: (permission) => queryClient.setQueryData(queryKey, permission),
        onError: () => showToast(t('errors.api.unknown')),
    });

    return {
        permission: query.data,
        isLoading: query.isPending,
        isRequesting: request.isPending,
        requestPermission: (onAnswer) => request.mutate(undefined, { onSuccess: onAnswer }),
    };
}

export function useLocationPermission(): PermissionState<LocationPermission> {
    const { location } = useServices();

    return usePermission(
        'location',
        () => location.getPermission(),
        () => location.requestPermission(),
    );
}

export function useHealthPermission(): PermissionState<HealthPermission> {
    const { health } = useServices();

    return usePermission(
        'health',
        () => health.getStepPermission(),
        () => health.requestPermissions(),
    );
}

export function useNotificationPermission(): PermissionState<NotificationPermission> {
    const { notifications } = useServices();

    return usePermission(
        'notifications',
        () => notifications.getPermission(),
        () => notifications.requestPermission(),
    );
}

export function useBluetoothStatus(): PermissionState<BluetoothStatus> {
    const { heartRate } = useServices();

    return usePermission(
        'bluetooth',
        () => heartRate.getStatus(),
        () => heartRate.requestAccess(),
    );
}

export function useHealthWritePermission(): PermissionState<HealthPermission> {
    const { health } = useServices();

    return usePermission(
        'healthWrite',
        () => health.getWritePermission(),
        () => health.requestPermissions().then(() => health.getWritePermission()),
    );
}
