import { createUniqueName, filterItemsByBag } from '@/domain/bags';
import { UserFacingError } from '@/domain/errors';
import { getNextSort, moveRow, type MoveDirection } from '@/domain/ordering';
import type { BagItem, GoBag } from '@/types/bags';
import type { BagTemplate } from '@/types/content';

import { commitChanges, type UnitOfWork } from '../commitChanges';
import type { AsyncThunk } from '../store';

function requireBag(unit: UnitOfWork, bagId: number): GoBag {
  const bag = unit.records.goBags.find((row) => row.id === bagId);
  if (!bag) throw new UserFacingError('That bag has been deleted.');
  return bag;
}

export function createBlankBag(name: string): AsyncThunk<GoBag> {
  return commitChanges((unit) =>
    unit.saveRow('goBags', { name, template: 'blank', createdAt: unit.now }),
  );
}

export function createBagFromTemplate({ template, name, items }: BagTemplate): AsyncThunk<GoBag> {
  return commitChanges(async (unit) => {
    const existingNames = unit.records.goBags.map((bag) => bag.name);
    const bag = await unit.saveRow('goBags', {
      name: createUniqueName(name, existingNames),
      template,
      createdAt: unit.now,
    });
    await unit.saveRows(
      'bagItems',
      items.map((item, sort) => ({ ...item, bagId: bag.id, packed: false, sort })),
    );
    return bag;
  });
}

export function renameBag(bagId: number, name: string): AsyncThunk<GoBag> {
  return commitChanges((unit) => unit.saveRow('goBags', { ...requireBag(unit, bagId), name }));
}

export function deleteBag(bagId: number): AsyncThunk {
  return commitChanges(async (unit) => {
    // SQLite would cascade, but the store learns only of explicit deletions.
    const itemIds = filterItemsByBag(unit.records.bagItems, bagId).map((item) => item.id);
    await unit.deleteRows('bagItems', itemIds);
    await unit.deleteRows('goBags', [bagId]);
  });
}

export function addBagItem(bagId: number, fields: Pick<BagItem, 'name' | 'qty'>): AsyncThunk {
  return commitChanges(async (unit) => {
    requireBag(unit, bagId);
    const sort = getNextSort(filterItemsByBag(unit.records.bagItems, bagId));
    await unit.saveRow('bagItems', { ...fields, bagId, packed: false, sort });
  });
}

/** Applies `changes` to each of `itemIds` that still exists. */
export function updateBagItems(
  itemIds: readonly number[],
  changes: Partial<Pick<BagItem, 'name' | 'qty' | 'packed'>>,
): AsyncThunk {
  return commitChanges(async (unit) => {
    const items = unit.records.bagItems.filter((item) => itemIds.includes(item.id));
    await unit.saveRows(
      'bagItems',
      items.map((item) => ({ ...item, ...changes })),
    );
  });
}

export function deleteBagItem(itemId: number): AsyncThunk {
  return commitChanges((unit) => unit.deleteRows('bagItems', [itemId]));
}

/** Undoes `deleteBagItem`. */
export function restoreBagItem(item: BagItem): AsyncThunk {
  return commitChanges(async (unit) => {
    requireBag(unit, item.bagId);
    await unit.saveRow('bagItems', item);
  });
}

export function moveBagItem({ id, bagId }: BagItem, direction: MoveDirection): AsyncThunk {
  return commitChanges(async (unit) => {
    const items = filterItemsByBag(unit.records.bagItems, bagId);
    await unit.saveRows('bagItems', moveRow(items, id, direction));
  });
}

/** Sets the `sort` of each item to its index in `orderedIds`. */
export function reorderBagItems(orderedIds: readonly number[]): AsyncThunk {
  return commitChanges(async (unit) => {
    const movedItems = unit.records.bagItems.flatMap((item) => {
      const sort = orderedIds.indexOf(item.id);
      return sort < 0 || sort === item.sort ? [] : [{ ...item, sort }];
    });
    await unit.saveRows('bagItems', movedItems);
  });
}
