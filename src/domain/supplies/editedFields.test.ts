import { buildSupplyItem } from '../../../test/support/builders';
import { resolveEditedFields } from './editedFields';
import { createBatchFields } from './lines';

const packLine = buildSupplyItem({ targetQty: 2, fromPack: true, catalogKey: 'flashlight' });

it('keeps a renamed pack line in its pack', () => {
  expect(resolveEditedFields({ ...packLine, name: 'Maglite' }, packLine)).toMatchObject({
    fromPack: true,
    catalogKey: 'flashlight',
    targetQty: 2,
  });
});

it('removes a line from its pack when the category changes', () => {
  expect(resolveEditedFields({ ...packLine, category: 'other' }, packLine)).toMatchObject({
    fromPack: false,
    catalogKey: null,
  });
});

it('marks a changed target as custom', () => {
  expect(resolveEditedFields({ ...packLine, targetQty: 3 }, packLine).hasCustomTarget).toBe(true);
});

it('drops the prefilled target of a new batch that is renamed', () => {
  const newBatch = createBatchFields(packLine, 1);

  expect(resolveEditedFields({ ...newBatch, name: 'Maglite' }, newBatch).targetQty).toBeNull();
});
