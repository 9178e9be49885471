import { screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { getDateDaysAgo } from '../../support/builders';
import { recordVisitOn } from '../../support/datePicker';
import { pressButton, queryPin } from '../../support/interactions';
import { advanceTime, resumeApp } from '../../support/renderApp';
import { renderSheet } from './renderSheet';

it('says how long a never-visited place has been on the list', async () => {
  await renderSheet({ createdAt: new Date(2026, 11, 17, 23).getTime() });

  expect(screen.getByText('On your list for 23 days')).toBeOnTheScreen();
});

it('celebrates a first visit', async () => {
  await renderSheet();

  await pressButton('Visited today');

  expect(screen.getByText('First visit to Café Lune!')).toBeOnTheScreen();
});

it('announces a toast to screen readers', async () => {
  await renderSheet();

  await pressButton('Visited today');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'First visit to Café Lune!',
  );
});

it('gives a haptic for a visit', async () => {
  await renderSheet({ visitedDaysAgo: [3] });

  await pressButton('Visited today');

  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

it('restores the never-visited pin and sheet when the first visit is undone', async () => {
  await renderSheet();
  await pressButton('Visited today');

  await pressButton('Undo');

  expect(queryPin('Café Lune')).toHaveStyle({ backgroundColor: '#2BFF66' });
  expect(screen.getByText('Never visited')).toBeOnTheScreen();
});

it('records one visit on a double tap', async () => {
  await renderSheet();

  await pressButton('Visited today');
  await pressButton('Visited today');
  await pressButton('History');

  expect(screen.getByText('1 visit')).toBeOnTheScreen();
});

it('says that a date is already recorded', async () => {
  await renderSheet({ visitedDaysAgo: [5] });

  await recordVisitOn(getDateDaysAgo(5));

  expect(screen.getByText('That visit is already recorded')).toBeOnTheScreen();
});

it('records the picked local date', async () => {
  await renderSheet();

  await recordVisitOn('2026-02-21');

  expect(screen.getByText('since your visit on Sat, 21 Feb 2026')).toBeOnTheScreen();
});

it('leaves the year out of a recent date in the previous year', async () => {
  await renderSheet({ visitedDaysAgo: [19] });

  expect(screen.getByText('since your visit on Mon, 21 Dec')).toBeOnTheScreen();
});

it('labels a single visit in the singular', async () => {
  await renderSheet({ visitedDaysAgo: [3] });

  expect(screen.getByText('Visit')).toBeOnTheScreen();
});

it('refuses a future date that the picker lets through', async () => {
  await renderSheet();

  await recordVisitOn(getDateDaysAgo(-1));

  expect(screen.getByText('Pick today or an earlier date')).toBeOnTheScreen();
});

describe('on the day after a visit', () => {
  it('shows "1 day" when the app stayed open past midnight', async () => {
    jest.setSystemTime(new Date(2027, 0, 9, 23, 59, 58));
    await renderSheet({ visitedDaysAgo: [0] });

    await advanceTime(2000);

    expect(screen.getByText('1 day')).toBeOnTheScreen();
  });

  it('shows "1 day" when the app resumes', async () => {
    await renderSheet({ visitedDaysAgo: [0] });

    await resumeApp(new Date(2027, 0, 10, 8));

    expect(screen.getByText('1 day')).toBeOnTheScreen();
  });

  it('gives a new visit the new date', async () => {
    await renderSheet({ visitedDaysAgo: [0] });
    await resumeApp(new Date(2027, 0, 10, 8));

    await pressButton('Visited today');

    expect(screen.getByText('since your visit on Sun, 10 Jan')).toBeOnTheScreen();
  });
});
