import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useThunkRunner } from '@/hooks/useThunkRunner';
import { toggleLoadEssential } from '@/redux/thunks/powerThunks';
import { MIN_TOUCH_SIZE } from '@/theme';
import type { PowerLoad } from '@/types/power';

import { SwitchTrack } from '../form/SwitchTrack';
import { Badge } from '../ui/Badge';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';
import { Touchable } from '../ui/Touchable';
import { getLoadIcon } from './loadAppearance';

interface LoadRowProps {
  load: PowerLoad;
  isLargest: boolean;
  onEdit: () => void;
}

export function LoadRow({ load, isLargest, onEdit }: LoadRowProps): ReactElement {
  const { formatNumber } = useFormatter();
  const { haptics } = useServices();
  const runThunk = useThunkRunner();
  const usageText = `${formatNumber(load.watts)} W · ${formatNumber(load.hoursPerDay)} h a day`;

  function toggleEssential(): void {
    haptics.playSelection();
    runThunk(toggleLoadEssential(load.id));
  }

  return (
    <ListRow
      title={load.name}
      badge={isLargest && <Badge label="Uses the most" tint="violet" />}
      subtitle={load.essential ? usageText : `${usageText} · not essential`}
      leading={
        <IconCircle icon={getLoadIcon(load.name)} tint={load.essential ? 'blue' : 'neutral'} />
      }
      onPress={onEdit}
      action={
        <Touchable
          role="switch"
          aria-label={`${load.name} is essential`}
          aria-checked={load.essential}
          onPress={toggleEssential}
          style={styles.switch}
        >
          <SwitchTrack isOn={load.essential} />
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  switch: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
