/** `timetableId` is percent-encoded, as in the URL. */
type IncomingLink = { kind: 'import' } | { kind: 'home'; timetableId: string | null };

const HOME_URL_PATTERN = /^weekglass:\/*(?:timetable(?:\/([^/?#]*))?\/?)?$/i;

/** A widget opens `weekglass://` or `weekglass://timetable/<id>`. Every other URL is an import, valid or not. */
export function classifyIncomingLink(url: string): IncomingLink {
  const match = HOME_URL_PATTERN.exec(url);
  return match ? { kind: 'home', timetableId: match[1] || null } : { kind: 'import' };
}
