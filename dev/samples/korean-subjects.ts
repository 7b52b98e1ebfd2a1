/** The Korean subject and location of each subject of the school sample. */
export const KOREAN_SUBJECTS: Record<string, { subject: string; location: string }> = {
  Math: { subject: '수학', location: '수학실' },
  English: { subject: '영어', location: '2-4' },
  Korean: { subject: '국어', location: '2-4' },
  Chemistry: { subject: '화학', location: '과학실 2' },
  Biology: { subject: '생명과학', location: '과학실 1' },
  'World History': { subject: '세계사', location: '사회실' },
  Ethics: { subject: '윤리', location: '사회실' },
  PE: { subject: '체육', location: '체육관' },
  Music: { subject: '음악', location: '음악실' },
  Art: { subject: '미술', location: '미술실' },
  Coding: { subject: '정보', location: '컴퓨터실' },
};
