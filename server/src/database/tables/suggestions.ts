import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

import type { SuggestionBasis } from '@bunchline/core/contract/suggestions.ts';

export interface SuggestionTables {
  suggestions: {
    id: Generated<string>;
    sequenceNumber: GeneratedAlways<number>;
    userId: string;
    createdAt: Date;
    /** The user's local date at `createdAt`, by which the daily limit counts. */
    requestDate: string;
    /** The day that the advice is for. */
    date: string;
    title: string;
    text: string;
    basis: JSONColumnType<SuggestionBasis>;
  };
}
