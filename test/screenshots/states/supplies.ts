import { clickButtons } from '../clickButtons';
import type { ScreenState } from '../screenStates';

function fillTextbox(page, name, text) {
  return page.getByRole('textbox', { name }).last().fill(text);
}

/** A state that starts on the Supplies tab. */
function defineState(name, scenario, prepare = async (_page) => {}): ScreenState {
  return {
    name,
    scenario,
    async prepare(page) {
      await page.getByRole('tab', { name: 'Supplies' }).click();
      await prepare(page);
    },
  };
}

export const states: ScreenState[] = [
  defineState('supplies', 'family'),
  defineState('supplies-empty', 'empty'),
  defineState('supplies-long-names', 'longNames'),
  defineState('supplies-expiring', 'family', (page) =>
    page.getByRole('radio', { name: 'Expiring' }).click(),
  ),
  defineState('supplies-no-matches', 'family', (page) =>
    fillTextbox(page, 'Search supplies', 'piano'),
  ),
  defineState('supplies-locations', 'family', (page) => clickButtons(page, 'Location')),
  defineState('supplies-batches', 'family', async (page) => {
    await clickButtons(page, /^Baked beans/);
    await clickButtons(page, 'Use some Baked beans');
  }),
  defineState('supplies-replace', 'family', async (page) => {
    await page.getByRole('radio', { name: 'Expiring' }).click();
    await clickButtons(page, 'Replace expired');
  }),
  defineState('supply-editor', 'family', (page) => clickButtons(page, /^Bottled water/)),
  defineState('supply-editor-suggestions', 'family', async (page) => {
    await clickButtons(page, 'Add a supply');
    await fillTextbox(page, 'Name', 'ric');
  }),
  defineState('supply-editor-typical', 'family', async (page) => {
    await clickButtons(page, 'Add a supply');
    await fillTextbox(page, 'Name', 'tuna');
    await clickButtons(page, /^Canned tuna/);
  }),
  defineState('supply-editor-errors', 'family', async (page) => {
    await clickButtons(page, 'Add a supply');
    await fillTextbox(page, 'Quantity', '1,500');
    await fillTextbox(page, 'Expiry date', '2/28');
    await clickButtons(page, 'Save');
  }),
  defineState('supply-editor-details', 'family', async (page) => {
    await clickButtons(page, /^Bottled water/);
    await clickButtons(page, 'Target, daily use');
    await page.getByRole('button', { name: 'Add a batch' }).scrollIntoViewIfNeeded();
  }),
  defineState('supply-editor-unit', 'family', async (page) => {
    await clickButtons(page, /^Bottled water/);
    await clickButtons(page, 'Unit:');
  }),
  defineState('supply-editor-unit-change', 'family', async (page) => {
    await clickButtons(page, /^Baked beans/);
    await clickButtons(page, /^4 cans/);
    await clickButtons(page, 'Unit:');
    await page.getByRole('radio', { name: 'kg' }).click();
  }),
  defineState('supply-editor-multipack', 'family', async (page) => {
    await clickButtons(page, /^Bottled water/);
    await clickButtons(page, 'Read it off the label');
    await fillTextbox(page, 'Bottles in the pack', '24');
    await fillTextbox(page, 'Each bottle', '500');
  }),
  defineState('supply-editor-calories', 'family', async (page) => {
    await clickButtons(page, 'Add a supply');
    await clickButtons(page, 'Read it off the label');
    await fillTextbox(page, 'Calories per 100 g', '94');
    await fillTextbox(page, 'Weight', '415');
  }),
  defineState('supply-editor-calories-per-kg', 'family', async (page) => {
    await clickButtons(page, /^White rice/);
    await clickButtons(page, 'Unit:');
    await page.getByRole('radio', { name: 'kg' }).click();
    await clickButtons(page, 'Read it off the label');
    await fillTextbox(page, 'Calories', '365');
  }),
  defineState('supply-editor-us-units', 'family', async (page) => {
    await page.getByRole('tab', { name: 'Home' }).click();
    await clickButtons(page, 'Settings');
    await clickButtons(page, 'Units');
    await page.getByRole('radio', { name: 'US units' }).click();
    await page.getByText('Saved').waitFor();
    await page.getByText('Saved').waitFor({ state: 'hidden' });
    await clickButtons(page, /^Back$/);
    await page.getByRole('tab', { name: 'Supplies' }).click();
    await clickButtons(page, /^Bottled water/);
  }),
  {
    ...defineState('supply-editor-german', 'family', (page) =>
      clickButtons(page, /^Bottled water/),
    ),
    locale: 'de-DE',
  },
  defineState('supply-editor-delete', 'family', async (page) => {
    await clickButtons(page, /^Bottled water/);
    await clickButtons(page, 'Delete supply');
  }),
];
