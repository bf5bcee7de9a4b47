import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'chromium.exe'];

const LAUNCH_ARGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  // Grayscale antialiasing without hinting is closest to how a phone draws text.
  '--disable-lcd-text',
  '--font-render-hinting=none',
];

function findChromiumPath(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath) {
    if (!existsSync(configuredPath)) {
      throw new Error(`CHROMIUM_PATH is "${configuredPath}", but that file does not exist`);
    }
    return configuredPath;
  }

  const searchPath: string = process.env.PATH ?? '';
  const executablePath = searchPath
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.resolve(directory, name)))
    .find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

/** Launches headless Chromium from `CHROMIUM_PATH` or `PATH`. */
export async function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromiumPath(), args: LAUNCH_ARGS });
}
