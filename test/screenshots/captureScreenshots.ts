import path from 'node:path';
import { parseArgs } from 'node:util';

import { setColorScheme } from '../e2e/support/pageActions';
import {
  startPreviewHarness,
  type OpenPreviewOptions,
  type PreviewHarness,
} from '../e2e/support/startPreviewHarness';
import { COLOR_SCHEMES, loadScreenStates, type ScreenState } from './screenStates';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const WORKER_COUNT = 3;

const VARIANTS: Record<string, OpenPreviewOptions> = {
  default: {},
  small: { width: 320, height: 568 },
  large: { width: 430, height: 932 },
  largeText: { fontScale: 2 },
};

function parseVariantNames(variant: string): string[] {
  const variantNames = Object.keys(VARIANTS);
  if (variant === 'all') return variantNames;
  if (variantNames.includes(variant)) return [variant];
  throw new Error(`Unknown --variant "${variant}"; expected all, ${variantNames.join(', ')}`);
}

function applyVariant(state: ScreenState, variantName: string): ScreenState {
  if (variantName === 'default') return state;
  return { ...state, ...VARIANTS[variantName], name: `${state.name}-${variantName}` };
}

/** Returns the state's problems. A state whose `prepare` fails is saved as NAME-failed.png. */
async function captureState(harness: PreviewHarness, state: ScreenState): Promise<string[]> {
  const { page, problems, close } = await harness.openPreview(state);
  const saveScreenshot = (suffix: string) =>
    page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${state.name}-${suffix}.png`) });

  try {
    await state.prepare?.(page);
    for (const colorScheme of COLOR_SCHEMES) {
      await setColorScheme(page, colorScheme);
      await saveScreenshot(colorScheme);
    }
  } catch (error) {
    problems.push(String(error));
    await saveScreenshot('failed');
  } finally {
    await close();
  }
  return problems;
}

async function captureScreenshots(): Promise<void> {
  const { values: flags } = parseArgs({
    options: {
      only: { type: 'string', default: '' },
      variant: { type: 'string', default: 'default' },
    },
  });
  const namePattern = new RegExp(flags.only);
  const variantNames = parseVariantNames(flags.variant);
  const queue = loadScreenStates()
    .filter((state) => namePattern.test(state.name))
    .flatMap((state) => variantNames.map((variantName) => applyVariant(state, variantName)));
  if (queue.length === 0) throw new Error(`No state name matches --only "${flags.only}"`);

  const stateCount = queue.length;
  const failedNames: string[] = [];
  const harness = await startPreviewHarness();

  async function runWorker(): Promise<void> {
    for (let state = queue.shift(); state; state = queue.shift()) {
      const problems = await captureState(harness, state).catch((error) => [String(error)]);
      if (problems.length > 0) failedNames.push(state.name);
      const status = problems.length > 0 ? 'FAIL' : 'ok  ';
      console.log([`${status} ${state.name}`, ...new Set(problems)].join('\n     '));
    }
  }
  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  await harness.stop();

  console.log(`${stateCount - failedNames.length} of ${stateCount} passed: ${OUTPUT_DIRECTORY}`);
  if (failedNames.length > 0) throw new Error(`Failed states: ${failedNames.join(', ')}`);
}

captureScreenshots().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
