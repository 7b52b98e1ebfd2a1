import { buildData, buildSession } from '@test/support/builders';
import { pressControl, renderApp } from '@test/support/render-app';

export const MATH = buildSession({ teacher: 'Head of maths', color: '#C3ABFF', durationMin: 80 });
export const FRIDAY_MATH = { ...MATH, id: 'friday-math', recurrence: { ...MATH.recurrence, weekday: 5 } };

/** Presses the control of home that opens the editor. `dataFields` are those of `buildData`. */
export async function openEditor(controlName, dataFields = {}) {
  const app = await renderApp({ data: buildData({ sessions: [MATH, FRIDAY_MATH], ...dataFields }) });
  await pressControl(controlName);
  return { ...app, getSessions: () => app.getData().timetables[0].schedule.sessions };
}
