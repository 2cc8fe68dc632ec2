import { render, screen } from '@testing-library/react-native';

import { NativeWebView } from './NativeWebView';

jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));

const REDIRECT = { url: 'voral://strava?code=1&state=2' };

function renderWebView() {
  const callbacks = { onRedirect: jest.fn(), onNavigate: jest.fn(), onError: jest.fn() };
  render(<NativeWebView url="https://strava.test/oauth" testID="web-view" {...callbacks} />);
  return { ...callbacks, webView: screen.getByTestId('web-view').props };
}

test('reports a redirect to the app instead of loading it', () => {
  const { webView, onRedirect } = renderWebView();

  expect(webView.onShouldStartLoadWithRequest(REDIRECT)).toBe(false);
  expect(onRedirect).toHaveBeenCalledWith('voral://strava?code=1&state=2');
});

test('asks the library to route the app scheme through the component', () => {
  expect(renderWebView().webView.originWhitelist).toContain('voral://*');
});

test('loads web pages', () => {
  const { webView } = renderWebView();

  expect(webView.onShouldStartLoadWithRequest({ url: 'https://strava.test/login' })).toBe(true);
});

test('reports the address of each page', () => {
  const { webView, onNavigate } = renderWebView();

  webView.onNavigationStateChange({ url: 'https://strava.test/login' });

  expect(onNavigate).toHaveBeenCalledWith('https://strava.test/login');
});

test('reports a page that fails to load', () => {
  const { webView, onError } = renderWebView();

  webView.onError();

  expect(onError).toHaveBeenCalled();
});

test('does not report the cancelled redirect as a failure', () => {
  const { webView, onError } = renderWebView();
  webView.onShouldStartLoadWithRequest(REDIRECT);

  webView.onError();

  expect(onError).not.toHaveBeenCalled();
});
