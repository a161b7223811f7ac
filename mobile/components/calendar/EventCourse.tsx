import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CourseOverview } from '#mobile/components/routes/CourseOverview.tsx';
import { RouteExports } from '#mobile/components/routes/RouteExports.tsx';
import { Button } from '#mobile/components/ui/Button.tsx';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { SectionHeader } from '#mobile/components/ui/SectionHeader.tsx';
import { usePrepareRide } from '#mobile/lib/hooks/usePrepareRide.ts';
import { useRoute } from '#mobile/lib/hooks/useRoutes.ts';

export function EventCourse({ routeId }: { routeId: string }): ReactNode {
  const { t } = useTranslation('calendar');
  const { route, query } = useRoute(routeId);
  return (
    <>
      <SectionHeader title={t('detail.course')} />
      {route ? (
        <>
          <CourseOverview route={route} />
          <RouteExports route={route} />
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </>
  );
}

export function RideCourseButton({ routeId }: { routeId: string }): ReactNode {
  const { t } = useTranslation('calendar');
  const { route } = useRoute(routeId);
  const prepareRide = usePrepareRide();
  return (
    <Button
      label={t('detail.rideCourse')}
      icon="navigate-outline"
      size="large"
      isDisabled={!route}
      onPress={() => prepareRide({ route })}
    />
  );
}
