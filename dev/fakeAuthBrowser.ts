import type { AuthBrowserService } from '@/services/auth-browser';

export class FakeAuthBrowser implements AuthBrowserService {
    /** Acts as the user on the page at `url`. Resolves to the redirect URL, or to `null` to cancel. */
    handleUrl: (url: string) => Promise<string | null> = async () => null;

    openAuthorization(url: string): Promise<string | null> {
        return this.handleUrl(url);
    }
}
