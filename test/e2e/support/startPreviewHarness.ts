import type { Page } from 'playwright-core';

import { launchChromium } from '../../../dev/browser/launchChromium';
import { formatPreviewQuery, MIN_SHELL_WIDTH } from '../../../dev/preview/previewOptions';
import type { ScenarioName } from '../../../dev/scenarios/scenarioNames';
import { waitForLaunch } from './pageActions';
import { startPreviewServer } from './startPreviewServer';

const ACTION_TIMEOUT_MS = 15_000;

export interface OpenPreviewOptions {
  scenario?: ScenarioName;
  width?: number;
  height?: number;
  colorScheme?: 'light' | 'dark';
  fontScale?: number;
  locale?: string;
  /** A local date and time, which freezes the clock, or an offset; `0m` is the running clock. */
  now?: string;
  /** A relay URL, `fake` or `none`. */
  relay?: string;
}

const DEFAULT_OPTIONS: Required<OpenPreviewOptions> = {
  scenario: 'fresh',
  width: 390,
  height: 844,
  colorScheme: 'light',
  fontScale: 1,
  locale: 'en-US',
  now: '2027-01-11T10:00',
  relay: 'fake',
};

interface Preview {
  page: Page;
  /** Console errors and warnings, and uncaught exceptions. */
  problems: string[];
  /** The URL of each HTTP request that is not for the preview's own files. */
  externalRequests: string[];
  close(): Promise<void>;
}

export interface PreviewHarness {
  /** Launches the app in a new browser context, with storage of its own. */
  openPreview(options?: OpenPreviewOptions): Promise<Preview>;
  closePreviews(): Promise<void>;
  stop(): Promise<void>;
}

function observePage(page: Page, serverUrl: string): Preview {
  const problems: string[] = [];
  const externalRequests: string[] = [];
  page.on('pageerror', (error) => problems.push(`uncaught: ${error.stack ?? error.message}`));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) {
      problems.push(`${message.type()}: ${message.text()}`);
    }
  });
  page.on('request', (request) => {
    const url = request.url();
    if (url.startsWith('http') && !url.startsWith(`${serverUrl}/`)) externalRequests.push(url);
  });
  return { page, problems, externalRequests, close: () => page.context().close() };
}

/** Starts Chromium and a server for the exported preview. */
export async function startPreviewHarness(): Promise<PreviewHarness> {
  const server = await startPreviewServer();
  const browser = await launchChromium().catch(async (error: unknown) => {
    await server.close();
    throw error;
  });

  async function openPreview(options: OpenPreviewOptions = {}): Promise<Preview> {
    const { width, height, colorScheme, fontScale, ...urlOptions } = {
      ...DEFAULT_OPTIONS,
      ...options,
    };
    const context = await browser.newContext({
      viewport: { width, height },
      deviceScaleFactor: 2,
      colorScheme,
      reducedMotion: 'reduce',
      timezoneId: 'America/New_York',
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const preview = observePage(await context.newPage(), server.url);

    const query = formatPreviewQuery({ ...urlOptions, fontScale: String(fontScale) });
    try {
      await preview.page.goto(`${server.url}/${query}`, { waitUntil: 'commit' });
      // A wider window shows the control panel, with the app in an iframe.
      if (width < MIN_SHELL_WIDTH) await waitForLaunch(preview.page);
    } catch (error) {
      await preview.close();
      throw new Error(['The app did not launch', String(error), ...preview.problems].join('\n'));
    }
    return preview;
  }

  return {
    openPreview,
    async closePreviews() {
      await Promise.all(browser.contexts().map((context) => context.close()));
    },
    async stop() {
      await browser.close();
      await server.close();
    },
  };
}
