import { decodeHTMLStrict } from 'entities/decode';

import type { DatedEvent } from '@/domain/import/dated/dated-event';

export type EventDetails = Omit<DatedEvent, 'date' | 'startMin' | 'durationMin'>;

/** Returns the text of the property `name`, or an empty string. */
type GetValue = (name: string) => string;

/** The DESCRIPTION of a Weekglass export has the teacher, the note and the note of the date, in this order. */
function readExportedDetails(getValue: GetValue): EventDetails {
  const teacher = getValue('x-weekglass-teacher');
  const dateNote = getValue('x-weekglass-datenote');
  const description = getValue('description');
  const noteStartIndex = description.startsWith(teacher) ? teacher.length : 0;
  const noteEndIndex = description.length - (description.endsWith(dateNote) ? dateNote.length : 0);
  const weekIndex = ['A', 'B'].indexOf(getValue('x-weekglass-week'));
  return {
    subject: getValue('summary'),
    location: getValue('location'),
    teacher,
    note: description.slice(noteStartIndex, noteEndIndex),
    dateNote,
    color: getValue('x-weekglass-color'),
    isTest: getValue('x-weekglass-test') === 'TRUE',
    // A class that happens on several weekdays has an event for each.
    exportedClassId: getValue('uid').replace(/-[A-Z]{2}-\d+@/, '@'),
    weekIndex: weekIndex < 0 ? undefined : weekIndex,
  };
}

export function readEventDetails(getValue: GetValue): EventDetails {
  if (getValue('x-weekglass-color') !== '') return readExportedDetails(getValue);
  // Registrars' web applications leave HTML entities in text. In a Weekglass export, the user typed them.
  const getText = (name: string): string => decodeHTMLStrict(getValue(name));
  const subject = getText('summary');
  const description = getText('description');
  return { subject, location: getText('location'), note: description === subject ? '' : description };
}
