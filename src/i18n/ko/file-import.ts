export const fileImport = {
  pickErrors: {
    tooLarge: '{{max}}MB보다 큰 파일이에요. 한 학기만 내보낸 파일처럼 더 작은 파일을 골라 주세요.',
    notText:
      'UTF-8 텍스트 파일이 아니에요. 엑셀 파일은 “CSV UTF-8” 형식으로, 다른 파일은 UTF-8 인코딩으로 저장한 뒤 다시 골라 주세요.',
    cannotOpen: '파일을 열지 못했어요. 이 기기에 내려받은 뒤 다시 골라 주세요.',
  },
  defaultName: '가져온 시간표',
  reading: '캘린더를 읽고 있어요',
  percent: '{{percent}}%',
  chooseAnother: '다른 파일 선택',
  moreTitles: '{{title}} 외 {{total}}개',
  zone: {
    title: '시간대가 다른 캘린더예요',
    message:
      '{{zone}} 기준 {{zoneTime}} 수업은 이곳 시간으로 {{deviceTime}}에 시작해요. 현지에서 수업을 듣는다면 시간을 그대로 두세요.',
    keep: '캘린더 시간 그대로 쓰기',
    convert: '이곳 시간으로 바꾸기',
  },
  errors: {
    notCalendar: {
      title: '캘린더 파일이 아니에요',
      message: '이름은 .ics로 끝나지만 비어 있거나 로그인 페이지 같은 다른 내용이 들어 있어요. 다시 내려받아 주세요.',
    },
    incomplete: {
      title: '파일이 중간에 끊겼어요',
      message: '파일의 끝부분이 없어서 수업이 빠졌을 수 있어요. 다시 내려받아 주세요.',
    },
    noEvents: {
      title: '빈 캘린더예요',
      message: '일정이 하나도 없어요. 학기 기간을 지정해서 다시 내보내 주세요.',
    },
    noClasses: {
      title: '수업을 찾지 못했어요',
      message: '모든 일정이 제외됐어요. 시간표를 한 주 이상 내보내 주세요.',
    },
    tooManyClasses: {
      title: '수업이 너무 많아요',
      message: '시간표 하나에 수업을 {{maxClasses}}개까지 넣을 수 있어요. 내 수업만 내보내 주세요.',
    },
    tooManyOccurrences: {
      title: '일정이 너무 많아요',
      message: '시간표 하나로 보기에는 반복 일정이 너무 많아요. 내 수업만 내보내 주세요.',
    },
    failed: {
      title: '캘린더를 읽지 못했어요',
      message: '기존 시간표는 그대로예요. 다시 내보낸 파일을 골라 주세요.',
    },
  },
  backup: {
    title: 'Weekglass 백업 파일이에요',
    message: '모든 시간표와 설정이 들어 있어요. 복원하기 전에 내용을 먼저 보여 드려요.',
    action: '백업 열기',
  },
};
