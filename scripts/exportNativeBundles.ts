import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'dist');
const PLATFORMS = ['ios', 'android'] as const;
const BYTES_PER_MEGABYTE = 1_000_000;
/** Applies separately to the bytecode and to the assets. */
const MAX_ANDROID_BYTE_COUNT = 8 * BYTES_PER_MEGABYTE;
/** Matches source map paths, which start at the project root. */
const DEVELOPMENT_MODULE_PATTERN = /^\/?(dev|test|bench)\/|node_modules\/sql\.js\//;
/** The Hermes compiler has no binary for Linux on Arm. */
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

type NativePlatform = (typeof PLATFORMS)[number];

interface PlatformMetadata {
  bundle: string;
  assets: { path: string }[];
}

function runExpoExport(): void {
  const exportArguments = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', OUTPUT_DIRECTORY, '--source-maps'],
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...exportArguments], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}

function readOutputJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function sumFileSizes(relativePaths: string[]): number {
  return [...new Set(relativePaths)]
    .map((relativePath) => statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size)
    .reduce((total, byteCount) => total + byteCount, 0);
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

function findModuleViolations(platform: NativePlatform, bundlePath: string): string[] {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundlePath}.map`);
  const modulePaths = sources.map((source) => source.replaceAll('\\', '/'));
  // Without this check, a change in the path format would let every module pass.
  if (!modulePaths.some((modulePath) => /^\/?App\.tsx$/.test(modulePath))) {
    return [`${platform}: expected App.tsx, relative to the project root, in the source map`];
  }
  return modulePaths
    .filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath))
    .map((modulePath) => `${platform}: the bundle contains the development module ${modulePath}`);
}

function findSizeViolations(platform: NativePlatform, label: string, byteCount: number): string[] {
  if (platform !== 'android' || byteCount <= MAX_ANDROID_BYTE_COUNT) return [];
  const limit = formatMegabytes(MAX_ANDROID_BYTE_COUNT);
  return [`${platform}: ${label} size is ${formatMegabytes(byteCount)}; expected <= ${limit}`];
}

/** Prints the platform's sizes and returns a message for each violated rule. */
function checkExport(platform: NativePlatform, { bundle, assets }: PlatformMetadata): string[] {
  const bundleLabel = CAN_COMPILE_BYTECODE ? 'bytecode' : 'JavaScript';
  const bundleByteCount = sumFileSizes([bundle]);
  const assetByteCount = sumFileSizes(assets.map((asset) => asset.path));
  console.log(
    `${platform}: ${bundleLabel} ${formatMegabytes(bundleByteCount)}, assets ${formatMegabytes(assetByteCount)}`,
  );
  return [
    ...findModuleViolations(platform, bundle),
    ...findSizeViolations(platform, bundleLabel, bundleByteCount),
    ...findSizeViolations(platform, 'asset', assetByteCount),
  ];
}

runExpoExport();

const { fileMetadata } = readOutputJson<{
  fileMetadata: Record<NativePlatform, PlatformMetadata>;
}>('metadata.json');
const violations = PLATFORMS.flatMap((platform) => checkExport(platform, fileMetadata[platform]));

if (violations.length > 0) {
  console.error(violations.join('\n'));
  process.exitCode = 1;
}
