export interface NamedUser {
  userId: string;
  name: string;
}

export interface MentionQuery {
  /** The index of the "@". */
  startIndex: number;
  searchText: string;
}

interface TextSegment {
  text: string;
  /** Set when `text` is a mention. */
  userId?: string;
}

/** Finds the mention being typed at the cursor. The "@" of an email address starts none. */
export function findMentionQuery(text: string, cursorIndex: number): MentionQuery | null {
  const precedingText = text.slice(0, cursorIndex);
  const searchText = /(?:^|[^\p{L}\p{N}])@((?!\s)[^@\n]*)$/u.exec(precedingText)?.[1];
  return searchText === undefined
    ? null
    : { startIndex: precedingText.lastIndexOf('@'), searchText };
}

/** Replaces the query with the whole name and a space. */
export function insertMention(
  text: string,
  { startIndex, searchText }: MentionQuery,
  name: string,
): string {
  const followingText = text.slice(startIndex + 1 + searchText.length).replace(/^ /, '');
  return `${text.slice(0, startIndex)}@${name} ${followingText}`;
}

function isMentionAt(text: string, index: number, name: string): boolean {
  const mention = `@${name}`;
  return (
    text.startsWith(mention, index) && !/[\p{L}\p{N}]/u.test(text.charAt(index + mention.length))
  );
}

/** Splits `text` at each "@name" of `users`. Where two names match, the longer one wins. */
export function splitMentions(text: string, users: NamedUser[]): TextSegment[] {
  const candidates = [...users].sort((first, second) => second.name.length - first.name.length);
  const segments: TextSegment[] = [];
  let startIndex = 0;
  for (const { index } of text.matchAll(/@/g)) {
    const user = candidates.find(({ name }) => isMentionAt(text, index, name));
    if (user && index >= startIndex) {
      segments.push(
        { text: text.slice(startIndex, index) },
        { text: `@${user.name}`, userId: user.userId },
      );
      startIndex = index + 1 + user.name.length;
    }
  }
  return [...segments, { text: text.slice(startIndex) }].filter((segment) => segment.text !== '');
}

/** Returns the ids of the picked users whose name is still in `text`. */
export function listMentionedIds(text: string, pickedUsers: NamedUser[]): string[] {
  const mentions = splitMentions(text, pickedUsers).map((segment) => segment.text);
  return pickedUsers.filter(({ name }) => mentions.includes(`@${name}`)).map((user) => user.userId);
}
