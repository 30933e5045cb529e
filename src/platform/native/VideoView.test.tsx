import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { NativeVideoView } from './VideoView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const BASE_URL = 'https://api.ebba.example/';

function renderVideoView() {
  const injectJavaScript = jest.fn();
  const props = { html: '<video>', baseUrl: BASE_URL, onMessage: jest.fn(), onError: jest.fn() };
  render(<NativeVideoView {...props} isFocused />, {
    createNodeMock: () => ({ injectJavaScript }),
  });
  return { props, injectJavaScript, webView: screen.UNSAFE_getByType('WebView') };
}

test('passes no URL to the system browser', () => {
  expect(renderVideoView().webView).toHaveProp('originWhitelist', ['*']);
});

test.each([
  ['about:blank', true],
  [BASE_URL, true],
  [`${BASE_URL}admin/`, false],
  ['https://api.ebba.example.invalid/', false],
])('answers a navigation to %s with %s', (url, isAllowed) => {
  const { webView } = renderVideoView();

  expect(webView.props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

test('allows inline and fullscreen playback', () => {
  expect(renderVideoView().webView.props).toMatchObject({
    allowsInlineMediaPlayback: true,
    allowsFullscreenVideo: true,
  });
});

test('disables the URL check by a third party', () => {
  expect(renderVideoView().webView).toHaveProp('fraudulentWebsiteWarningEnabled', false);
});

test('forwards a message of the page', () => {
  const { props, webView } = renderVideoView();

  fireEvent(webView, 'message', { nativeEvent: { data: 'failed' } });

  expect(props.onMessage).toHaveBeenCalledWith('failed');
});

test.each(['onError', 'onRenderProcessGone', 'onContentProcessDidTerminate'])(
  'reports %s as an error',
  (handlerName) => {
    const { props, webView } = renderVideoView();

    webView.props[handlerName]({ nativeEvent: {} });

    expect(props.onError).toHaveBeenCalled();
  },
);

test('does not pause while the screen is focused', () => {
  expect(renderVideoView().injectJavaScript).not.toHaveBeenCalled();
});

test('pauses when the screen loses focus', () => {
  const { props, injectJavaScript } = renderVideoView();

  screen.rerender(<NativeVideoView {...props} isFocused={false} />);

  expect(injectJavaScript).toHaveBeenCalledWith(expect.stringContaining('pause()'));
});

test('pauses when the app moves to the background', () => {
  const { injectJavaScript } = renderVideoView();
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  handleAppStateChange('background');

  expect(injectJavaScript).toHaveBeenCalledWith(expect.stringContaining('pause()'));
});
