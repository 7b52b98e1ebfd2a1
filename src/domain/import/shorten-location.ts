import { isWithinLength, shortenText } from './import-text';

/** A label such as "Building:" in a location that lists its fields from the largest to the smallest. */
const FIELD_LABEL_PATTERN = /(?:^|[,;]? )[^\s\d:,;]+: /;
const NAMED_ROOM_PATTERN = /\b(?:room|rm|raum|salle|sala|aula)\b[.:]? ?\S{0,8}\d[^\s,;]{0,8}|[\w-]{0,8}\d호/i;
const WORD_PATTERN = /[^\s,;]+/g;

/** Reduces "Campus: North Building: Science Hall Room: 12" to "Science Hall, 12". */
function removeFieldLabels(location: string): string {
  if (!/room: [^:]*$/i.test(location)) return location;
  return location.split(FIELD_LABEL_PATTERN).filter(Boolean).slice(-2).join(', ');
}

/** Returns the text most likely to be the room. Words before `minIndex` survive shortening and are not considered. */
function findRoom(location: string, minIndex: number): { index: number; text: string } | undefined {
  const namedRoom = NAMED_ROOM_PATTERN.exec(location);
  if (namedRoom) return { index: namedRoom.index, text: namedRoom[0] };

  const words = [...location.matchAll(WORD_PATTERN)]
    .map((match) => ({ index: match.index, text: match[0] }))
    .filter(({ index }) => index >= minIndex);
  const numbers = words.filter(({ text }) => /\d/.test(text) && !text.startsWith('('));
  // In "Engineering Building B204, 12 High Street, 60637", the room is the first number that ends a part.
  return numbers.find(({ index, text }) => location[index + text.length] !== ' ') ?? numbers.at(-1) ?? words.at(-1);
}

/** Shortens `location` to its start and its room, in at most `maxLength` code points. */
export function shortenLocation(fullLocation: string, maxLength: number): string {
  if (isWithinLength(fullLocation, maxLength)) return fullLocation;
  const location = removeFieldLabels(fullLocation);
  const room = findRoom(location, maxLength / 2);
  if (isWithinLength(location, maxLength) || !room || room.text.length >= maxLength / 2)
    return shortenText(location, maxLength);

  const textToRoom = location.slice(0, room.index + room.text.length);
  if (isWithinLength(textToRoom, maxLength)) return textToRoom;
  return `${shortenText(location.slice(0, room.index), maxLength - room.text.length - 1)} ${room.text}`;
}
