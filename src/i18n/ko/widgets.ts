export const widgets = {
  today: '오늘',
  thisWeek: '이번 주',
  nextWeek: '다음 주',
  firstClass: '첫 수업',
  status: { current: '수업 중', next: '다음', later: '예정' },
  board: { time: '시간', subject: '수업', location: '장소', status: '상태' },
  countUnit_other: '개 수업',
  doneCount: '{{doneCount}}개 완료',
  vacation: { heading: '방학', title: 'D-{{dayCount}}', subtitle: '개학까지', headline: '개학까지 D-{{dayCount}}' },
  emptyHint: '눌러서 추가해 보세요',
  spoken: {
    inClass: '수업 중: {{name}}, {{time}}에 끝나요.',
    waiting: '다음 수업: {{name}}, {{time}}에 시작해요.',
    vacation_other: '{{date}} 개학까지 {{count}}일 남았어요.',
  },
};
