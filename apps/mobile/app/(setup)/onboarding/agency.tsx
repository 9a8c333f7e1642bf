export { AgencySetupScreen as default } from '@/features/brandProfile/AgencyScreens';
