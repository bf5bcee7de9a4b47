import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

const EXPECTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE', // netinfo
  'ACCESS_WIFI_STATE', // netinfo
  'BROADCAST_CLOSE_SYSTEM_DIALOGS', // notifee, up to Android 11
  'DETECT_SCREEN_CAPTURE', // expo-screen-capture throws at start without it on Android 14
  'FOREGROUND_SERVICE', // notifee and WorkManager
  'INTERNET', // the weekly digest
  'POST_NOTIFICATIONS', // reminders
  'RECEIVE_BOOT_COMPLETED', // reminders survive a restart
  'USE_BIOMETRIC', // the vault
  'USE_FINGERPRINT', // the vault, before Android 9
  'VIBRATE', // haptics
  'WAKE_LOCK', // WorkManager delivers reminders
];

const BLOCKED_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
  'WRITE_SETTINGS',
];

/** notifee's core manifest is inside a zip archive, android/libs/.../core-*.aar, so it is copied. */
const NOTIFEE_CORE = {
  packageVersion: '9.1.8',
  permissions: [
    'ACCESS_NETWORK_STATE',
    'ACCESS_NOTIFICATION_POLICY',
    'BROADCAST_CLOSE_SYSTEM_DIALOGS',
    'FOREGROUND_SERVICE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
  ],
};

interface XmlElement {
  $: Record<string, string>;
}

interface IntrospectedConfig {
  android: {
    manifest: { manifest: { 'uses-permission': XmlElement[]; application: XmlElement[] } };
    gradleProperties: { key?: string; value?: string }[];
  };
  ios: { infoPlist: Record<string, unknown>; entitlements: object; expoPlist: object };
}

function runJsonCommand(scriptName: string, commandArguments: string[]) {
  const output = execFileSync(
    process.execPath,
    [require.resolve(scriptName), ...commandArguments, '--json'],
    {
      cwd: PROJECT_ROOT,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    },
  );
  return JSON.parse(output);
}

function runAutolinking(command: string, platform: string) {
  return runJsonCommand('expo/bin/autolinking', [command, '--platform', platform]);
}

function shortenPermission(name: string): string {
  return name.replace('android.permission.', '');
}

function findAndroidLibraryDirectories(): string[] {
  const expoModules: { projects: { sourceDir: string }[] }[] = runAutolinking(
    'resolve',
    'android',
  ).modules;
  const reactNativeModules: { platforms: { android: { sourceDir: string } } }[] = Object.values(
    runAutolinking('react-native-config', 'android').dependencies,
  );
  return [
    ...expoModules.flatMap((module) => module.projects.map((project) => project.sourceDir)),
    ...reactNativeModules.map((module) => module.platforms.android.sourceDir),
  ];
}

function readLibraryPermissions(libraryDirectory: string): string[] {
  const manifestPath = path.join(libraryDirectory, 'src/main/AndroidManifest.xml');
  if (!existsSync(manifestPath)) return [];
  const matches = readFileSync(manifestPath, 'utf8').matchAll(
    /<uses-permission[^>]*android:name="([^"]+)"/g,
  );
  return [...matches].map((match) => shortenPermission(match[1]));
}

let nativeConfig: IntrospectedConfig;

beforeAll(() => {
  const config = runJsonCommand('expo/bin/cli', ['config', '--type', 'introspect']);
  nativeConfig = config._internal.modResults;
});

describe('Android', () => {
  function getAppPermissions({ isBlocked }: { isBlocked: boolean }): string[] {
    return nativeConfig.android.manifest.manifest['uses-permission']
      .filter((element) => (element.$['tools:node'] === 'remove') === isBlocked)
      .map((element) => shortenPermission(element.$['android:name']));
  }

  function getApplicationAttribute(name: string): string {
    return nativeConfig.android.manifest.manifest.application[0].$[name];
  }

  it('requests only the expected permissions once library manifests are merged', () => {
    const declaredPermissions = new Set([
      ...getAppPermissions({ isBlocked: false }),
      ...findAndroidLibraryDirectories().flatMap(readLibraryPermissions),
      ...NOTIFEE_CORE.permissions,
    ]);
    const blockedPermissions = getAppPermissions({ isBlocked: true });

    const mergedPermissions = [...declaredPermissions].filter(
      (permission) => !blockedPermissions.includes(permission),
    );

    expect(mergedPermissions.sort()).toEqual(EXPECTED_PERMISSIONS);
  });

  it('has the notifee version whose core permissions this file lists', () => {
    const { version } = require('@notifee/react-native/package.json');

    expect(version).toBe(NOTIFEE_CORE.packageVersion);
  });

  it.each(BLOCKED_PERMISSIONS)('blocks %s', (permission) => {
    expect(getAppPermissions({ isBlocked: true })).toContain(permission);
  });

  it('turns off OS backup', () => {
    expect(getApplicationAttribute('android:allowBackup')).toBe('false');
  });

  it('leaves the database out of device transfers', () => {
    expect(getApplicationAttribute('android:dataExtractionRules')).toBe(
      '@xml/secure_store_data_extraction_rules',
    );
  });

  it("points Gradle to notifee's Maven repository", () => {
    const property = nativeConfig.android.gradleProperties.find(
      ({ key }) => key === 'android.extraMavenRepos',
    );
    const [{ url }] = JSON.parse(property?.value ?? '[]');

    const repositoryDirectory = path.resolve(PROJECT_ROOT, 'android/app', url);

    expect(existsSync(path.join(repositoryDirectory, 'app/notifee/core'))).toBe(true);
  });
});

describe('iOS', () => {
  it('declares Face ID as its only protected resource', () => {
    const usageDescriptions = Object.entries(nativeConfig.ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(usageDescriptions).toEqual([
      ['NSFaceIDUsageDescription', 'Tideover uses Face ID to unlock the notes in your vault.'],
    ]);
  });

  it('has no entitlements, so no iCloud and no push notifications', () => {
    expect(nativeConfig.ios.entitlements).toEqual({});
  });

  it('links the module that excludes the database from OS backup', () => {
    const { modules } = runAutolinking('resolve', 'apple');

    expect(modules).toContainEqual(
      expect.objectContaining({ pods: [expect.objectContaining({ podName: 'BackupExclusion' })] }),
    );
  });

  it('turns off over-the-air updates', () => {
    expect(nativeConfig.ios.expoPlist).toMatchObject({ EXUpdatesEnabled: false });
  });
});
