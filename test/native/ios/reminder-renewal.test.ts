import { findRenewalChanges } from '@test/fakes/reminder-renewer';
import fixture from '@test/fixtures/renewal-cases.json';
import { buildData, buildSession } from '@test/support/builders';
import { createPlan, formatReminderTime } from '@test/support/reminder-builders';

import { createTimeZone } from '@/domain/time/time-zone';

import { APP_NAME, readPlist, readText } from './files';
import { findNodes, parseSwift } from './swift-parser';

const REQUEST_FILE = 'Shared/Reminders/ReminderRequest.swift';

function readStringConstant(file, name) {
  const declaration = parseSwift(file).find({ rule: { kind: 'property_declaration', regex: `let ${name} =` } });
  return findNodes(declaration, 'line_str_text')[0].text();
}

function getFieldTypes(value) {
  return Object.fromEntries(Object.entries(value).map(([name, field]) => [name, typeof field]));
}

test.each(fixture.cases)('the simulated renewal $name', ({ instant, zoneId, pendingIds, expected }) => {
  const utcMinute = Math.floor(Date.parse(instant) / 60_000);
  const nowMinute = utcMinute + createTimeZone(zoneId).getOffsetAtInstant(utcMinute);

  const { removedIds, addedReminders } = findRenewalChanges(fixture.renewal, pendingIds, nowMinute);

  expect(removedIds).toEqual(expected.removedIds);
  expect(addedReminders.map((reminder) => ({ ...reminder, time: formatReminderTime(reminder) }))).toMatchObject(expected.addedReminders);
});

test('the app writes the fields that the Swift test decodes', async () => {
  const { renewal } = await createPlan(buildData({ sessions: [buildSession({ cancelledDates: ['2027-05-03'] })] }));

  expect([renewal, renewal.reminders[0]].map(getFieldTypes)).toEqual([fixture.renewal, fixture.renewal.reminders[0]].map(getFieldTypes));
});

test('a renewed request has the userInfo key that notifee reads', () => {
  const header = readText('../node_modules/@notifee/react-native/ios/NotifeeCore/NotifeeCoreUtil.h');

  expect(header).toContain(`kNotifeeUserInfoNotification = @"${readStringConstant(REQUEST_FILE, 'notifeeKey')}"`);
});

test('a renewed request has the category that the app registers', () => {
  const source = readText('../src/platform/native/notification-trigger.ts');

  expect(source).toContain(`CATEGORY_ID = '${readStringConstant(REQUEST_FILE, 'categoryId')}'`);
});

test('Info.plist permits the background refresh task', () => {
  expect(readPlist(`${APP_NAME}/Info.plist`)).toMatchObject({
    UIBackgroundModes: ['fetch'],
    BGTaskSchedulerPermittedIdentifiers: [readStringConstant(`${APP_NAME}/ReminderRefreshTask.swift`, 'identifier')],
  });
});

test('the app is entitled to time-sensitive notifications', () => {
  expect(readPlist(`${APP_NAME}/Weekglass.entitlements`)).toMatchObject({
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
});
