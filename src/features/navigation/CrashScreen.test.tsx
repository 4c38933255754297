import { pressControl, renderScreen } from '@test/renderScreen';

import { CrashScreen } from './CrashScreen';

const error = new Error('render failed');
const retry = jest.fn();

const renderCrash = () => renderScreen(() => <CrashScreen error={error} retry={retry} />);

it('reports the error', async () => {
  const { adapters } = await renderCrash();

  expect(adapters.crashReporter.recordError).toHaveBeenCalledWith(error);
});

it('offers a way back', async () => {
  await renderCrash();

  await pressControl('Go to the start');

  expect(retry).toHaveBeenCalledTimes(1);
});
