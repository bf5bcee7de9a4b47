import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDesignTokens } from '@/hooks/useDesignTokens';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useScrollToFocusedInput } from '@/hooks/useScrollToFocusedInput';
import { radii, spacing } from '@/theme';

import { IconButton } from '../ui/IconButton';
import { Typography } from '../ui/Typography';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';
import { SheetStatusContext } from './SheetStatusContext';

const HANDLE_HEIGHT = 16;

export interface SheetProps {
  title: string;
  /** Must unmount the sheet. */
  onClose: () => void;
  /** Asks before closing, and turns off the swipe that closes. */
  isDirty?: boolean;
  /** Fits the sheet to its content instead of filling the screen. */
  isCompact?: boolean;
  headerAction?: ReactNode;
  /** Pinned below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet that is open while mounted. */
export function Sheet({
  title,
  onClose,
  isDirty = false,
  isCompact = false,
  headerAction,
  footer,
  children,
}: SheetProps): ReactElement {
  const { colors } = useDesignTokens();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - spacing.lg;
  const requestClose = useDiscardGuard(isDirty, onClose);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useScrollToFocusedInput(scrollRef);

  const [headerHeight, setHeaderHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const fittedHeight = Math.ceil(HANDLE_HEIGHT + headerHeight + contentHeight + footerHeight);
  const height = isCompact ? Math.min(fittedHeight, maxHeight) : maxHeight;
  const snapPoints = useMemo(() => [height], [height]);

  const [hasOpened, setHasOpened] = useState(false);

  // The keyboard belongs to an input behind the sheet when it opens, and inside it when it closes.
  useEffect(() => {
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, []);

  // BottomSheetModal is avoided: it animates out after unmounting, and a mistimed dismiss() blocks it.
  return (
    <Overlay label={title} onBack={requestClose}>
      <Scrim onPress={requestClose} />
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        snapPoints={snapPoints}
        topInset={insets.top}
        enableDynamicSizing={false}
        enablePanDownToClose={!isDirty}
        keyboardBlurBehavior="restore"
        onChange={() => setHasOpened(true)}
        onClose={onClose}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
      >
        <SheetStatusContext value={hasOpened ? 'open' : 'opening'}>
          <View
            style={styles.header}
            onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
          >
            <Typography role="heading" variant="heading" numberOfLines={2} style={styles.title}>
              {title}
            </Typography>
            {headerAction}
            <IconButton
              icon="close"
              label="Close"
              color={colors.textSecondary}
              onPress={requestClose}
            />
          </View>
          <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
            <View
              ref={contentRef}
              style={styles.content}
              onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
            >
              {children}
            </View>
          </BottomSheetScrollView>
          <View
            style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </SheetStatusContext>
      </BottomSheet>
    </Overlay>
  );
}

// The library's own background and handle are separate accessibility elements without a function.
function SheetBackground(): ReactElement {
  const { colors } = useDesignTokens();
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.background, { backgroundColor: colors.surface }]}
    />
  );
}

function SheetHandle(): ReactElement {
  const { colors } = useDesignTokens();
  return (
    <View style={styles.handle}>
      <View style={[styles.grabber, { backgroundColor: colors.inputBorder }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    pointerEvents: 'none',
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  grabber: { width: 36, height: 4, marginBottom: spacing.xs, borderRadius: radii.pill },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
