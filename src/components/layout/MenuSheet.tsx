import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDesignTokens } from '@/hooks/useDesignTokens';

import { Icon } from '../ui/Icon';
import type { IconName } from '../ui/iconSymbols';
import { ListRow } from '../ui/ListRow';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  description?: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
  isHidden?: boolean;
}

interface MenuSheetProps {
  title: string;
  actions: readonly MenuAction[];
  onClose: () => void;
}

/** A list of actions. Choosing one calls `onClose` first, so the action can open another sheet. */
export function MenuSheet({ title, actions, onClose }: MenuSheetProps): ReactElement {
  const { colors } = useDesignTokens();

  return (
    <Sheet title={title} isCompact onClose={onClose}>
      <View>
        {actions
          .filter((action) => !action.isHidden)
          .map(({ label, description, icon, onPress, isDestructive }) => (
            <ListRow
              key={label}
              title={label}
              titleColor={isDestructive ? colors.danger : undefined}
              subtitle={description}
              leading={<Icon name={icon} color={isDestructive ? colors.danger : colors.primary} />}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}
