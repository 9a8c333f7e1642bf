export { EditAgencyScreen as default } from '@/features/brandProfile/AgencyScreens';
