import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { filterByName } from '@bunchline/core/filterByName.ts';
import { Avatar } from '#mobile/components/ui/Avatar.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { SearchField } from '#mobile/components/ui/SearchField.tsx';
import { EmptyState } from '#mobile/components/ui/StateViews.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { GUTTER, SPACING } from '#mobile/constants/tokens.ts';
import { useNamedUsers } from '#mobile/lib/hooks/useMemberNames.ts';
import { useMembers } from '#mobile/lib/hooks/useTeam.ts';

interface MemberPickerProps {
  hint: string;
  excludedIds: string[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

/** A searchable list of teammates with checkboxes. It fills a screen that does not scroll. */
export function MemberPicker({
  hint,
  excludedIds,
  selectedIds,
  onChange,
}: MemberPickerProps): ReactNode {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const membersQuery = useMembers();
  const memberIds = membersQuery.data?.map((member) => member.userId) ?? [];
  const candidates = useNamedUsers(memberIds.filter((userId) => !excludedIds.includes(userId)));

  function toggleSelection(userId: string): void {
    const otherIds = selectedIds.filter((selectedId) => selectedId !== userId);
    onChange(selectedIds.includes(userId) ? otherIds : [...otherIds, userId]);
  }

  if (!membersQuery.data) {
    return <QueryFallback query={membersQuery} />;
  }
  if (candidates.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title={t('picker.emptyTitle')}
        message={t('picker.emptyMessage')}
        action={{ label: t('picker.openTeam'), onPress: () => navigation.navigate('Team') }}
      />
    );
  }
  return (
    <>
      <View style={styles.section}>
        <SearchField label={t('picker.search')} value={searchText} onChangeText={setSearchText} />
      </View>
      <FlashList
        data={filterByName(candidates, searchText.trim())}
        keyExtractor={(user) => user.userId}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <Text variant="bodySmall" color="onSurfaceVariant" style={styles.section}>
            {hint}
          </Text>
        }
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            tone="neutral"
            title={t('picker.noMatchTitle')}
            message={t('picker.noMatchMessage')}
          />
        }
        renderItem={({ item: { userId, name } }) => (
          <ListRow
            title={name}
            accessibilityLabel={name}
            leading={<Avatar name={name} />}
            accessory="checkbox"
            isChecked={selectedIds.includes(userId)}
            onPress={() => toggleSelection(userId)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
});
