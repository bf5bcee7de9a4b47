import * as fc from 'fast-check';

import { groupIntoLines, pickLineFields } from '@/domain/supplies/lines';
import { backupTablesSchema } from '@/validations/backupTables';

import {
  createSeededServices,
  launchStore,
  openConnection,
  readStoredRecords,
} from '../support/testServices';
import { createUserAction, stepArbitrary, summarizeRecords } from '../support/userActions';

const RUN_COUNT = 25;
const stepsArbitrary = fc.array(stepArbitrary, { minLength: 30, maxLength: 50 });

/** Resolves to whether the thunk confirmed its write. */
async function dispatchWithFailure(store, connection, thunk, failingStatementIndex) {
  let statementIndex = 0;
  connection.failWhen(() => statementIndex++ === failingStatementIndex);
  const [{ status }] = await Promise.allSettled([store.dispatch(thunk)]);
  connection.clearFailure();
  return status === 'fulfilled';
}

/** Runs random actions with write failures and relaunches, and calls `checkStep` after each. */
function assertAfterEachStep(checkStep) {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    let services = await createSeededServices();
    let store = await launchStore(services);
    let model = summarizeRecords(store.getState().records);

    for (const step of steps) {
      const action = createUserAction(step, store.getState().records, model);
      if (!action) continue;
      const isConfirmed = await dispatchWithFailure(
        store,
        services.database,
        action.thunk,
        step.failingStatementIndex,
      );
      if (isConfirmed) model = { ...model, ...action.changes };

      if (step.shouldRelaunch) {
        services = { ...services, database: await openConnection(services.database.exportBytes()) };
        store = await launchStore(services);
      }
      await checkStep({ step, isConfirmed, services, model, records: store.getState().records });
    }
  });
  return fc.assert(property, { numRuns: RUN_COUNT });
}

it('keeps the store equal to the database', () =>
  assertAfterEachStep(async ({ services, records }) => {
    expect(records).toEqual(await readStoredRecords(services));
  }));

it('holds exactly the writes that were confirmed', () =>
  assertAfterEachStep(({ records, model }) => {
    expect(summarizeRecords(records)).toEqual(model);
  }));

it('confirms every write that has no injected failure', () =>
  assertAfterEachStep(({ step, isConfirmed }) => {
    expect(isConfirmed || step.failingStatementIndex !== null).toBe(true);
  }));

it('keeps the line fields equal across the batches of a line', () =>
  assertAfterEachStep(({ records }) => {
    const lines = [...groupIntoLines(records.supplyItems).values()];

    expect(lines.flatMap(({ batches }) => batches.map(pickLineFields))).toEqual(
      lines.flatMap(({ head, batches }) => batches.map(() => pickLineFields(head))),
    );
  }));

it('reaches only states that a backup accepts', () =>
  assertAfterEachStep(({ records }) => {
    expect(backupTablesSchema.safeParse(records).error).toBeUndefined();
  }));
