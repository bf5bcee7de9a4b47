import type { ScreenState } from '../screenStates';

function click(page, name, role = 'button') {
  return page.getByRole(role, { name }).first().click();
}

function fill(page, name, text) {
  return page.getByRole('textbox', { name }).last().fill(text);
}

/** A state that starts on the Supplies tab. */
function defineState(name, scenario, prepare = async (_page) => {}): ScreenState {
  return {
    name,
    scenario,
    async prepare(page) {
      await click(page, 'Supplies', 'tab');
      await prepare(page);
    },
  };
}

export const states: ScreenState[] = [
  defineState('supplies', 'family'),
  defineState('supplies-empty', 'empty'),
  defineState('supplies-long-names', 'longNames'),
  defineState('supplies-expiring', 'family', (page) => click(page, 'Expiring', 'radio')),
  defineState('supplies-no-matches', 'family', (page) => fill(page, 'Search supplies', 'piano')),
  defineState('supplies-locations', 'family', (page) => click(page, 'Location')),
  defineState('supplies-batches', 'family', async (page) => {
    await click(page, /^Baked beans/);
    await click(page, 'Use some Baked beans');
  }),
  defineState('supplies-replace', 'family', async (page) => {
    await click(page, 'Expiring', 'radio');
    await click(page, 'Replace expired');
  }),
  defineState('supply-editor', 'family', (page) => click(page, /^Bottled water/)),
  defineState('supply-editor-suggestions', 'family', async (page) => {
    await click(page, 'Add a supply');
    await fill(page, 'Name', 'ric');
  }),
  defineState('supply-editor-typical', 'family', async (page) => {
    await click(page, 'Add a supply');
    await fill(page, 'Name', 'tuna');
    await click(page, /^Canned tuna/);
  }),
  defineState('supply-editor-errors', 'family', async (page) => {
    await click(page, 'Add a supply');
    await fill(page, 'Quantity', '1,500');
    await fill(page, 'Expiry date', '2/28');
    await click(page, 'Save');
  }),
  defineState('supply-editor-details', 'family', async (page) => {
    await click(page, /^Bottled water/);
    await click(page, 'Target, daily use');
    await page.getByRole('button', { name: 'Add a batch' }).scrollIntoViewIfNeeded();
  }),
  defineState('supply-editor-unit', 'family', async (page) => {
    await click(page, /^Bottled water/);
    await click(page, 'Unit:');
  }),
  defineState('supply-editor-multipack', 'family', async (page) => {
    await click(page, /^Bottled water/);
    await click(page, 'Read it off the label');
    await fill(page, 'Bottles in the pack', '24');
    await fill(page, 'Each bottle', '500');
  }),
  defineState('supply-editor-calories', 'family', async (page) => {
    await click(page, 'Add a supply');
    await click(page, 'Read it off the label');
    await fill(page, 'Calories per 100 g', '94');
    await fill(page, 'Weight', '415');
  }),
  defineState('supply-editor-delete', 'family', async (page) => {
    await click(page, /^Bottled water/);
    await click(page, 'Delete supply');
  }),
];
