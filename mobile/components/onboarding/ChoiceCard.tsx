import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconAvatar } from '#mobile/components/ui/Avatar.tsx';
import { Card } from '#mobile/components/ui/Card.tsx';
import { Icon, type IconName } from '#mobile/components/ui/Icon.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';

interface ChoiceCardProps {
  icon: IconName;
  title: string;
  summary: string;
  onPress: () => void;
}

export function ChoiceCard({ icon, title, summary, onPress }: ChoiceCardProps): ReactNode {
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconAvatar icon={icon} size="md" />
      <View style={styles.texts}>
        <Text variant="headline">{title}</Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {summary}
        </Text>
      </View>
      <Icon name="chevron-forward" size="sm" color="fieldOutline" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
