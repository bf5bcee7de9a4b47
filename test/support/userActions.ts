import * as fc from 'fast-check';

import { BAG_TEMPLATES } from '@/content/bagTemplates';
import { createBatchFields } from '@/domain/supplies/lines';
import { createPackItems, listPackLines } from '@/domain/supplies/packs';
import { createBagFromTemplate, deleteBag, updateBagItems } from '@/redux/thunks/bagThunks';
import { applyPackItems, updateHousehold } from '@/redux/thunks/householdThunks';
import { deleteContact, moveContact, saveContact, savePlan } from '@/redux/thunks/infoThunks';
import { endOutage, logFridgeOpening, startOutage } from '@/redux/thunks/outageThunks';
import { deletePowerSource, savePowerSource } from '@/redux/thunks/powerThunks';
import {
  addSupplies,
  clearExpiredBatches,
  decreaseQuantity,
  deleteSupplies,
  editSupply,
  increaseQuantity,
} from '@/redux/thunks/supplyThunks';

import { buildFoodItem, TODAY } from './builders';

const NAMES = ['Beans', 'beans', 'Rice', 'Crème ☕', "O'Neil; --"];
const EXPIRIES = [null, '2026-12-31', '2027-02-01', '2028-01-01'];

/** What the user has been told is saved, reduced to figures that are simple to predict. */
export function summarizeRecords(records) {
  return {
    adults: records.household.adults,
    supplyQuantity: sumQuantities(records.supplyItems),
    contactNames: records.contacts.map(({ name }) => name),
    planBody: records.plan?.body ?? '',
    bagItemCount: records.bagItems.length,
    packedCount: records.bagItems.filter(({ packed }) => packed).length,
    sourceCount: records.powerSources.length,
    openOutageCount: records.outages.filter(({ endedAt }) => endedAt === null).length,
    fridgeOpenedCount: records.outages.reduce(
      (total, outage) => total + outage.fridgeOpenedCount,
      0,
    ),
  };
}

function sumQuantities(items) {
  return items.reduce((total, { quantity }) => total + quantity, 0);
}

function isExpired({ expiresOn }) {
  return expiresOn !== null && expiresOn < TODAY;
}

function pickElement(elements, seed) {
  return elements[seed % elements.length];
}

/**
 * Each returns a thunk and the `changes` to the model that its success must cause, or undefined
 * when the row that it needs does not exist.
 */
