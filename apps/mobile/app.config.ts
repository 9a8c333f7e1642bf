import type { ExpoConfig } from 'expo/config';
import { require as requireTypeScript } from 'tsx/cjs/api';

// Expo compiles this file, but not the TypeScript that it imports.
const { product } = requireTypeScript(
  '../../packages/domain/src/product.ts',
  __filename,
) as typeof import('@seedha/domain');

const applicationId = process.env.APP_ID ?? 'in.seedha.app';
const projectId = process.env.EXPO_PUBLIC_EAS_PROJECT_ID;
const indigo = '#3B2FC9';

const config: ExpoConfig = {
  name: product.name,
  slug: 'seedha',
  scheme: product.appScheme,
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: applicationId, supportsTablet: true },
  android: {
    package: applicationId,
    adaptiveIcon: { foregroundImage: './assets/icon.png', backgroundColor: indigo },
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  extra: projectId ? { eas: { projectId } } : undefined,
  plugins: [
    'expo-router',
    'expo-localization',
    'expo-secure-store',
    'expo-video',
    'expo-web-browser',
    'react-native-compressor',
    ['expo-notifications', { icon: './assets/notification.png', color: indigo }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a logo, or a photo or video to send as a draft.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
  ],
};

export default config;
