export { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
export * from './accounts';
export * from './fakeServer';
export * from './fakeUploads';
export * from './renderApp';
