import { Portal, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';

import { useBackHandler } from '@/hooks/useBackHandler';
import { DesignTokensContext, useDesignTokens } from '@/hooks/useDesignTokens';

interface OverlayStack {
  topId: string | undefined;
  setIds: Dispatch<SetStateAction<string[]>>;
}

const OverlayStackContext = createContext<OverlayStack>({
  topId: undefined,
  setIds: () => undefined,
});

/** Draws each `Overlay` above `children`, and hides what is covered from screen readers. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [ids, setIds] = useState<string[]>([]);
  const stack = useMemo(() => ({ topId: ids.at(-1), setIds }), [ids]);

  return (
    <OverlayStackContext value={stack}>
      <PortalProvider>
        <View aria-hidden={ids.length > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </OverlayStackContext>
  );
}

interface OverlayProps {
  label: string;
  onBack: () => void;
  children: ReactNode;
}

/**
 * A modal layer that exists while mounted. Its children render in `OverlayHost`, so they have no
 * navigation context, and props reach them one render late: keep the state of an input inside.
 */
export function Overlay({ label, onBack, children }: OverlayProps): ReactElement {
  const id = useId();
  const tokens = useDesignTokens();
  const { topId, setIds } = useContext(OverlayStackContext);

  useBackHandler(onBack);
  useEffect(() => {
    setIds((ids) => [...ids, id]);
    return () => setIds((ids) => ids.filter((openId) => openId !== id));
  }, [id, setIds]);

  return (
    <Portal name={id}>
      <DesignTokensContext key={id} value={tokens}>
        <Animated.View
          role="dialog"
          aria-label={label}
          aria-hidden={topId !== id}
          onAccessibilityEscape={onBack}
          exiting={FadeOut.duration(140)}
          style={StyleSheet.absoluteFill}
        >
          {children}
        </Animated.View>
      </DesignTokensContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
