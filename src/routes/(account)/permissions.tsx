export { PermissionsScreen as default } from '@/screens/onboarding/permissions';
