import { cp } from 'node:fs/promises';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { version } from './package.json';

const APPLICATION_ID = 'app.tideover.mobile';
const FACE_ID_PERMISSION = 'Tideover uses Face ID to unlock the notes in your vault.';

// Expo loads this file without the app's compiler, so these repeat values from src/theme/colors.ts.
const PRIMARY_COLOR = { light: '#1B4F8A', dark: '#8FC1F5' };
const BACKGROUND_COLOR = { light: '#F5F8FC', dark: '#0D1B2A' };

/** Permissions that Expo's template or a library adds and that the app never uses. */
const BLOCKED_PERMISSIONS = [
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.WRITE_SETTINGS',
];

/** notifee finds its small icon by resource name and has no config plugin to add one. */
const withNotificationIcon: ConfigPlugin = (baseConfig) =>
  withDangerousMod(baseConfig, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(projectRoot, 'assets/notification-icon.png'),
        path.join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi/notification_icon.png'),
      );
      return modConfig;
    },
  ]);

/**
 * Colors Android's date and time dialogs, text cursor and selection handles. The date picker's own
 * plugin is not used because it forces a light dialog in dark mode.
 */
const withAccentColor: ConfigPlugin = (baseConfig) => {
  const { Colors, Styles } = AndroidConfig;
  const name = 'colorAccent';
  const lightConfig = withAndroidColors(baseConfig, (modConfig) => ({
    ...modConfig,
    modResults: Colors.assignColorValue(modConfig.modResults, { name, value: PRIMARY_COLOR.light }),
  }));
  const darkConfig = withAndroidColorsNight(lightConfig, (modConfig) => ({
    ...modConfig,
    modResults: Colors.assignColorValue(modConfig.modResults, { name, value: PRIMARY_COLOR.dark }),
  }));
  return withAndroidStyles(darkConfig, (modConfig) => ({
    ...modConfig,
    modResults: Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name,
      value: `@color/${name}`,
    }),
  }));
};

const config: ExpoConfig = {
  name: 'Tideover',
  slug: 'tideover',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: PRIMARY_COLOR.light,
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    // Linking.canOpenURL answers only for the schemes listed here.
    infoPlist: { LSApplicationQueriesSchemes: ['tel'] },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#FFFFFF',
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: BACKGROUND_COLOR.light,
        dark: { image: './assets/splash-dark.png', backgroundColor: BACKGROUND_COLOR.dark },
      },
    ],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION }],
    // Its extraction rules leave the database out of device transfers, which ignore allowBackup.
    ['expo-secure-store', { faceIDPermission: FACE_ID_PERMISSION }],
    [
      'expo-build-properties',
      // notifee ships its core library as a local Maven repository. The path starts at android/app.
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
    ],
    'react-native-quick-crypto',
    // The interface is in English, and Android would mirror it on a right-to-left phone.
    ['expo-localization', { supportsRTL: false }],
  ],
};

export default withAccentColor(withNotificationIcon(config));
