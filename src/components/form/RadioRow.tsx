import type { ReactElement } from 'react';

import { useServices } from '@/hooks/useServices';

import { CheckMark } from '../ui/CheckMark';
import { ListRow } from '../ui/ListRow';

interface RadioRowProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({ isSelected, onSelect, ...rowProps }: RadioRowProps): ReactElement {
  const { haptics } = useServices();

  function selectOption(): void {
    haptics.playSelection();
    onSelect();
  }

  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={<CheckMark isChecked={isSelected} />}
      onPress={selectOption}
    />
  );
}
