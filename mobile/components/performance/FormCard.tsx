import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { getCurrentForm } from '@bunchline/core/training/form.ts';
import { Card } from '#mobile/components/ui/Card.tsx';
import { Icon } from '#mobile/components/ui/Icon.tsx';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useFormHistory } from '#mobile/lib/hooks/usePerformance.ts';

import { FormSummary } from './FormSummary.tsx';

/** Home's card of today's form. It opens Performance. */
export function FormCard(): ReactNode {
  const navigation = useNavigation();
  const query = useFormHistory(useAccount().userId);
  if (!query.data) {
    return (
      <Card isPadded={false}>
        <QueryFallback query={query} />
      </Card>
    );
  }
  return (
    <Card onPress={() => navigation.navigate('Performance')}>
      <FormSummary
        form={getCurrentForm(query.data)}
        accessory={<Icon name="chevron-forward" size="sm" color="fieldOutline" />}
      />
    </Card>
  );
}
