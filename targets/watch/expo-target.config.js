/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
    type: 'watch',
    name: 'UnwearyWatch',
    displayName: 'Unweary',
    bundleIdentifier: '.watchkitapp',
    deploymentTarget: '10.0',
    icon: '../../assets/images/icon.png',
    colors: { $accent: '#FFC53D' },
    frameworks: ['AVFoundation', 'CoreLocation', 'HealthKit', 'SwiftUI', 'WatchConnectivity'],
    entitlements: { 'com.apple.developer.healthkit': true },
};
