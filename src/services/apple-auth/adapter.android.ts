/** Android has no native Sign in with Apple. */
export function createAppleAuthAdapter(): null {
    return null;
}
