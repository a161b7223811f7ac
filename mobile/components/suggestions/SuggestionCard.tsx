import type { ReactNode } from 'react';

export function SuggestionCard(): ReactNode {
  return null;
}
