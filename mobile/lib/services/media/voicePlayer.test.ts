import { FakeAudio } from '@bunchline/test/fakes/device/audio.ts';
import { FakeFiles } from '@bunchline/test/fakes/device/files.ts';

import { createVoicePlayer, IDLE_PLAYER_STATE } from './voicePlayer.ts';

let audio, loadMediaUri, player;
beforeEach(() => {
  const files = new FakeFiles();
  audio = new FakeAudio(files);
  loadMediaUri = jest.fn(
    async (_kind, mediaPath) => files.addTemporaryFile('voice.m4a', mediaPath).uri,
  );
  player = createVoicePlayer(audio, { loadMediaUri });
});

const listOpenPaths = () => audio.playbacks.map(({ content }) => String(content));

it('stops one message when another starts', async () => {
  await player.togglePlayback('/first');
  await player.togglePlayback('/second');

  expect(listOpenPaths()).toEqual(['/second']);
});

it('does not play a message whose download ends after another was chosen', async () => {
  await Promise.all([player.togglePlayback('/first'), player.togglePlayback('/second')]);

  expect(listOpenPaths()).toEqual(['/second']);
});

it('pauses at the current position', async () => {
  await player.togglePlayback('/first');
  audio.playbacks[0].reportStatus({ state: 'playing', positionS: 4 });
  await player.togglePlayback('/first');

  expect(player.store.getState()).toEqual({ mediaPath: '/first', status: 'paused', positionS: 4 });
});

it('plays the next message at the selected rate', async () => {
  await player.togglePlayback('/first');
  player.selectNextRate();
  await player.togglePlayback('/second');

  expect(audio.playbacks).toMatchObject([{ rate: 1.5 }]);
});

it('returns to the normal rate after the highest', () => {
  const rates = [];
  player.rate.subscribe((rate) => rates.push(rate));

  player.selectNextRate();
  player.selectNextRate();
  player.selectNextRate();

  expect(rates).toEqual([1.5, 2, 1]);
});

it('releases the player at the end of a message', async () => {
  await player.togglePlayback('/first');
  audio.playbacks[0].reportStatus({ state: 'finished', positionS: 9 });

  expect(listOpenPaths()).toEqual([]);
  expect(player.store.getState()).toEqual(IDLE_PLAYER_STATE);
});

it('rejects and becomes idle when the download fails', async () => {
  loadMediaUri.mockRejectedValue(new Error('Connection lost'));

  await expect(player.togglePlayback('/first')).rejects.toThrow('Connection lost');
  expect(player.store.getState()).toEqual(IDLE_PLAYER_STATE);
});
