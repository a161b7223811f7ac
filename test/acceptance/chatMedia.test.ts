import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createChatTeam, listChanges } from '#test/builders/chat.ts';
import { buildImage, buildWav } from '#test/builders/media.ts';
import { pressButton } from '#test/support/app/actions.ts';
import {
  chooseMessageAction,
  findDeliveryStatus,
  openChat,
  sendText,
} from '#test/support/app/chat.ts';
import { launchSignedIn } from '#test/support/app/phone.tsx';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';
import { waitForSocket } from '#test/support/app/sync.ts';

const MICROPHONE_X = 360;

const server = setUpServerProcess();

let team, chatId, sender, reader, phone, audio, photos, files, jpeg;
beforeEach(async () => {
  jpeg = await buildImage().toBuffer();
  ({ team, chatId, sender, reader } = await createChatTeam(server));
  phone = await launchSignedIn(server, reader);
  ({ audio, photos, files } = phone.native);
  await openChat();
  await waitForSocket(phone);
});

const waitForServerMessages = (expected) =>
  waitFor(async () => expect(await listChanges(sender, chatId)).toMatchObject(expected));

const listMediaPaths = () =>
  [...files.contentsByPath.keys()].filter((path) => path.includes('/media/'));

/** Holds the microphone button for `durationS`, and returns it still held. */
async function holdMicrophone(durationS) {
  const button = await screen.findByRole('button', { name: 'Record a voice message' });
  fireEvent(button, 'pressIn', { nativeEvent: { pageX: MICROPHONE_X } });
  await screen.findByText('Slide to cancel');
  audio.recording.durationS = durationS;
  audio.recordedContent = buildWav(durationS);
  return button;
}

function releaseButton(button) {
  fireEvent(button, 'pressOut');
  fireEvent.press(button);
}

async function attachPhotos(photoCount) {
  for (let count = 0; count < photoCount; count += 1) {
    photos.selectPhoto(jpeg, { widthPx: 4000, heightPx: 3000 });
  }
  await pressButton('Attach a photo');
  await screen.findByRole('button', { name: `Remove photo ${photoCount}` });
}

describe('a voice message', () => {
  test('is sent when the microphone is released', async () => {
    releaseButton(await holdMicrophone(3));

    await waitForServerMessages([{ kind: 'voice', durationS: 3 }]);
  });

  test('is cancelled by sliding left', async () => {
    const button = await holdMicrophone(3);
    fireEvent(button, 'pressMove', { nativeEvent: { pageX: MICROPHONE_X - 150 } });
    releaseButton(button);
    await waitFor(() => expect(audio.recording).toBeNull());

    await sendText('Never mind');

    await waitForServerMessages([{ body: 'Never mind' }]);
  });

  test('that reaches five minutes stops and can still be sent', async () => {
    const button = await holdMicrophone(300);
    await screen.findByText('Time limit reached');

    releaseButton(button);

    await waitForServerMessages([{ kind: 'voice', durationS: 300 }]);
  });

  test('plays with its progress, and can be moved forward', async () => {
    await sender.sendMedia(chatId, 'voice', buildWav(20));
    await pressButton(/^Play voice message/);
    const slider = await screen.findByRole('slider', { name: 'Playback position' });
    audio.playbacks[0].reportStatus({ state: 'playing', positionS: 5 });
    await screen.findByText('0:05');

    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(await screen.findByText('0:07')).toBeOnTheScreen();
  });
});

describe('photos', () => {
  test('are resized to 1,600 px before they are sent', async () => {
    await attachPhotos(1);

    const { chat } = await phone.getAccount();
    expect(chat.drafts.getState()[chatId].photos).toMatchObject([
      { widthPx: 1600, heightPx: 1200 },
    ]);
  });

  test('are sent in order, with the text as the caption of the first', async () => {
    await attachPhotos(2);
    await sendText('Summit');

    await waitForServerMessages([
      { kind: 'image', body: 'Summit' },
      { kind: 'image', body: '' },
    ]);
  });

  test('can have their caption removed by an edit', async () => {
    await attachPhotos(1);
    await sendText('Summit');
    await findDeliveryStatus('Sent');

    await chooseMessageAction('Summit', 'Edit');
    fireEvent.changeText(await screen.findByDisplayValue('Summit'), '');
    await pressButton('Save changes');

    await waitForServerMessages([{ kind: 'image', body: '' }]);
  });

  test('that are removed from the composer leave no file', async () => {
    await attachPhotos(1);

    await pressButton('Remove photo 1');

    await waitFor(() => expect(listMediaPaths()).toEqual([]));
  });

  test('show the progress of their upload', async () => {
    jest.spyOn(files, 'uploadFile').mockImplementation((_uri, { onProgress }) => {
      onProgress(0.5);
      return new Promise(() => {});
    });
    await attachPhotos(1);
    await pressButton('Send');

    expect(
      await screen.findByRole('progressbar', { name: 'Uploading photo', value: { now: 50 } }),
    ).toBeOnTheScreen();
  });

  test('can be shared from the full-screen viewer', async () => {
    await sender.sendMedia(chatId, 'image', jpeg);
    fireEvent.press(await screen.findByRole('button', { name: 'Open photo', busy: false }));

    await pressButton('Share or save photo');

    await waitFor(() => expect(files.sharedFiles).toMatchObject([{ mimeType: 'image/jpeg' }]));
  });

  test("without permission lead to an explanation and the system's settings", async () => {
    photos.permission = 'denied';

    await pressButton('Attach a photo');
    await screen.findByRole('heading', { name: 'Photo access is off' });
    await pressButton('Open Settings');

    expect(phone.native.system.settingsOpenCount).toBe(1);
  });
});

test('text, voice and a photo queued offline are sent once and in order after a restart', async () => {
  phone.setOnline(false);
  releaseButton(await holdMicrophone(2));
  await findDeliveryStatus('Sending');
  await attachPhotos(1);
  await pressButton('Send');
  await screen.findByRole('button', { name: 'Open photo' });
  await sendText('No signal up here');
  await screen.findByText('No signal up here');

  phone.restartApp();
  phone.setOnline(true);

  await waitForServerMessages([{ kind: 'voice' }, { kind: 'image' }, { kind: 'text' }]);
});

describe('a downloaded photo', () => {
  let message;
  beforeEach(async () => {
    message = await sender.sendMedia(chatId, 'image', jpeg);
    await waitFor(() => expect(listMediaPaths()).toHaveLength(1));
  });

  test('is erased when its sender deletes it', async () => {
    await sender.delete(`/messages/${message.id}`);

    await waitFor(() => expect(listMediaPaths()).toEqual([]));
  });

  test("is erased with the team's messages when the user is removed from the team", async () => {
    const { database } = await phone.getAccount();

    await team.removeMember(reader);

    await screen.findByRole('button', { name: /Join a team/ });
    await waitFor(() => expect(listMediaPaths()).toEqual([]));
    await waitFor(async () =>
      expect(await database.selectRows('select id from messages')).toEqual([]),
    );
  });
});
