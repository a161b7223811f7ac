import type { ReactNode } from 'react';

import { Text } from './Text.tsx';

/** About two lines of the `title` variant on a small phone. */
const MAX_TITLE_LENGTH = 40;

/** The full name of what a screen shows. A long name is set smaller, not truncated. */
export function NameHeading({ name }: { name: string }): ReactNode {
  return (
    <Text role="heading" variant={name.length > MAX_TITLE_LENGTH ? 'headline' : 'title'}>
      {name}
    </Text>
  );
}
