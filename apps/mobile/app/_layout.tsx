export { App as default, Crashed as ErrorBoundary } from '@/shell/App';
