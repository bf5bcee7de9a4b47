import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenFrame } from '../layout/ScreenFrame';
import { EmptyPanel } from './EmptyPanel';

interface FailureViewProps {
  title: string;
  message: string;
  onRetry: () => void;
}

/** Fills the screen when the app cannot continue. It offers a retry and never deletes data. */
export function FailureView({ title, message, onRetry }: FailureViewProps): ReactElement {
  return (
    <ScreenFrame>
      <View style={styles.centered}>
        <EmptyPanel
          illustration="box"
          title={title}
          message={message}
          action={{ label: 'Try again', onPress: onRetry }}
        />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
});
