export { refreshFor } from './refresh';
export { useLive } from './useLive';
