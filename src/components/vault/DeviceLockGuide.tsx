import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { EmptyPanel } from '../common/EmptyPanel';
import { CardList } from '../ui/CardList';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';
import { SectionHeading } from '../ui/SectionHeading';

const SETUP_STEPS = Platform.select({
  ios: {
    location: 'Then tap Face ID & Passcode, or Touch ID & Passcode',
    action: 'Tap Turn Passcode On',
  },
  default: {
    location: 'Then tap Security, or search for Screen lock',
    action: 'Choose a PIN, pattern or password',
  },
});

export function DeviceLockGuide({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <>
      <EmptyPanel
        illustration="lock"
        title="Set up a screen lock first"
        message="The vault relies on this phone’s screen lock, so it stays closed without one."
        action={{ label: 'Check again', onPress: onRetry }}
      />
      <SectionHeading title="How to set one up" />
      <CardList>
        <ListRow
          title="1. Open this phone’s Settings app"
          subtitle={SETUP_STEPS.location}
          leading={<IconCircle icon="settings" tint="neutral" />}
        />
        <ListRow
          title={`2. ${SETUP_STEPS.action}`}
          subtitle="Adding a fingerprint or face is optional"
          leading={<IconCircle icon="key" tint="violet" />}
        />
        <ListRow
          title="3. Come back here"
          subtitle="The vault is then ready to unlock"
          leading={<IconCircle icon="check" tint="green" />}
        />
      </CardList>
    </>
  );
}
