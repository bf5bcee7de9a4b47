import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Notice } from '../ui/Notice';
import type { SupplyForm } from './supplyForm';

interface UnitChangeNoticeProps {
  form: SupplyForm;
  storedUnit: string;
}

/** A unit applies to the whole line, but the quantities of its other batches are not converted. */
export function UnitChangeNotice({ form, storedUnit }: UnitChangeNoticeProps): ReactElement | null {
  const unit = useWatch({ control: form.control, name: 'unit' });
  if (unit === storedUnit) return null;

  return (
    <Notice
      icon="info"
      tint="amber"
      title={`Every batch changes to ${unit}`}
      message="The others keep their numbers, so check them after saving."
    />
  );
}
