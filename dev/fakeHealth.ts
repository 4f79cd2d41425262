import type { HealthPermission, HealthService } from '@/services/health';

export class FakeHealth implements HealthService {
    storeName: HealthService['storeName'] = 'appleHealth';
    permission: HealthPermission = 'granted';
    /** The user's answer to the prompt, which appears only while `permission` is undetermined. */
    permissionAfterRequest: HealthPermission = 'granted';
    stepCount = 0;
    settingsOpenCount = 0;

    async getStepPermission(): Promise<HealthPermission> {
        return this.permission;
    }

    async requestPermissions(): Promise<HealthPermission> {
        if (this.permission === 'undetermined') this.permission = this.permissionAfterRequest;
        return this.permission;
    }

    async getStepCount(): Promise<number> {
        if (this.permission !== 'granted') {
            throw new Error(`permission must be "granted", received "${this.permission}"`);
        }
        return this.stepCount;
    }

    async openSettings(): Promise<void> {
        this.settingsOpenCount++;
    }
}
