import { createWidget } from 'expo-widgets';

import { phoneWidgetService } from './phoneWidgetService';
import appConfig from '../../../app.json';

jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => ({ updateTimeline: jest.fn() })) }));

it('registers the compiled layout under the name in app.json', () => {
  const [, { widgets }] = appConfig.expo.plugins.find(([name]) => name === 'expo-widgets');
  expect(createWidget).toHaveBeenCalledWith(widgets[0].name, expect.stringMatching(/^function/));
});

it('converts timestamps to dates', () => {
  phoneWidgetService.writeTimeline([{ timestampMs: 1000, props: { homeName: 'Flat' } }]);
  expect(createWidget.mock.results[0].value.updateTimeline).toHaveBeenCalledWith([
    { date: new Date(1000), props: { homeName: 'Flat' } },
  ]);
});
