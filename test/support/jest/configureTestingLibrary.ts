import { configure } from '@testing-library/react-native';

import '@bunchline/mobile/lib/i18n/index.ts';

configure({ asyncUtilTimeout: 20_000 });

// Replies from the real server update the screens at any moment, which no act() scope can enclose.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
