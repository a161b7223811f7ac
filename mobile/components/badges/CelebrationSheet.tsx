import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

import type { RideAchievements } from '@bunchline/core/contract/scoring.ts';
import { FtpOffer } from '#mobile/components/performance/FtpOffer.tsx';
import { Button } from '#mobile/components/ui/Button.tsx';
import { playHaptic } from '#mobile/components/ui/haptics.ts';
import { Sheet } from '#mobile/components/ui/Sheet.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { DURATIONS_MS, SPRINGS } from '#mobile/constants/motion.ts';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useIsScreenVisible } from '#mobile/lib/hooks/useIsScreenVisible.ts';
import { useNextCelebration } from '#mobile/lib/hooks/useScoring.ts';

import { BadgeMedal } from './BadgeMedal.tsx';
import { LevelMedal } from './LevelMedal.tsx';
import { NewPowerBests } from './NewPowerBests.tsx';

const INITIAL_MEDAL_SCALE = 0.4;

interface AwardProps {
  medal: ReactNode;
  kind: string;
  name: string;
}

/** The medal springs to its full size once the sheet has opened. */
function Award({ medal, kind, name }: AwardProps): ReactNode {
  const scale = useSharedValue(INITIAL_MEDAL_SCALE);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(
    () => scale.set(withDelay(DURATIONS_MS.enter, withSpring(1, SPRINGS.movement))),
    [scale],
  );
  return (
    <View accessible style={styles.award}>
      <Animated.View style={[styles.medal, scaleStyle]}>{medal}</Animated.View>
      <Text variant="caption" color="onSurfaceTertiary" align="center">
        {kind}
      </Text>
      <Text variant="label" align="center">
        {name}
      </Text>
    </View>
  );
}

function Achievements({ badgeCodes, level, powerBests }: RideAchievements): ReactNode {
  const { t } = useTranslation('scoring');
  const awardCount = badgeCodes.length + (level === null ? 0 : 1);
  const size = awardCount === 1 ? 'large' : 'medium';
  useEffect(() => playHaptic('success'), []);
  return (
    <>
      {awardCount > 0 && (
        <View style={styles.awards}>
          {level !== null && (
            <Award
              medal={<LevelMedal level={level} size={size} />}
              kind={t('celebration.newLevel')}
              name={t('level.title', { level })}
            />
          )}
          {badgeCodes.map((code) => (
            <Award
              key={code}
              medal={<BadgeMedal code={code} size={size} />}
              kind={t('celebration.newBadge')}
              name={t(`badges.names.${code}`)}
            />
          ))}
        </View>
      )}
      <FtpOffer bests={powerBests} />
      <NewPowerBests period="allTime" bests={powerBests} />
      <NewPowerBests period="last90Days" bests={powerBests} />
    </>
  );
}

/** Shows what an uploaded ride achieved. It opens only while its screen is visible. */
export function CelebrationSheet(): ReactNode {
  const { t } = useTranslation(['scoring', 'common']);
  const isScreenVisible = useIsScreenVisible();
  const celebration = useNextCelebration();
  const closeSheet = (): void => celebration?.markAsSeen();
  return (
    <Sheet
      isVisible={isScreenVisible && celebration !== undefined}
      title={t('celebration.title')}
      subtitle={t('celebration.subtitle')}
      footer={<Button label={t('common:actions.done')} onPress={closeSheet} />}
      onClose={closeSheet}
    >
      {celebration && <Achievements {...celebration.achievements} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  awards: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  award: { flexGrow: 1, flexBasis: '33%', alignItems: 'center' },
  medal: { marginBottom: SPACING.sm },
});