const ACTIONS = {
  addSupply(_records, model, seed) {
    const fields = {
      ...createBatchFields(buildFoodItem(), seed % 9),
      name: pickElement(NAMES, seed),
      expiresOn: pickElement(EXPIRIES, seed),
    };
    return {
      thunk: addSupplies([fields]),
      changes: { supplyQuantity: model.supplyQuantity + fields.quantity },
    };
  },
  editSupply({ supplyItems }, model, seed) {
    const item = pickElement(supplyItems, seed);
    const edits = {
      name: pickElement(NAMES, seed),
      quantity: seed % 7,
      targetQty: seed % 11,
      hasCustomTarget: true,
    };
    return (
      item && {
        thunk: editSupply(item.id, { ...item, ...edits }),
        changes: { supplyQuantity: model.supplyQuantity - item.quantity + edits.quantity },
      }
    );
  },
  increaseQuantity({ supplyItems }, model, seed) {
    const item = pickElement(supplyItems, seed);
    return (
      item && {
        thunk: increaseQuantity(item),
        changes: { supplyQuantity: model.supplyQuantity + 1 },
      }
    );
  },
  decreaseQuantity({ supplyItems }, model, seed) {
    const item = pickElement(
      supplyItems.filter((batch) => batch.quantity > 0 && !isExpired(batch)),
      seed,
    );
    return (
      item && {
        thunk: decreaseQuantity(item),
        changes: { supplyQuantity: model.supplyQuantity - 1 },
      }
    );
  },
  deleteSupply({ supplyItems }, model, seed) {
    const item = pickElement(supplyItems, seed);
    return (
      item && {
        thunk: deleteSupplies([item.id]),
        changes: { supplyQuantity: model.supplyQuantity - item.quantity },
      }
    );
  },
  clearExpired: ({ supplyItems }, model) => ({
    thunk: clearExpiredBatches(supplyItems.map(({ id }) => id)),
    changes: {
      supplyQuantity: model.supplyQuantity - sumQuantities(supplyItems.filter(isExpired)),
    },
  }),
  applyPack: ({ household }) => ({
    thunk: applyPackItems(
      createPackItems(listPackLines('general', household), household, 'metric'),
    ),
    changes: {},
  }),
  changeAdults: (_records, _model, seed) => ({
    thunk: updateHousehold({ adults: 1 + (seed % 20) }),
    changes: { adults: 1 + (seed % 20) },
  }),
  addContact(_records, model, seed) {
    const name = pickElement(NAMES, seed);
    return {
      thunk: saveContact({ name, relation: '', phone: '555 0142' }),
      changes: { contactNames: [...model.contactNames, name] },
    };
  },
  moveContact({ contacts }, _model, seed) {
    const contact = pickElement(contacts, seed);
    return contact && { thunk: moveContact(contact.id, 'up'), changes: {} };
  },
  deleteFirstContact: ({ contacts: [contact] }, model) =>
    contact && {
      thunk: deleteContact(contact.id),
      changes: { contactNames: model.contactNames.slice(1) },
    },
  savePlan: (_records, _model, seed) => ({
    thunk: savePlan(`Plan ${seed}`),
    changes: { planBody: `Plan ${seed}` },
  }),
  createBag(_records, model, seed) {
    const template = pickElement(BAG_TEMPLATES, seed);
    return {
      thunk: createBagFromTemplate(template),
      changes: { bagItemCount: model.bagItemCount + template.items.length },
    };
  },
  packItem({ bagItems }, model, seed) {
    const item = pickElement(
      bagItems.filter(({ packed }) => !packed),
      seed,
    );
    return (
      item && {
        thunk: updateBagItems([item.id], { packed: true }),
        changes: { packedCount: model.packedCount + 1 },
      }
    );
  },
  deleteBag({ goBags, bagItems }, _model, seed) {
    const bag = pickElement(goBags, seed);
    const keptItems = bagItems.filter(({ bagId }) => bagId !== bag.id);
    return (
      bag && {
        thunk: deleteBag(bag.id),
        changes: {
          bagItemCount: keptItems.length,
          packedCount: keptItems.filter(({ packed }) => packed).length,
        },
      }
    );
  },
  addSource: (_records, model, seed) => ({
    thunk: savePowerSource({ name: 'Battery', capacityWh: seed + 1, chargePct: 50 }),
    changes: { sourceCount: model.sourceCount + 1 },
  }),
  deleteFirstSource: ({ powerSources: [source] }, model) =>
    source && {
      thunk: deletePowerSource(source.id),
      changes: { sourceCount: model.sourceCount - 1 },
    },
  startOutage: () => ({ thunk: startOutage(), changes: { openOutageCount: 1 } }),
  openFridge: (_records, model) => ({
    thunk: logFridgeOpening(),
    changes: { fridgeOpenedCount: model.fridgeOpenedCount + model.openOutageCount },
  }),
  endOutage: () => ({ thunk: endOutage(), changes: { openOutageCount: 0 } }),
};

export function createUserAction({ actionName, seed }, records, model) {
  return ACTIONS[actionName](records, model, seed);
}

export const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(ACTIONS), 'addSupply', 'addSupply', 'editSupply'),
  seed: fc.nat(1000),
  /** The index of the statement that fails, counted from BEGIN. */
  failingStatementIndex: fc.option(fc.nat(4), { freq: 2 }),
  shouldRelaunch: fc.integer({ min: 0, max: 5 }).map((value) => value === 0),
});
