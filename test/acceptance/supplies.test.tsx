import { screen } from '@testing-library/react-native';

import { buildFoodItem } from '../support/builders';
import { openTab, pressControl, pressStepButton, renderApp, typeText } from '../support/renderApp';
import { buildPreferences } from '../support/testServices';

it.each(['Use this pack', 'Skip for now'])(
  'acceptance 1: onboarding with "%s" ends on an empty Dashboard at 0 days',
  async (packChoice) => {
    await renderApp({ household: null });

    await pressControl('I understand', 'checkbox');
    await pressControl('Get started');
    await pressControl('More adults');
    await pressControl('More children');
    await pressControl('Add dog');
    await pressStepButton('Next');
    await pressStepButton('Next');
    await pressStepButton(packChoice);

    expect(screen.getByRole('button', { name: 'Add your first supply' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Runway: 0.0 days')).toBeOnTheScreen();
  },
);

it('acceptance 2: 44 × 1 L gives 4.0 water days, in 3 steps with metric units', async () => {
  await renderApp();

  await pressControl('Add water');
  await typeText('Quantity', '44');
  await pressControl('Save');

  expect(screen.getByLabelText('Water: 4.0 days')).toBeOnTheScreen();
});

it('acceptance 2: 44 × 1 L gives 4.0 water days with US units', async () => {
  await renderApp({ preferences: buildPreferences({ unitSystem: 'us' }) });

  await pressControl('Add water');
  await typeText('Quantity', '44');
  await pressControl('Unit: gal');
  await pressControl('L', 'radio');
  await pressControl('Save');

  expect(screen.getByLabelText('Water: 4.0 days')).toBeOnTheScreen();
});

it('acceptance 3: expired food leaves food days unchanged and has an Expired badge', async () => {
  await renderApp({ supplyItems: [buildFoodItem({ quantity: 27 })] });

  await pressControl('Add food');
  await typeText('Name', 'Old stew');
  await typeText('Quantity', '10');
  await typeText('Calories each', '900');
  await typeText('Expiry date (optional)', '2026-12-31');
  await pressControl('Save');

  expect(screen.getByLabelText('Food: 2.0 days')).toBeOnTheScreen();
  await openTab('Supplies');
  expect(screen.getByRole('button', { name: /^Old stew/ })).toHaveTextContent(/Expired/);
});
