import { render } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { createStore } from 'zustand';

import { SignedInAccountContext } from '@bunchline/mobile/lib/hooks/useAccount.ts';
import { ServicesContext } from '@bunchline/mobile/lib/hooks/useServices.ts';

/** Renders a component that needs the rider's units and some `native` adapters, but no server. */
export function renderComponent(component: ReactNode, native = {}) {
  const profile = { user: createStore(() => ({ units: 'metric' })) };
  render(
    <ServicesContext value={{ native }}>
      <SignedInAccountContext value={{ native, profile }}>{component}</SignedInAccountContext>
    </ServicesContext>,
  );
}
