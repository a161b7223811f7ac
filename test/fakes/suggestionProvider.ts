export class FakeSuggestionProvider {}
