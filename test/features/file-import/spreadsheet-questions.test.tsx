import { advanceTime, pressControl, renderApp } from '@test/support/render-app';
import { buildWorkbook } from '@test/support/workbook-files';
import { screen } from '@testing-library/react-native';

import { getActiveTimetable } from '@/domain/timetable/app-data';

const TEACHER_GRID = ',Mon,Tue\n1,Maths (ABC),Art (DEF)';

async function chooseFile(content) {
  const app = await renderApp();
  await pressControl('Import a timetable');
  app.adapters.filePicker.setFile('Spring', content);
  await pressControl(/Choose a file/);
  await advanceTime();
  return app;
}

async function pressContinue() {
  await pressControl('Continue');
  await advanceTime();
}

/** Answers the last question, saves the preview and returns the stored schedule. */
async function saveImport(app) {
  await pressContinue();
  await pressControl('Use as my own');
  return getActiveTimetable(app.getData()).schedule;
}

test('imports the chosen sheet of a workbook', async () => {
  const buildSheet = (name) => ({
    name,
    rows: [
      ['', 'Mon', 'Tue'],
      ['9:00-9:50', `${name} art`],
    ],
  });
  const app = await chooseFile(buildWorkbook(...['Autumn', 'Winter', 'Spring', 'Summer'].map(buildSheet)));
  await pressControl('Summer', 'radio');
  expect((await saveImport(app)).sessions).toMatchObject([{ subject: 'Summer art' }]);
});

describe('the parts of a cell', () => {
  test('have no default role', async () => {
    await chooseFile(TEACHER_GRID);
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('take the chosen role in every cell', async () => {
    const app = await chooseFile(TEACHER_GRID);
    await pressControl('Teacher', 'radio');
    await pressContinue();
    expect((await saveImport(app)).sessions).toMatchObject([
      { teacher: 'ABC', location: '' },
      { teacher: 'DEF', location: '' },
    ]);
  });
});

test('Back returns to the previous question with its answer', async () => {
  await chooseFile(TEACHER_GRID);
  await pressControl('Teacher', 'radio');
  await pressContinue();
  await pressControl('Back');
  expect(screen.getByRole('radio', { name: 'Teacher' })).toBeChecked();
});

test('Back asks before it discards edited period times', async () => {
  await chooseFile(',Mon,Tue\n1,Maths,Art');
  await pressControl('Decrease Period length');
  await pressControl('Back');
  expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

test('saving after edited period times returns to home', async () => {
  const app = await chooseFile(',Mon,Tue\n1,Maths,Art');
  await pressControl('Decrease Period length');
  await saveImport(app);
  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

describe('the columns of a list', () => {
  const LIST = 'Mon,1,Algebra\nTue,2,Botany';

  test('must include a time', async () => {
    await chooseFile(LIST);
    expect(screen.getByText('Choose the column with the times or periods.')).toBeOnTheScreen();
  });

  test('take the chosen roles', async () => {
    const app = await chooseFile(LIST);
    await pressControl(/^Column 2/);
    await pressControl('Period', 'radio');
    await pressContinue();
    expect((await saveImport(app)).sessions[1]).toMatchObject({ subject: 'Botany', time: { firstIndex: 1 } });
  });
});

test('a class fills the empty cells up to the chosen time', async () => {
  const app = await chooseFile(',Mon,Tue\n9:00-9:30,Art,\n9:30-10:00,,\n10:00-10:30,,');
  await pressControl('No, some classes continue', 'radio');
  await pressControl('Until 10:30', 'radio');
  expect((await saveImport(app)).sessions).toMatchObject([{ time: { startMin: 540, durationMin: 90 } }]);
});

test('imports the chosen one of two timetables', async () => {
  const app = await chooseFile('Class,Subject,Day,Time\n7a,Art,Mon,9-10\n7b,Music,Mon,9-10');
  await pressControl(/^7b/, 'radio');
  expect((await saveImport(app)).sessions).toMatchObject([{ subject: 'Music' }]);
});

test('reads the dates in the chosen order', async () => {
  const app = await chooseFile('Subject,Day,Dates,Time\nArt,Mon,03/04/2027 - 05/06/2027,9-10');
  await pressControl(/Month, then day/, 'radio');
  expect((await saveImport(app)).term).toEqual({ startDate: '2027-03-04', endDate: '2027-05-06' });
});

test('counts week numbers from the week of the tapped date', async () => {
  const app = await chooseFile('Subject,Day,Time,Weeks\nArt,Mon,9-10,1-8');
  await pressControl(/17 March/, 'checkbox');
  expect((await saveImport(app)).term).toEqual({ startDate: '2027-03-15', endDate: '2027-05-09' });
});

test('starts a rotation on the chosen day', async () => {
  const app = await chooseFile(',Day 1,Day 2,Day 3\n9:00-9:50,Art,Maths,Music');
  await pressControl(/^Day 3/, 'radio');
  expect((await saveImport(app)).rotation).toMatchObject({ unit: 'day', anchors: [{ index: 2 }] });
});
