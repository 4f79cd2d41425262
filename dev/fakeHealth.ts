import type {
    HealthPermission,
    HealthService,
    HealthWorkout,
    HealthWorkoutKey,
} from '@/services/health';

export class FakeHealth implements HealthService {
    storeName: HealthService['storeName'] = 'appleHealth';
    /** The permission to read steps. */
    permission: HealthPermission = 'granted';
    writePermission: HealthPermission = 'granted';
    /** The user's answer to the prompt, which lists only the undetermined permissions. */
    permissionAfterRequest: HealthPermission = 'granted';
    stepCount = 0;
    /** One record for each workout id. */
    workouts: HealthWorkout[] = [];
    settingsOpenCount = 0;

    async getStepPermission(): Promise<HealthPermission> {
        return this.permission;
    }

    async getWritePermission(): Promise<HealthPermission> {
        return this.writePermission;
    }

    async requestPermissions(): Promise<HealthPermission> {
        if (this.permission === 'undetermined') this.permission = this.permissionAfterRequest;
        if (this.writePermission === 'undetermined') {
            this.writePermission = this.permissionAfterRequest;
        }
        return this.permission;
    }

    async getStepCount(): Promise<number> {
        if (this.permission !== 'granted') {
            throw new Error(`permission must be "granted", received "${this.permission}"`);
        }
        return this.stepCount;
    }

    async writeWorkout(workout: HealthWorkout): Promise<void> {
        this.assertWritePermission();
        if (!this.workouts.some(({ id }) => id === workout.id)) this.workouts.push(workout);
    }

    async deleteWorkout(key: HealthWorkoutKey): Promise<void> {
        this.assertWritePermission();
        this.workouts = this.workouts.filter(({ id }) => id !== key.id);
    }

    async openSettings(): Promise<void> {
        this.settingsOpenCount++;
    }

    private assertWritePermission(): void {
        if (this.writePermission !== 'granted') {
            throw new Error(
                `writePermission must be "granted", received "${this.writePermission}"`,
            );
        }
    }
}
