import { memoize } from '@/domain/common/memoize';

import { foldText } from './fold-text';

/** The folded words for each term: those that are delimited by spaces, then those of Korean, Japanese and Chinese. */
const TERMS = {
  subject: [
    'subjects?|courses?|modul[eo]?|fach|kurs|veranstaltung|matiere|cours|asignatura|materia',
    '과목|교과|강좌|강의명|수업|科目|教科|授業|講義|课程|課程',
  ],
  name: ['name|title|summary|titel|bezeichnung|intitule|titre|nombre|titulo', '명|제목|내용|名'],
  activity: ['class|lesson|activity|event|session|unit|topic|betreff|objet|asunto|clase|curso|actividad', '일정|활동'],
  location: [
    '(?:class ?)?rooms?|rm|locations?|venue|place|where|building|raum|ort|salle|lieu|aula|sala|salon|lugar|ubicacion',
    '강의실|교실|장소|教室|場所|地点|地點',
  ],
  teacher: [
    'teachers?|instructors?|lecturers?|prof(?:ess?or|esseur)?|tutor|staff|faculty|lehrer(?:in)?|lehrkraft|dozent(?:in)?|enseignant|docente',
    '선생님|교사|교수|강사|담당|教員|担当|先生|教师|教師|老师',
  ],
  note: [
    'notes?|description|comments?|remarks?|bemerkung|notiz|beschreibung|remarques?|notas?|descripcion',
    '비고|메모|備考|备注',
  ],
  group: [
    'groups?|section|class|batch|division|grade|student|child|klasse|gruppe|groupe|classe|grupo',
    '학년|학급|반|学年|クラス|班级|年级',
  ],
  weeks: ['weeks?|wk|wochen?|kw|semaines?|semanas?', '주차|^주$|週|周'],
  day: [
    '(?:week)?days?|dates?|when|meetings?|schedule|(?:wochen)?tag|datum|termin|jours?|dias?|fecha',
    '요일|날짜|일자|일시|시작일|曜日|日付|開始日|星期|周几|日期',
  ],
  period: ['periods?|lesson|slot|block|stunde|std|period[eo]', '교시|時限|限|コマ|节|節'],
  time: [
    'times?|timings?|starts?|begins?|from|hour|(?:uhr|start)?zeit|beginnt?|anfang|von|heure|horaires?|debut|hora(?:rio)?|inicio|comienzo|desde',
    '시간|시각|시작|時間|時刻|開始|时间|开始',
  ],
  end: ['ends?|finish|until|to|endet?|endzeit|enddatum|bis|fin|final|finalizacion|hasta', '종료|끝|終了|结束'],
  duration: ['duration|length|min(?:ute)?s?|dauer|duree|duracion', '^분$|[(]분[)]|소요|时长'],
  code: ['code|id|no|nr|number|codigo', '코드|번호|コード|代码|编号'],
  /** Makes a heading such as `Course type` or `Exam date` describe something other than the class. */
  attribute: [
    'type|credits?|status|mode|all day|exam|created|updated|modified|reminder|show',
    '학점|구분|수정|학교|単位|学分|性质',
  ],
} as const;

type HeadingTerm = keyof typeof TERMS;

const MAX_HEADING_LENGTH = 40;

const getMentionPattern = memoize(
  (term: HeadingTerm) => new RegExp(String.raw`\b(?:${TERMS[term][0]})\b|${TERMS[term][1]}`),
);
const getWholePattern = memoize((term: HeadingTerm) => new RegExp(`^(?:${TERMS[term].join('|')})$`));

/** Separates the words of `StartTime`, `start_time` and `starttime`. */
function foldHeading(heading: string): string {
  return foldText(heading.replace(/([a-z])([A-Z])/g, '$1 $2').replaceAll('_', ' ')).replace(
    /\B(time|date|name|code)$/,
    ' $1',
  );
}

export function mentionsTerm(heading: string, term: HeadingTerm): boolean {
  return heading.length <= MAX_HEADING_LENGTH && getMentionPattern(term).test(foldHeading(heading));
}

/** Returns the field of a class when `heading` is exactly a word for it, such as `Room`. */
export function findFieldTerm(heading: string): 'subject' | 'location' | 'teacher' | 'note' | undefined {
  const text = foldText(heading).trim();
  return (['subject', 'location', 'teacher', 'note'] as const).find((term) => getWholePattern(term).test(text));
}
