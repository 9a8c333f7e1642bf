export { PushPrompt } from './PushPrompt';
export { usePush } from './usePush';
