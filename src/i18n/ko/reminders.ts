export const reminders = {
  channelName: '수업 알림',
  startsAt: '{{time}} 시작',
  subjectAt: '{{subject}} {{time}} 시작',
  usually: '원래 {{details}}',
  tapToContinue: '알림을 계속 받으려면 눌러 주세요.',
  schoolStart: {
    tomorrow: '내일 개학이에요',
    later: '{{date}}에 수업이 시작돼요',
    withoutClasses: '오늘로 방학이 끝나요',
    body: '눌러서 시간표를 확인해 보세요.',
  },
  summary: { title: '내일 수업', endsAt: '{{time}} 하교', remark: '{{subject}}: {{text}}' },
  dayOff: { title: '내일은 쉬는 날이에요', body: '수업 알림을 잠시 멈추려면 눌러 주세요.' },
  permissionDenied: '알림 권한이 꺼져 있어요.',
  offer: '수업 알림을 받을까요?',
  turnOn: '알림 켜기',
  turnedOn: '{{name}} 수업 알림을 켰어요',
};
