import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FailedChangeNotice } from '#mobile/components/chat/FailedChangeNotice.tsx';
import { Notice } from '#mobile/components/ui/Notice.tsx';
import { GUTTER, SPACING } from '#mobile/constants/tokens.ts';
import { useIsOnline } from '#mobile/lib/hooks/useIsOnline.ts';
import { useReports } from '#mobile/lib/hooks/useModeration.ts';

export function ChatListNotices(): ReactNode {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const reportCount = useReports().data?.length ?? 0;
  return (
    <>
      {!isOnline && (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          message={t('list.offline')}
          style={styles.notice}
        />
      )}
      {reportCount > 0 && (
        <Notice
          tone="warning"
          icon="flag"
          message={t('reports.waiting', { count: reportCount })}
          action={{ label: t('reports.review'), onPress: () => navigation.navigate('Reports') }}
          style={styles.notice}
        />
      )}
      <FailedChangeNotice style={styles.notice} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: GUTTER, marginVertical: SPACING.xs },
});
