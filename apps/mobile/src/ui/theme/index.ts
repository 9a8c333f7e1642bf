export * from './hues';
export * from './theme';
export * from './tokens';
