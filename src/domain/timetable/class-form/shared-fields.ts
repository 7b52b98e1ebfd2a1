import { listSubjectSiblings } from '@/domain/timetable/session-edits';
import { isSameSubject, type SubjectField } from '@/domain/timetable/subjects';

import type { FormTarget } from './form-target';
import type { FormValues } from './form-values';

const TEXT_FIELDS = ['subject', 'location', 'teacher'] as const;

/**
 * The two switches that apply an edit to every class of the subject. A colour belongs to the subject, so its switch is
 * on until the user sets it. A name, location or teacher is as often meant for one class, so theirs is off.
 */
export type SharingChoice = {
  /** The fields that the switch offered when the user turned it on, or null while it is off. */
  textFields: SubjectField[] | null;
  isColorShared: boolean | null;
};

type SharingInput = {
  target: FormTarget;
  values: FormValues;
  enteredValues: Partial<FormValues>;
  sharing: SharingChoice;
};

function isEdited({ target, values, enteredValues }: SharingInput, field: SubjectField): boolean {
  return field in enteredValues || values[field] !== target.session?.[field];
}

function differsFromSiblings({ target: { schedule, session }, values }: SharingInput, field: SubjectField): boolean {
  if (!session || values.scope === 'date') return false;
  return listSubjectSiblings(schedule, session, field).some((sibling) => sibling[field] !== values[field].trim());
}

/** Returns what the text switch offers. Of the fields in which the classes differ, edited ones exclude the others. */
export function listOfferedTextFields(input: SharingInput): SubjectField[] {
  const differingFields = TEXT_FIELDS.filter((field) => differsFromSiblings(input, field));
  const editedFields = differingFields.filter(
    (field) => isEdited(input, field) || input.sharing.textFields?.includes(field),
  );
  return editedFields.length > 0 || input.sharing.textFields ? editedFields : differingFields;
}

/** Returns false when the subject has no other class, or when this class alone changes to another subject. */
export function canShareColor({ target: { schedule, session }, values, sharing }: SharingInput): boolean {
  if (!session || values.scope === 'date') return false;
  const staysInSubject = sharing.textFields !== null || isSameSubject(values.subject, session.subject);
  return staysInSubject && listSubjectSiblings(schedule, session, 'color').length > 0;
}

export function isColorShared(input: SharingInput): boolean {
  return (input.sharing.isColorShared ?? isEdited(input, 'color')) && canShareColor(input);
}

/** Returns the fields that Save copies to the other classes of the subject. */
export function listSharedFields(input: SharingInput): SubjectField[] {
  const textFields = input.sharing.textFields ? listOfferedTextFields(input) : [];
  return isColorShared(input) ? [...textFields, 'color'] : textFields;
}
