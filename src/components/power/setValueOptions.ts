import type { SetValueConfig } from 'react-hook-form';

/** Makes `setValue` count as an edit: it clears the field's error and enables the discard guard. */
export const USER_EDIT_OPTIONS: SetValueConfig = { shouldDirty: true, shouldValidate: true };
