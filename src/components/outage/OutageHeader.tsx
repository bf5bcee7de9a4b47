import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatInstant } from '@/domain/outageText';
import { useDesignTokens } from '@/hooks/useDesignTokens';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useStoreSelector } from '@/hooks/useStore';
import { selectToday } from '@/redux/selectors/recordSelectors';
import { spacing } from '@/theme';
import type { Outage } from '@/types/outage';

import { IconButton } from '../ui/IconButton';
import { TextLink } from '../ui/TextLink';
import { Typography } from '../ui/Typography';
import { OutageStartSheet } from './OutageStartSheet';

const CHANGE_LABEL = 'Change the start time';
/** The header does not scroll, so its text must leave room for the content. */
const MAX_FONT_SCALE = 1.3;

interface OutageHeaderProps {
  outage: Outage | undefined;
  onLeave: () => void;
}

export function OutageHeader({ outage, onLeave }: OutageHeaderProps): ReactElement {
  const { colors } = useDesignTokens();
  const formatter = useFormatter();
  const today = useStoreSelector(selectToday);
  const isNarrow = useIsNarrowLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);

  const changeControl = isNarrow ? (
    <IconButton icon="edit" label={CHANGE_LABEL} onPress={openSheet} />
  ) : (
    <TextLink label="Change" accessibilityLabel={CHANGE_LABEL} onPress={openSheet} />
  );

  return (
    <View style={styles.header}>
      <IconButton
        icon="chevronDown"
        label="Leave without ending the outage"
        color={colors.text}
        onPress={onLeave}
      />
      <View style={styles.text}>
        <Typography role="heading" variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          Outage Mode
        </Typography>
        {outage && (
          <Typography variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            Since {formatInstant(new Date(outage.startedAt), today, formatter)}
          </Typography>
        )}
      </View>
      {outage && changeControl}
      {outage && isSheetOpen && (
        <OutageStartSheet
          start={new Date(outage.startedAt)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    paddingRight: spacing.lg,
  },
  text: { flex: 1 },
});
