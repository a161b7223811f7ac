import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '#mobile/components/ui/Card.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';

interface ReportCardProps {
  title: string;
  summary?: string;
  children: ReactNode;
}

/** One titled section of a ride's report. */
export function ReportCard({ title, summary, children }: ReportCardProps): ReactNode {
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
