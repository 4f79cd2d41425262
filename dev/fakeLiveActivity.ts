import type { LiveActivityService } from '@/services/live-activity';
import type { ActivityContent } from '@/widgets/activity-content';

export class FakeLiveActivity implements LiveActivityService {
    /** `null` while no activity exists. */
    content: ActivityContent | null = null;
    staleAtMs: number | null = null;
    /** Counts starts and updates. */
    updateCount = 0;
    /** While set, each method rejects with it. */
    error: Error | null = null;

    async startActivity(content: ActivityContent, staleAtMs: number): Promise<void> {
        if (this.error) throw this.error;
        this.setContent(content, staleAtMs);
    }

    async updateActivity(content: ActivityContent, staleAtMs: number): Promise<void> {
        if (this.error) throw this.error;
        if (this.content) this.setContent(content, staleAtMs);
    }

    async endActivity(): Promise<void> {
        if (this.error) throw this.error;
        this.content = null;
        this.staleAtMs = null;
    }

    private setContent(content: ActivityContent, staleAtMs: number): void {
        this.content = content;
        this.staleAtMs = staleAtMs;
        this.updateCount++;
    }
}
