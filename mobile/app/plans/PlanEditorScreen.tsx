import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { PlanEditor } from '#mobile/components/plans/editor/PlanEditor.tsx';
import { PlanFooter } from '#mobile/components/plans/editor/PlanFooter.tsx';
import { PlanMenu } from '#mobile/components/plans/editor/PlanMenu.tsx';
import { UnsentChangeNotices } from '#mobile/components/plans/UnsentChangeNotices.tsx';
import { WeekSwitcher } from '#mobile/components/plans/week/WeekSwitcher.tsx';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { useEditablePlan } from '#mobile/lib/hooks/useCoaching.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { getMemberName } from '#mobile/lib/i18n/memberName.ts';

type PlanEditorScreenProps = StaticScreenProps<{ riderId: string; weekStart: string }>;

export function PlanEditorScreen({ route }: PlanEditorScreenProps): ReactNode {
  const { t } = useTranslation(['plans', 'performance']);
  const navigation = useNavigation();
  const { formatPower } = useFormatters();
  const { riderId, weekStart } = route.params;
  const query = useEditablePlan(riderId, weekStart);
  const plan = query.data;

  const headerProps = plan && {
    title: getMemberName(plan),
    subtitle:
      plan.ftpW === null
        ? t('performance:rider.noFtp')
        : t('editor.ftp', { ftp: formatPower(plan.ftpW).text }),
    actions: <PlanMenu plan={plan} />,
  };
  return (
    <Screen
      header={<Header {...headerProps} />}
      footer={plan && <PlanFooter plan={plan} />}
      onRefresh={query.refetch}
    >
      <WeekSwitcher
        weekStart={weekStart}
        onChange={(date) => navigation.navigate('PlanEditor', { riderId, weekStart: date })}
      />
      <UnsentChangeNotices />
      {plan ? <PlanEditor plan={plan} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
