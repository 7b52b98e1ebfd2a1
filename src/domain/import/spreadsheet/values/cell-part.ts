import { findFieldTerm } from './headings';

/** `class` is a second class at the same time. */
export const PART_ROLES = ['location', 'teacher', 'subject', 'note', 'class', 'unused'] as const;
export type PartRole = (typeof PART_ROLES)[number];

/**
 * A piece of the text of a class. `writtenText` also has its brackets or separator, which a subject keeps. `role` is
 * null until the user has said what it is.
 */
export type CellPart = { text: string; writtenText: string; role: PartRole | null };

const ROOM_WORD =
  'room|rm|classroom|lab|laboratory|gym|hall|sports hall|studio|library|auditorium|theatre|online|raum|saal|hörsaal|(?:turn|sport)halle|salle|amphi|gymnase|aula|sala|salón|gimnasio|laboratorio';
/** Three letters and a number are as likely to be a course, as in `BIO 101`. */
const ROOM_CODE_PATTERN = /^\d?[a-z]{0,2}[ .-]?\d{1,4}[a-z]?(?:[-./][a-z]?\d{1,4})*$/i;
const NAMED_ROOM_PATTERNS = [
  new RegExp(`^(?:${ROOM_WORD})(?: [a-z])?$`, 'i'),
  new RegExp(String.raw`^(?:${ROOM_WORD}|\w+ (?:hall|building))\.? ?[a-z]{0,2}[ -]?\d[\w./-]*$`, 'i'),
  // A name such as 김민호 also ends like a room, so it takes a number or a whole word.
  /^\S{0,12}\d(?:호실?|号室?|室)$|^\S{1,8}[관동楼樓館馆]\s?[a-z]?-?\d+[호室]?$/i,
  /^\S{0,6}(?:교실|(?:강의|과학|음악|미술|컴퓨터|실험|실습|어학)실|체육관|도서[관실]|강당|운동장|教室|[理験楽術验]科?室|体育[館馆]|操场|机房)\s?\d*$/,
];
/** The case matters, because `MS Lab` is not a person. */
const TEACHER_PATTERN =
  /^(?:Mrs?|Ms|Mx|Miss|Dra?|Prof(?:essor)?|Herr|Frau|Mme|Mlle|Sra?|MRS?|DR|PROF)[. ]+\p{L}\D*$|(?:선생님|교수님?|先生|老师|老師|教授)$/u;

export function createPart(text: string, role: PartRole | null): CellPart {
  return { text, writtenText: text, role };
}

export function isRoomCode(text: string): boolean {
  return ROOM_CODE_PATTERN.test(text);
}

/** Gives `text` a role only when it has a label, as in `Room: 12`, or is plainly a room or a teacher. */
export function recognizePart(text: string): CellPart {
  const [, label, value] = /^([^:：]{1,12})[:：]\s*(.+)$/.exec(text) ?? [];
  const labelledRole = label && findFieldTerm(label);
  if (labelledRole && value) return createPart(value, labelledRole);
  if (TEACHER_PATTERN.test(text)) return createPart(text, 'teacher');
  const isRoom = isRoomCode(text) || NAMED_ROOM_PATTERNS.some((pattern) => pattern.test(text));
  return createPart(text, isRoom ? 'location' : null);
}
