import { z } from 'zod';

import type { AuthBrowserService } from '@/services/auth-browser';

const CLOSE_POLL_INTERVAL_MS = 300;

const messageSchema = z.object({ stravaRedirectUrl: z.string() });

function waitForRedirect(popup: Window, origin: string): Promise<string | null> {
    return new Promise((resolve) => {
        let wasClosed = false;
        // A page that posts its message and closes itself can be seen closed first.
        const timer = setInterval(() => {
            if (wasClosed) finishWait(null);
            wasClosed = popup.closed;
        }, CLOSE_POLL_INTERVAL_MS);

        function handleMessage(event: MessageEvent): void {
            const message = messageSchema.safeParse(event.data).data;
            if (event.origin === origin && message) finishWait(message.stravaRedirectUrl);
        }

        function finishWait(redirectUrl: string | null): void {
            clearInterval(timer);
            window.removeEventListener('message', handleMessage);
            popup.close();
            resolve(redirectUrl);
        }

        window.addEventListener('message', handleMessage);
    });
}

/** A browser cannot open the app's URL scheme, so the local consent page posts the redirect URL. */
export const popupAuthBrowser: AuthBrowserService = {
    async openAuthorization(url) {
        const popup = window.open(url, '_blank', 'popup,width=420,height=680');
        if (!popup) throw new Error(`The browser blocked the popup for url ${url}`);
        return waitForRedirect(popup, new URL(url).origin);
    },
};
