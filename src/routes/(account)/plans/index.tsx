export { PlanCatalogueScreen as default } from '@/screens/plan/catalogue';
