import { getDocumentAsync } from 'expo-document-picker';
import { gunzipSync, strFromU8 } from 'fflate';
import { type ReactNode, useState } from 'react';
import { type StoreApi, useStore } from 'zustand';

import { Button } from '@bunchline/mobile/components/ui/Button.tsx';
import { SegmentedControl } from '@bunchline/mobile/components/ui/SegmentedControl.tsx';
import { Text } from '@bunchline/mobile/components/ui/Text.tsx';
import { parseReplay } from '#dev/simulation/parseReplay.ts';
import type { RidePlayer } from '#dev/simulation/ridePlayer.ts';

import type { SimulationSettings } from './rideSimulation.ts';

const SPEED_OPTIONS = [1, 10, 60].map((speed) => ({ value: speed, label: `${speed}×` }));

interface SimulationControlsProps {
  player: RidePlayer;
  settings: StoreApi<SimulationSettings>;
}

export function SimulationControls({ player, settings }: SimulationControlsProps): ReactNode {
  const { speed } = useStore(settings);
  const [message, setMessage] = useState('A faster ride puts the app’s clock ahead.');

  async function loadReplay(): Promise<void> {
    const file = (await getDocumentAsync()).assets?.[0];
    if (file) {
      const bytes = new Uint8Array(await (await fetch(file.uri)).arrayBuffer());
      player.setSamples(
        parseReplay(strFromU8(file.name.endsWith('.gz') ? gunzipSync(bytes) : bytes)),
      );
      setMessage(`Rides now play ${file.name}.`);
    }
  }

  return (
    <>
      <Text variant="headline">Simulated ride</Text>
      <SegmentedControl
        label="Simulation speed"
        options={SPEED_OPTIONS}
        value={speed}
        onChange={(newSpeed) => settings.setState({ speed: newSpeed })}
      />
      <Button
        label="Load a replay file"
        variant="secondary"
        onPress={() => void loadReplay().catch((error) => setMessage(String(error)))}
      />
      <Text variant="caption" color="onSurfaceTertiary" numberOfLines={6}>
        {message}
      </Text>
    </>
  );
}
