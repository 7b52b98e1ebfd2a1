export const MAX_TIMETABLE_COUNT = 20;
export const MAX_SESSION_COUNT = 300;
export const MAX_PERIOD_COUNT = 16;

export const MAX_NAME_LENGTH = 30;
export const MAX_SUBJECT_LENGTH = 40;
export const MAX_LOCATION_LENGTH = 40;
export const MAX_TEACHER_LENGTH = 30;
export const MAX_NOTE_LENGTH = 500;

export const MIN_DURATION_MIN = 5;
export const MAX_DURATION_MIN = 300;

export const MAX_LINK_FRAGMENT_LENGTH = 16 * 1024;
export const MAX_LINK_PAYLOAD_BYTES = 256 * 1024;
export const MAX_IMPORT_FILE_BYTES = 10 * 1024 * 1024;
