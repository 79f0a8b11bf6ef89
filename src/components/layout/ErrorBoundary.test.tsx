import { screen, userEvent } from '@testing-library/react-native';

import { Text } from '@/components/common/Text';

import { renderScreen } from '../../../test/render';
import { ErrorBoundary } from './ErrorBoundary';

const renderError = new Error('Render failed');
const getContent = jest.fn();

function Content() {
  return <Text>{getContent()}</Text>;
}

function renderFailingContent() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  getContent.mockImplementation(() => {
    throw renderError;
  });
  return renderScreen(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
}

test('reports an error thrown while rendering', async () => {
  const { services } = await renderFailingContent();

  expect(services.crashReporter.reportError).toHaveBeenCalledWith(renderError);
});

test('renders the content again on Retry', async () => {
  await renderFailingContent();
  getContent.mockImplementation(() => 'Recovered');

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
