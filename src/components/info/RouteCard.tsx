import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';
import type { EvacuationRoute } from '@/types/info';

import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Typography } from '../ui/Typography';
import { RouteDetails } from './RouteDetails';

interface RouteCardProps {
  route: EvacuationRoute;
  onEdit: () => void;
}

export function RouteCard({ route, onEdit }: RouteCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Typography role="heading" variant="subheading" style={styles.name}>
          {route.name}
        </Typography>
        <IconButton icon="edit" label={`Edit ${route.name}`} onPress={onEdit} />
      </View>
      <RouteDetails route={route} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -spacing.md },
  name: { flex: 1, paddingVertical: spacing.md },
});
