import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '#mobile/components/ui/Card.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';

interface TitledCardProps {
  title: string;
  summary?: string;
  children: ReactNode;
}

export function TitledCard({ title, summary, children }: TitledCardProps): ReactNode {
  return (
    <Card>
      <View>
        <Text role="heading" variant="headline">
          {title}
        </Text>
        {summary !== undefined && (
          <Text variant="bodySmall" color="onSurfaceTertiary">
            {summary}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}
