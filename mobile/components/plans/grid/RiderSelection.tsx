import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { GridRow, PlanAction, PlanStatus } from '@bunchline/core/contract/plans.ts';
import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { Avatar } from '#mobile/components/ui/Avatar.tsx';
import { Button } from '#mobile/components/ui/Button.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { SectionHeader } from '#mobile/components/ui/SectionHeader.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { GUTTER, SPACING } from '#mobile/constants/tokens.ts';
import { useChangePlans, useWeekGrid } from '#mobile/lib/hooks/useCoaching.ts';
import { useConfirmation } from '#mobile/lib/hooks/useConfirmation.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { getMemberName } from '#mobile/lib/i18n/memberName.ts';

import { formatRiderNames } from './formatRiderNames.ts';
import { usePlanLabels } from '../usePlanLabels.ts';

interface RiderSelectionProps {
  title: string;
  hint: string;
  weekStart: string;
  /** The rider whose week is assigned. Their own plan needs no confirmation. */
  sourceRiderId?: string;
  isCandidate?: (row: GridRow) => boolean;
  isPreselected: (row: GridRow) => boolean;
  createAction: (status: PlanStatus) => PlanAction;
}

/** A screen that applies one action to the plans of the selected riders. */
export function RiderSelection({
  title,
  hint,
  weekStart,
  sourceRiderId,
  isCandidate,
  isPreselected,
  createAction,
}: RiderSelectionProps): ReactNode {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const changePlans = useChangePlans();
  const requestConfirmation = useConfirmation();
  const showError = useErrorToast();
  const { formatWeekRange } = usePlanLabels();
  const query = useWeekGrid(weekStart);
  const [manualIds, setManualIds] = useState<string[]>();

  const candidates = (query.data ?? [])
    .filter((row) => isCandidate?.(row) ?? true)
    .sort((a, b) => getMemberName(a).localeCompare(getMemberName(b)));
  const selectedRows = candidates.filter(
    (row) => manualIds?.includes(row.riderId) ?? isPreselected(row),
  );
  const count = selectedRows.length;
  const isAllSelected = count === candidates.length;

  const saving = useMutation({
    mutationFn: ({ status, plans }: { status: PlanStatus; plans: GridRow[] }) =>
      changePlans(
        { weekStart, action: createAction(status), plans },
        t(`results.${status}`, { count: plans.length }),
      ),
    onSuccess: () => navigation.navigate('TeamPlans', { weekStart }, { pop: true }),
    onError: showError,
  });

  function isReplaced({ riderId, status }: GridRow): boolean {
    return status !== null && riderId !== sourceRiderId;
  }

  function getWarning(row: GridRow): string | undefined {
    if (isReplaced(row)) {
      return t(row.isPublished ? 'selection.hasPlan' : 'selection.hasDraft');
    }
    return row.hasHighFatigue ? t('grid.highFatigue') : undefined;
  }

  function selectRows(rows: GridRow[]): void {
    setManualIds(rows.map(({ riderId }) => riderId));
  }

  function toggleRow(row: GridRow): void {
    const otherRows = selectedRows.filter(({ riderId }) => riderId !== row.riderId);
    selectRows(otherRows.length < count ? otherRows : [...otherRows, row]);
  }

  function submitSelection(status: PlanStatus): void {
    // Fixes the revisions now, so that a plan written during the confirmation is not replaced.
    const savePlans = (): void => saving.mutate({ status, plans: selectedRows });
    const replacedRows = selectedRows.filter(isReplaced);
    if (replacedRows.length === 0) {
      savePlans();
      return;
    }
    requestConfirmation({
      title: t('selection.replaceTitle', { count: replacedRows.length }),
      message: t('selection.replaceMessage', { names: formatRiderNames(replacedRows) }),
      confirmLabel: t('selection.replace'),
      isDestructive: true,
      onConfirm: savePlans,
    });
  }

  const isDisabled = count === 0 || saving.isPending || saving.isSuccess;
  const footer = (
    <>
      <Button
        label={t('selection.publish', { count })}
        isDisabled={isDisabled}
        onPress={() => submitSelection('published')}
      />
      <Button
        variant="text"
        size="small"
        label={t('selection.saveDrafts')}
        isDisabled={isDisabled}
        onPress={() => submitSelection('draft')}
      />
    </>
  );
  const listHeader = (
    <View style={styles.listHeader}>
      <Text color="onSurfaceVariant">{hint}</Text>
      <SectionHeader
        title={t('selection.selectedCount', { selectedCount: count, total: candidates.length })}
        action={{
          label: t(isAllSelected ? 'selection.selectNone' : 'selection.selectAll'),
          onPress: () => selectRows(isAllSelected ? [] : candidates),
        }}
      />
    </View>
  );

  return (
    <Screen
      header={<Header title={title} subtitle={formatWeekRange(weekStart)} />}
      footer={footer}
      isScrollable={false}
    >
      <FlashList
        data={candidates}
        keyExtractor={({ riderId }) => riderId}
        ListHeaderComponent={query.data ? listHeader : <QueryFallback query={query} />}
        renderItem={({ item: row }) => (
          <ListRow
            title={getMemberName(row)}
            subtitle={getWarning(row)}
            leading={<Avatar name={getMemberName(row)} size="sm" />}
            accessory="checkbox"
            isChecked={selectedRows.includes(row)}
            onPress={() => toggleRow(row)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
});
