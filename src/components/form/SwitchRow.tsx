import type { ReactElement, ReactNode } from 'react';

import { useServices } from '@/hooks/useServices';

import { ListRow } from '../ui/ListRow';
import { SwitchTrack } from './SwitchTrack';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { haptics } = useServices();

  function toggleSwitch(): void {
    haptics.playSelection();
    onChange(!isOn);
  }

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      trailing={<SwitchTrack isOn={isOn} />}
      onPress={toggleSwitch}
    />
  );
}
