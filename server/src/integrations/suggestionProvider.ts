export interface SuggestionProvider {}
