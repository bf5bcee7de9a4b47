import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Page } from 'playwright-core';

import type { ScenarioName } from '../../dev/scenarios/scenarioNames';
import type { OpenPreviewOptions } from '../e2e/support/startPreviewHarness';

const STATES_DIRECTORY = path.join(__dirname, 'states');

export const COLOR_SCHEMES = ['light', 'dark'] as const;

/** One state of one screen, which is captured as a screenshot and checked with axe. */
export interface ScreenState extends Omit<OpenPreviewOptions, 'colorScheme'> {
  /** Unique and in kebab case; the screenshot's file name starts with it. */
  name: string;
  scenario: ScenarioName;
  /** Drives the app from its first screen to this state. */
  prepare?(page: Page): Promise<unknown>;
}

function loadStatesFile(fileName: string): ScreenState[] {
  const { states } = require(path.join(STATES_DIRECTORY, fileName));
  if (!Array.isArray(states)) throw new Error(`${fileName} does not export a "states" array`);
  return states;
}

/** The `states` export of every file in states/. */
export function loadScreenStates(): ScreenState[] {
  const states = readdirSync(STATES_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.ts'))
    .flatMap(loadStatesFile);

  const names = states.map((state) => state.name);
  const duplicateName = names.find((name, index) => names.indexOf(name) !== index);
  if (duplicateName) throw new Error(`Duplicate screen state name "${duplicateName}"`);
  return states;
}
