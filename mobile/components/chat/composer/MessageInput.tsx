import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import {
  findMentionQuery,
  insertMention,
  listMentionedIds,
  type MentionQuery,
  type NamedUser,
} from '@bunchline/core/chat/mentions.ts';
import { MAX_MESSAGE_LENGTH, type EditMessageRequest } from '@bunchline/core/contract/messages.ts';
import { filterByName } from '@bunchline/core/filterByName.ts';
import { GlassSurface } from '#mobile/components/ui/GlassSurface.tsx';
import { IconButton } from '#mobile/components/ui/IconButton.tsx';
import { Notice } from '#mobile/components/ui/Notice.tsx';
import { ThemedTextInput } from '#mobile/components/ui/ThemedTextInput.tsx';
import { SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useNamedUsers } from '#mobile/lib/hooks/useMemberNames.ts';
import type { TextDraft } from '#mobile/lib/services/chat/drafts.ts';

import { MentionList } from './MentionList.tsx';

const CAPSULE_RADIUS = SIZES.touchTarget / 2 + SPACING.xs;
const MAX_INPUT_HEIGHT = 120;

interface MessageInputProps {
  /** Only a caption may be empty. */
  isCaption: boolean;
  isEditing?: boolean;
  memberIds: string[];
  draft: TextDraft;
  onChange: (draft: TextDraft) => void;
  onSubmit: (content: EditMessageRequest) => void;
  inputRef?: Ref<TextInput>;
  /** Shown inside the capsule, above the text. */
  children?: ReactNode;
  leadingButton?: ReactNode;
  /** Replaces the submit button while there is no text. */
  idleButton?: ReactNode;
}

/** The capsule in which a message is typed, with the @ list above it. */
export function MessageInput({
  isCaption,
  isEditing = false,
  memberIds,
  draft: { text, pickedUsers },
  onChange,
  onSubmit,
  inputRef,
  children,
  leadingButton,
  idleButton,
}: MessageInputProps): ReactNode {
  const { t } = useTranslation('chat');
  const { userId } = useAccount();
  const otherMembers = useNamedUsers(memberIds.filter((memberId) => memberId !== userId));
  // Null until the input reports where a change of the text has left the cursor.
  const [cursorIndex, setCursorIndex] = useState<number | null>(null);
  const query = findMentionQuery(text, cursorIndex ?? text.length);
  const suggestedUsers = query ? filterByName(otherMembers, query.searchText) : [];
  const body = text.trim();
  const characterCount = [...body].length;
  const isTooLong = characterCount > MAX_MESSAGE_LENGTH;

  function pickMention(mentionQuery: MentionQuery, user: NamedUser): void {
    const otherUsers = pickedUsers.filter((picked) => picked.userId !== user.userId);
    setCursorIndex(null);
    onChange({
      text: insertMention(text, mentionQuery, user.name),
      pickedUsers: [...otherUsers, user],
    });
  }

  return (
    <>
      {query && suggestedUsers.length > 0 && (
        <MentionList users={suggestedUsers} onPick={(user) => pickMention(query, user)} />
      )}
      {isTooLong && (
        <Notice
          tone="error"
          message={t('composer.tooLong', { maxLength: MAX_MESSAGE_LENGTH, length: characterCount })}
        />
      )}
      <GlassSurface radius={CAPSULE_RADIUS} style={styles.capsule}>
        {children}
        <View style={styles.row}>
          {leadingButton}
          <ThemedTextInput
            ref={inputRef}
            aria-label={t('composer.label')}
            placeholder={t(isCaption ? 'composer.caption' : 'composer.label')}
            autoFocus={isEditing}
            multiline
            value={text}
            onChangeText={(changedText) => onChange({ text: changedText, pickedUsers })}
            onSelectionChange={({ nativeEvent }) => setCursorIndex(nativeEvent.selection.end)}
            style={[styles.input, !leadingButton && styles.indentedInput]}
          />
          {body === '' && idleButton ? (
            idleButton
          ) : (
            <IconButton
              icon={isEditing ? 'checkmark' : 'arrow-up'}
              label={t(isEditing ? 'composer.saveEdit' : 'composer.send')}
              variant="primary"
              isDisabled={(body === '' && !isCaption) || isTooLong}
              onPress={() => onSubmit({ body, mentions: listMentionedIds(body, pickedUsers) })}
            />
          )}
        </View>
      </GlassSurface>
    </>
  );
}

const styles = StyleSheet.create({
  capsule: { padding: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  input: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
  },
  indentedInput: { paddingLeft: SPACING.md },
});
