import type { SuggestionContent } from '@bunchline/core/contract/suggestions.ts';
import type {
  SuggestionInput,
  SuggestionProvider,
} from '@bunchline/server/integrations/suggestionProvider.ts';

type Outcome = SuggestionContent | 'reject' | 'hang';

const DEFAULT_CONTENT = { title: 'Ride for an hour', text: 'The weather is fine.' };

/** Records its inputs and gives the outcome that a test has set. */
export class FakeSuggestionProvider implements SuggestionProvider {
  inputs: SuggestionInput[] = [];
  private outcome: Outcome = DEFAULT_CONTENT;

  /** With `hang`, a call never settles and ignores its abort signal. */
  setOutcome(outcome: Outcome): void {
    this.outcome = outcome;
  }

  reset(): void {
    this.inputs = [];
    this.outcome = DEFAULT_CONTENT;
  }

  async generateSuggestion(input: SuggestionInput): Promise<SuggestionContent> {
    this.inputs.push(input);
    if (this.outcome === 'reject') {
      throw new Error('The fake suggestion provider is set to reject');
    }
    return this.outcome === 'hang' ? new Promise(() => {}) : this.outcome;
  }
}
