export { ShortlistsScreen as default } from '@/features/discovery/shortlists/ShortlistsScreen';
