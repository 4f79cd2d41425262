import type { AppleAuthService } from './apple-auth';
import type { AudioService } from './audio';
import type { AuthBrowserService } from './auth-browser';
import type { BillingService } from './billing';
import type { ClockService } from './clock';
import type { DateTimePickerService } from './date-time-picker';
import type { FileService } from './files';
import type { HapticsService } from './haptics';
import type { HealthService } from './health';
import type { HeartRateService } from './heart-rate';
import type { ImagePickerService } from './image-picker';
import type { KeyValueService } from './key-value';
import type { LiveActivityService } from './live-activity';
import type { LocationService } from './location';
import type { NetworkService } from './network';
import type { NotificationService } from './notifications';
import type { SharingService } from './sharing';
import type { SystemService } from './system';
import type { VideoService } from './video';
import type { WatchService } from './watch';
import type { WidgetService } from './widgets';

/** The device capabilities that an entry point passes to the app. */
export interface Services {
    /** `null` on platforms without Sign in with Apple. */
    appleAuth: AppleAuthService | null;
    audio: AudioService;
    authBrowser: AuthBrowserService;
    billing: BillingService;
    clock: ClockService;
    dateTimePicker: DateTimePickerService;
    files: FileService;
    haptics: HapticsService;
    health: HealthService;
    heartRate: HeartRateService;
    imagePicker: ImagePickerService;
    keyValue: KeyValueService;
    /** `null` on Android. */
    liveActivity: LiveActivityService | null;
    location: LocationService;
    network: NetworkService;
    notifications: NotificationService;
    sharing: SharingService;
    system: SystemService;
    video: VideoService;
    /** `null` on Android. */
    watch: WatchService | null;
    widgets: WidgetService;
}
