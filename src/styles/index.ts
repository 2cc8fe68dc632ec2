export * from './theme';
export * from './useTheme';
