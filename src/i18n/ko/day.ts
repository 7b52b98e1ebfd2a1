export const day = {
  today: '오늘, {{date}}',
  tomorrow: '내일, {{date}}',
  noClasses: '수업 없음',
  noSchool: '쉬는 날',
  otherTimes: '다른 시정',
  addOnce: '하루만 추가',
  closed: '{{date}} 쉬는 날로 바꿨어요',
  restore: { classes: '원래 수업으로', times: '평소 시정으로' },
  restored: { classes: '{{date}} 원래 수업으로 되돌렸어요', times: '{{date}} 평소 시정으로 되돌렸어요' },
  follow: {
    title: '대체 수업',
    target: '바꿀 날짜',
    source: '어느 날의 시간표로 수업하나요? 쉬는 날도 고를 수 있어요.',
    done: '{{date}}에 {{sourceDate}} 시간표로 수업해요',
  },
  rotation: {
    week: { title: '{{dates}}, 어느 주인가요?', effect: '다음 주부터는 이어서 계산하고, 이전 주는 그대로 둬요.' },
    day: { title: '{{dates}}, 몇 일차인가요?', effect: '다음 날부터는 이어서 계산하고, 이전 날짜는 그대로 둬요.' },
    done: '{{dates}} {{name}}로 바꿨어요',
  },
};
