import { UnistylesRuntime } from 'react-native-unistyles';

/** Reads a custom property that dev/public/index.html sets from `env(safe-area-inset-*)`. */
function readSafeAreaInset(edge: 'top' | 'bottom'): number {
    const rootStyle = getComputedStyle(document.documentElement);
    return Number.parseFloat(rootStyle.getPropertyValue(`--safe-area-${edge}`)) || 0;
}

export function installBrowserWorkarounds(): void {
    // Unistyles reports zero insets in a browser.
    Object.defineProperty(UnistylesRuntime, 'insets', {
        value: {
            top: readSafeAreaInset('top'),
            bottom: readSafeAreaInset('bottom'),
            left: 0,
            right: 0,
            ime: 0,
        },
    });

    // expo-audio does not catch the browser's refusal to play before the first user gesture.
    window.addEventListener('unhandledrejection', (event) => {
        if (event.reason?.name === 'NotAllowedError') event.preventDefault();
    });
}
