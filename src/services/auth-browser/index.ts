/** The system browser, for the consent page of an OAuth provider. */
export interface AuthBrowserService {
    /**
     * Opens `url`. Resolves to the first URL that starts with `redirectUri`, or to `null` if the
     * user closes the browser.
     */
    openAuthorization(url: string, redirectUri: string): Promise<string | null>;
}
