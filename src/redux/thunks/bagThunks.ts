import { createUniqueName, filterItemsByBag } from '@/domain/bags';
import { UserFacingError } from '@/domain/errors';
import { getNextSort, moveRow, type MoveDirection } from '@/domain/ordering';
import type { BagItem, GoBag } from '@/types/bags';
import type { BagTemplate } from '@/types/content';

import { commitChanges, type UnitOfWork } from '../commitChanges';
import type { AsyncThunk } from '../store';

function requireBag(unitOfWork: UnitOfWork, bagId: number): GoBag {
  const bag = unitOfWork.records.goBags.find((row) => row.id === bagId);
  if (!bag) throw new UserFacingError('That bag has been deleted.');
  return bag;
}

export function createBlankBag(name: string): AsyncThunk<GoBag> {
  return commitChanges((unitOfWork) =>
    unitOfWork.saveRow('goBags', { name, template: 'blank', createdAt: unitOfWork.now }),
  );
}

export function createBagFromTemplate({ template, name, items }: BagTemplate): AsyncThunk<GoBag> {
  return commitChanges(async (unitOfWork) => {
    const existingNames = unitOfWork.records.goBags.map((bag) => bag.name);
    const bag = await unitOfWork.saveRow('goBags', {
      name: createUniqueName(name, existingNames),
      template,
      createdAt: unitOfWork.now,
    });
    await unitOfWork.saveRows(
      'bagItems',
      items.map((item, sort) => ({ ...item, bagId: bag.id, packed: false, sort })),
    );
    return bag;
  });
}

export function renameBag(bagId: number, name: string): AsyncThunk<GoBag> {
  return commitChanges((unitOfWork) =>
    unitOfWork.saveRow('goBags', { ...requireBag(unitOfWork, bagId), name }),
  );
}

export function deleteBag(bagId: number): AsyncThunk {
  return commitChanges(async (unitOfWork) => {
    // SQLite would cascade, but the store learns only of explicit deletions.
    const itemIds = filterItemsByBag(unitOfWork.records.bagItems, bagId).map((item) => item.id);
    await unitOfWork.deleteRows('bagItems', itemIds);
    await unitOfWork.deleteRows('goBags', [bagId]);
  });
}

export function addBagItem(bagId: number, fields: Pick<BagItem, 'name' | 'qty'>): AsyncThunk {
  return commitChanges(async (unitOfWork) => {
    requireBag(unitOfWork, bagId);
    const sort = getNextSort(filterItemsByBag(unitOfWork.records.bagItems, bagId));
    await unitOfWork.saveRow('bagItems', { ...fields, bagId, packed: false, sort });
  });
}

/** Applies `changes` to each of `itemIds` that still exists. */
export function updateBagItems(
  itemIds: readonly number[],
  changes: Partial<Pick<BagItem, 'name' | 'qty' | 'packed'>>,
): AsyncThunk {
  return commitChanges(async (unitOfWork) => {
    const items = unitOfWork.records.bagItems.filter((item) => itemIds.includes(item.id));
    await unitOfWork.saveRows(
      'bagItems',
      items.map((item) => ({ ...item, ...changes })),
    );
  });
}

export function deleteBagItem(itemId: number): AsyncThunk {
  return commitChanges((unitOfWork) => unitOfWork.deleteRows('bagItems', [itemId]));
}

/** Undoes `deleteBagItem`. */
export function restoreBagItem(item: BagItem): AsyncThunk {
  return commitChanges(async (unitOfWork) => {
    requireBag(unitOfWork, item.bagId);
    await unitOfWork.saveRow('bagItems', item);
  });
}

export function moveBagItem({ id, bagId }: BagItem, direction: MoveDirection): AsyncThunk {
  return commitChanges(async (unitOfWork) => {
    const items = filterItemsByBag(unitOfWork.records.bagItems, bagId);
    await unitOfWork.saveRows('bagItems', moveRow(items, id, direction));
  });
}

/** Sets the `sort` of each item to its index in `orderedIds`. */
export function reorderBagItems(orderedIds: readonly number[]): AsyncThunk {
  return commitChanges(async (unitOfWork) => {
    const movedItems = unitOfWork.records.bagItems.flatMap((item) => {
      const sort = orderedIds.indexOf(item.id);
      return sort < 0 || sort === item.sort ? [] : [{ ...item, sort }];
    });
    await unitOfWork.saveRows('bagItems', movedItems);
  });
}
