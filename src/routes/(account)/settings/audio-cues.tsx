export { AudioCuesScreen as default } from '@/screens/settings/audio-cues';
