export { MaxHeartRateScreen as default } from '@/screens/settings/max-heart-rate';
