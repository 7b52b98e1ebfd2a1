export const gridImport = {
  periods: {
    title: '교시 시간 설정',
    message: '표에 교시만 있고 시간이 없어요. 학교 일과에 맞게 정해 주세요.',
    tooFew: '표에 {{number}}교시까지 수업이 있어요. 교시를 추가해 주세요.',
  },
  duration: {
    title: '수업 시간 설정',
    message: '표에 시작 시간만 있어요. 다음 행이 먼저 시작하면 수업은 그때 끝나요.',
    label: '수업 시간',
  },
  example: {
    description: '가로에 요일, 세로에 시간이 적힌 예시 표',
    firstSubject: '수학',
    secondSubject: '영어',
  },
  errorTitle: '시간표를 읽을 수 없어요',
  errors: {
    empty: '내용이 비어 있어요. 캘린더 파일이나 아래와 같은 표를 골라 주세요.',
    tooLarge: '한 주 시간표로 보기에는 너무 커요. 시간표 칸만 복사해서 붙여 넣어 주세요.',
    noWeekdays: '한국어나 영어로 요일이 적힌 행이 없어요. 요일을 한 칸에 하나씩 적어 주세요.',
    weekdaysInColumn: '요일이 세로로 적혀 있어요. 요일은 가로로, 시간이나 교시는 세로로 적어 주세요.',
    noTimes: '시간이나 교시가 적힌 열이 없어요. 요일 왼쪽에 추가해 주세요.',
    noClasses: '요일 아래에 수업이 하나도 없어요.',
    noValidClasses:
      '{{minDuration}}분에서 {{maxDuration}}분 사이인 수업이 없어요. “{{value}}” 수업의 시간을 확인해 주세요.',
    tooManyClasses: '수업이 너무 많아요. 시간표 하나에 {{maxClassCount}}개까지 넣을 수 있어요.',
    invalidQuotes: '{{row}}행에 짝이 맞지 않는 큰따옴표가 있어요. 지우거나 CSV로 다시 저장해 주세요.',
    unknownWeekday: '{{row}}행의 “{{value}}” 칸은 요일이 아니에요. 고치거나 그 열을 지워 주세요.',
    repeatedWeekday: '{{row}}행의 “{{value}}” 칸에 같은 요일이 또 나와요. 한 주의 표만 가져와 주세요.',
    extraCell: '{{row}}행의 “{{value}}” 칸이 마지막 열을 벗어났어요. 쉼표가 들어간 내용은 큰따옴표로 묶어 주세요.',
    invalidLabel: '{{row}}행의 “{{value}}” 칸을 읽을 수 없어요. 9:00~9:50 또는 1교시처럼 적어 주세요.',
    endBeforeStart: '{{row}}행의 “{{value}}” 칸은 종료 시간이 시작 시간보다 늦어야 해요.',
    missingTime: '{{row}}행의 “{{value}}” 칸에 시간이 없어요. 다른 교시처럼 시간을 적어 주세요.',
    periodTooHigh: '{{row}}행의 “{{value}}” 칸을 넣을 수 없어요. 교시는 하루 {{maxPeriodCount}}개까지예요.',
  },
};
