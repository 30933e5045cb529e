import { advanceTime, launchApp, openTab, pressButton, setOnline } from '@test/app';
import { createVideo, serveContent } from '@test/content';
import { createPhone } from '@test/phone';
import { fireEvent, screen } from '@testing-library/react-native';

import { VIDEO_MESSAGES } from '@/services/videoPage';

import { LOAD_TIMEOUT_MS } from './usePlayerStatus';

const ERROR_TITLE = 'The video could not be played';

async function openVideo({ isOnline = true } = {}) {
  const phone = await createPhone();
  serveContent(phone, 'videos', [createVideo()]);
  await launchApp(phone);
  await setOnline(phone, isOnline);
  await openTab('Learn');
  await openTab('Videos');
  await pressButton('Play How it works, 1:05');
  return phone;
}

function queryVideoView() {
  return screen.queryByTestId('video-view');
}

function sendPageMessage(message) {
  fireEvent(queryVideoView(), 'message', message);
}

test('shows a loading indicator until the page is ready', async () => {
  await openVideo();
  const loadingIndicator = screen.getByLabelText('Loading');

  sendPageMessage(VIDEO_MESSAGES.ready);

  expect(loadingIndicator).not.toBeOnTheScreen();
});

test('shows an error when the web view fails', async () => {
  await openVideo();

  fireEvent(queryVideoView(), 'error');

  expect(screen.getByText(ERROR_TITLE)).toBeOnTheScreen();
});

test('shows an error when loading times out', async () => {
  await openVideo();

  await advanceTime(LOAD_TIMEOUT_MS);

  expect(screen.getByText(ERROR_TITLE)).toBeOnTheScreen();
});

test('does not time out during playback', async () => {
  await openVideo();
  sendPageMessage(VIDEO_MESSAGES.ready);

  await advanceTime(LOAD_TIMEOUT_MS);

  expect(queryVideoView()).toBeOnTheScreen();
});

test('a retry plays a file that was replaced on the server', async () => {
  const phone = await openVideo();
  serveContent(phone, 'videos', [createVideo({ url: 'https://api.ebba.example/media/new.mp4' })]);
  sendPageMessage(VIDEO_MESSAGES.failed);

  await pressButton('Try again');

  expect(queryVideoView().props.html).toContain('/media/new.mp4');
});

test('a retry reports a video that was deleted on the server', async () => {
  const phone = await openVideo();
  serveContent(phone, 'videos', []);
  sendPageMessage(VIDEO_MESSAGES.failed);

  await pressButton('Try again');

  expect(screen.getByText('This video is no longer available')).toBeOnTheScreen();
});

test('offline, asks for a connection and shows the transcript', async () => {
  await openVideo({ isOnline: false });

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByText('Small and flexible.')).toBeOnTheScreen();
});

test('keeps playing when the connection drops', async () => {
  const phone = await openVideo();
  sendPageMessage(VIDEO_MESSAGES.ready);

  await setOnline(phone, false);

  expect(queryVideoView()).toBeOnTheScreen();
});

test('reloads a video that failed offline when the connection returns', async () => {
  const phone = await openVideo();
  sendPageMessage(VIDEO_MESSAGES.ready);
  await setOnline(phone, false);
  sendPageMessage(VIDEO_MESSAGES.failed);

  await setOnline(phone, true);

  expect(queryVideoView()).toBeOnTheScreen();
});
