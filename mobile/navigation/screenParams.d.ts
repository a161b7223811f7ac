import type { StaticParamList } from '@react-navigation/native';

import type { authStack, teamSetupStack } from './entryStacks.ts';
import type { mainStack } from './mainStack.ts';

// Types `useNavigation()` from the props of the screens.
declare global {
  namespace ReactNavigation {
    interface RootParamList
      extends
        StaticParamList<typeof authStack>,
        StaticParamList<typeof teamSetupStack>,
        StaticParamList<typeof mainStack> {}
  }
}
