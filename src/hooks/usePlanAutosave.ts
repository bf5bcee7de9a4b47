import { useState } from 'react';

import { describeError } from '@/domain/errors';
import { selectPlanBody } from '@/redux/selectors/infoSelectors';
import { savePlan } from '@/redux/thunks/infoThunks';
import { planSchema } from '@/validations/info';

import { useAppStatusListener } from './useAppStatusListener';
import { useStoreDispatch, useStoreSelector } from './useStore';

/** An object, so that two edits with equal text differ by identity. */
interface PlanEdit {
  body: string;
}

interface PlanAutosave {
  body: string;
  changeBody: (body: string) => void;
  /** Writes the uncommitted edit, if any. Resolves to true when `body` is stored. */
  flushEdit: () => Promise<boolean>;
  lengthError: string | null;
  writeError: string | null;
}

function getLengthError(body: string): string | null {
  return planSchema.shape.body.safeParse(body).error?.issues[0]?.message ?? null;
}

/** Writes every change without a debounce, because a killed process gets no chance to flush. */
export function usePlanAutosave(): PlanAutosave {
  const dispatch = useStoreDispatch();
  const storedBody = useStoreSelector(selectPlanBody);
  const [uncommittedEdit, setUncommittedEdit] = useState<PlanEdit | null>(null);
  const [writeError, setWriteError] = useState<string | null>(null);
  const body = uncommittedEdit?.body ?? storedBody;

  async function writeEdit(edit: PlanEdit): Promise<boolean> {
    if (getLengthError(edit.body)) return false;
    try {
      await dispatch(savePlan(edit.body));
    } catch (error) {
      setWriteError(describeError(error, 'Your text is still here. Please try again.'));
      return false;
    }
    setWriteError(null);
    setUncommittedEdit((latestEdit) => (latestEdit === edit ? null : latestEdit));
    return true;
  }

  function changeBody(nextBody: string): void {
    const edit = { body: nextBody };
    setUncommittedEdit(edit);
    writeEdit(edit);
  }

  async function flushEdit(): Promise<boolean> {
    return uncommittedEdit ? writeEdit(uncommittedEdit) : true;
  }

  // Retries a failed write on backgrounding, and on return from freeing storage.
  useAppStatusListener(flushEdit);

  return { body, changeBody, flushEdit, lengthError: getLengthError(body), writeError };
}
