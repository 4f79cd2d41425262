// Metro evaluates this condition while it bundles. A static import of ./phone would fail in a
// browser, because the native adapters exist only for iOS and Android.
// eslint-disable-next-line @typescript-eslint/no-require-imports
require(process.env.EXPO_OS === 'web' ? './browser' : './phone');
