import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { REGIONS } from '@/content/regions';
import { spacing } from '@/theme';
import type { Region } from '@/types/content';

import { RadioRow } from '../form/RadioRow';
import { CardList } from '../ui/CardList';
import { SectionHeading } from '../ui/SectionHeading';

interface RegionListProps {
  selectedKey: string;
  /** The region group to list first. */
  firstGroup: string;
  onSelect: (region: Region) => void;
}

export function RegionList({ selectedKey, firstGroup, onSelect }: RegionListProps): ReactElement {
  const groups = new Set([firstGroup, ...REGIONS.map((region) => region.group)]);

  return (
    <View role="radiogroup" aria-label="Region" style={styles.list}>
      {[...groups].map((group) => (
        <Fragment key={group}>
          <SectionHeading title={group} />
          <CardList>
            {REGIONS.filter((region) => region.group === group).map((region) => (
              <RadioRow
                key={region.key}
                title={region.name}
                isSelected={region.key === selectedKey}
                onSelect={() => onSelect(region)}
              />
            ))}
          </CardList>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
