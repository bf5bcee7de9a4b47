import { screen } from '@testing-library/react-native';

import { buildFoodItem } from '../support/builders';
import { openTab, press, pressStepButton, renderApp, typeInto } from '../support/renderApp';
import { buildPreferences } from '../support/testServices';

it.each(['Use this pack', 'Skip for now'])(
  'acceptance 1: onboarding with "%s" ends on an empty Dashboard at 0 days',
  async (packChoice) => {
    await renderApp({ household: null });

    await press('I understand', 'checkbox');
    await press('Get started');
    await press('More adults');
    await press('More children');
    await press('Add dog');
    await pressStepButton('Next');
    await pressStepButton('Next');
    await pressStepButton(packChoice);

    expect(screen.getByRole('button', { name: 'Add your first supply' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Runway: 0.0 days')).toBeOnTheScreen();
  },
);

it('acceptance 2: 44 × 1 L gives 4.0 water days, in 3 steps with metric units', async () => {
  await renderApp();

  await press('Add water');
  await typeInto('Quantity', '44');
  await press('Save');

  expect(screen.getByLabelText('Water: 4.0 days')).toBeOnTheScreen();
});

it('acceptance 2: 44 × 1 L gives 4.0 water days with US units', async () => {
  await renderApp({ preferences: buildPreferences({ unitSystem: 'us' }) });

  await press('Add water');
  await typeInto('Quantity', '44');
  await press('Unit: gal');
  await press('L', 'radio');
  await press('Save');

  expect(screen.getByLabelText('Water: 4.0 days')).toBeOnTheScreen();
});

it('acceptance 3: expired food leaves food days unchanged and has an Expired badge', async () => {
  await renderApp({ supplyItems: [buildFoodItem({ quantity: 27 })] });

  await press('Add food');
  await typeInto('Name', 'Old stew');
  await typeInto('Quantity', '10');
  await typeInto('Calories each', '900');
  await typeInto('Expiry date (optional)', '2026-12-31');
  await press('Save');

  expect(screen.getByLabelText('Food: 2.0 days')).toBeOnTheScreen();
  await openTab('Supplies');
  expect(screen.getByRole('button', { name: /^Old stew/ })).toHaveTextContent(/Expired/);
});
