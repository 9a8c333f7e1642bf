export { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
export * from './accounts';
export * from './fakeChat';
export * from './fakePush';
export * from './fakeServer';
export * from './fakeSocket';
export * from './fakeUploads';
export * from './renderApp';
