import {
  createPathConfigForStaticNavigation,
  createStaticNavigation,
  getActionFromState,
  getStateFromPath,
  useNavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ComponentType } from 'react';
import { useStore } from 'zustand';

import { createNavigationTheme } from '#mobile/components/navigation/navigationTheme.ts';
import { useServices } from '#mobile/lib/hooks/useServices.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';

import { IncomingFileOpener } from './IncomingFileOpener.tsx';

interface NavigationProps {
  /** Otherwise a link that matches no screen waits for a later navigator. */
  discardsUnknownLinks?: boolean;
  /** For the stack that has the import screens. */
  opensFiles?: boolean;
}

/** Creates the themed container of a top-level stack, which opens the pending link once it can. */
export function createNavigation(
  stack: Parameters<typeof createStaticNavigation>[0],
): ComponentType<NavigationProps> {
  const StaticNavigation = createStaticNavigation(stack);
  const linkingConfig = { screens: createPathConfigForStaticNavigation(stack) ?? {} };

  return function Navigation({ discardsUnknownLinks, opensFiles }) {
    const theme = useTheme();
    const { links } = useServices();
    const { pendingPath } = useStore(links);
    const containerRef = useNavigationContainerRef<ParamListBase>();
    const [isReady, setIsReady] = useState(false);

    useEffect(() => {
      if (!isReady || pendingPath === null) {
        return;
      }
      const state = getStateFromPath(pendingPath, linkingConfig);
      const isKnown = state?.routes.every((route) => route.name in linkingConfig.screens);
      const action = state && isKnown ? getActionFromState(state, linkingConfig) : undefined;
      if (action) {
        containerRef.dispatch(action);
      }
      if (action || discardsUnknownLinks) {
        links.setState({ pendingPath: null });
      }
    }, [containerRef, discardsUnknownLinks, isReady, links, pendingPath]);

    return (
      <>
        <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
        <StaticNavigation
          ref={containerRef}
          theme={createNavigationTheme(theme)}
          onReady={() => setIsReady(true)}
        />
        {opensFiles && isReady && (
          <IncomingFileOpener dispatchAction={(action) => containerRef.dispatch(action)} />
        )}
      </>
    );
  };
}
