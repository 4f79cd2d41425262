export { HeartRateSensorScreen as default } from '@/screens/heart-rate-sensor';
