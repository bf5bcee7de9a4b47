import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useVaultState } from '@/hooks/useVaultSession';
import type { VaultSession } from '@/redux/vault/vaultSession';
import { spacing } from '@/theme';

interface ConcealableViewProps {
  session: VaultSession;
  children: ReactNode;
}

/**
 * Hides `children` while the vault is concealed or closed. It subscribes to the session because
 * props reach a sheet one render late. The children stay mounted, so an input keeps its focus.
 */
export function ConcealableView({ session, children }: ConcealableViewProps): ReactElement {
  const state = useVaultState(session);
  const isHidden = state.status !== 'unlocked' || state.isConcealed;

  return (
    <View
      aria-hidden={isHidden}
      collapsable={false}
      style={[styles.content, isHidden && styles.hidden]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
