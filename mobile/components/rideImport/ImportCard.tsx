import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RideImport } from '@bunchline/core/contract/rideImports.ts';
import { Card } from '#mobile/components/ui/Card.tsx';
import { Icon } from '#mobile/components/ui/Icon.tsx';
import { StatusPill } from '#mobile/components/ui/StatusPill.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';

import { ImportProgress } from './ImportProgress.tsx';
import { ImportResultCard } from './ImportResultCard.tsx';
import { listOutcomeCounts, OUTCOME_APPEARANCE } from './outcomes.ts';

/** An import in a list. A single file opens its ride, and an archive its results. */
export function ImportCard({ rideImport }: { rideImport: RideImport }): ReactNode {
  const { t } = useTranslation('rideImport');
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  if (rideImport.onlyResult) {
    return <ImportResultCard result={rideImport.onlyResult} />;
  }
  const outcomeCounts = listOutcomeCounts(rideImport);
  if (outcomeCounts.length === 0) {
    return (
      <Card>
        <ImportProgress rideImport={rideImport} />
      </Card>
    );
  }
  return (
    <Card onPress={() => navigation.navigate('RideImportResults', { importId: rideImport.id })}>
      <ImportProgress
        rideImport={rideImport}
        accessory={<Icon name="chevron-forward" size="sm" color="fieldOutline" />}
      />
      <View style={styles.pills}>
        {outcomeCounts.map(({ outcome, count }) => (
          <StatusPill
            key={outcome}
            tone={OUTCOME_APPEARANCE[outcome].tone}
            label={t(`outcomeCounts.${outcome}`, { number: formatNumber(count) })}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
