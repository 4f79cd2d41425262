import type { AudioService } from '.';
import { CHIME_ASSET } from '../../../assets/sounds/sound-assets';
import { createAudioService } from './audio-service';

export function createAudioAdapter(): AudioService {
    return createAudioService(CHIME_ASSET);
}
