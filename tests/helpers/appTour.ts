import { screen } from '@testing-library/react-native';

import { listDayCards, openDay, pressButton, pressElement } from './app';
import { translateText } from '../../utils/translation';

/**
 * Uses every screen and dialog, calling inspectScreen after each step. The app must be on
 * Forecast on Jan 26, with an elapsed day and with one event on Jan 28.
 */
export async function visitEveryScreen(language, inspectScreen = () => undefined) {
  const pressFirst = (role) => () => pressElement(screen.getAllByRole(role)[0]);
  const steps = [
    listDayCards,
    ...['checkIn.started', 'common.back'],
    () => openDay('2027-01-28'),
    ...[
      pressFirst('switch'),
      'paywall.startTrial',
      pressFirst('switch'),
      'day.next',
      'common.back',
    ],
    ...['lookBack.title', pressFirst('radio')],
    () => pressElement(screen.getByTestId('past-day-2027-01-25')),
    ...['common.back', 'common.back', 'settings.title'],
    ...['settings.editCycle', 'common.back'],
    ...['calendars.title', pressFirst('checkbox'), 'common.back'],
    ...['settings.reminderTime', 'settings.typeTime', 'common.save'],
    ...['language.title', 'common.cancel'],
    ...['subscription.title', 'common.close'],
    ...['about.title', 'common.back'],
    'deleteData.action',
  ];
  for (const step of steps) {
    await (typeof step === 'string'
      ? pressButton(new RegExp(`^${translateText(language, step)}($|, |、)`))
      : step());
    inspectScreen();
  }
}
