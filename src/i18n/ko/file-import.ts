export const fileImport = {
  pickErrors: {
    tooLarge: '{{max}}MB보다 큰 파일이에요. 한 학기만 내보낸 파일처럼 더 작은 파일을 골라 주세요.',
    legacyEncoding:
      '예전 인코딩으로 저장된 파일이에요. 엑셀 파일(xlsx)을 고르거나, UTF-8(엑셀에서는 ‘CSV UTF-8’)로 다시 저장해 주세요.',
    oldWorkbook: '예전 형식이나 바이너리 형식의 엑셀 파일(xls, xlsb)이에요. xlsx로 저장한 뒤 골라 주세요.',
    encrypted: '암호가 걸린 파일이에요. 암호 없이 사본을 저장한 뒤 골라 주세요.',
    numbers: 'Numbers나 Pages 파일이에요. 엑셀로 내보내거나, 표를 복사해서 붙여 넣어 주세요.',
    openDocument: 'OpenDocument 파일(ods)이에요. 엑셀 파일(xlsx)로 저장한 뒤 골라 주세요.',
    document: '한글이나 워드 같은 문서 파일이에요. 문서 안의 표를 복사해서 붙여 넣어 주세요.',
    pdf: 'PDF는 가져올 수 없어요. 캘린더나 엑셀 파일을 받거나, 빠른 입력으로 수업을 넣어 주세요.',
    image: '사진은 가져올 수 없어요. 캘린더나 엑셀 파일을 받거나, 빠른 입력으로 수업을 넣어 주세요.',
    archive: '압축 파일(zip)이에요. 압축을 푼 뒤 안에 있는 캘린더나 엑셀 파일을 골라 주세요.',
    damaged: '파일이 손상됐거나 중간에 잘렸어요. 다시 내려받거나 저장해 주세요.',
    unknownFormat: '캘린더(ics), 엑셀(xlsx), UTF-8 텍스트(csv, tsv) 파일만 가져올 수 있어요.',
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
      message:
        '시간표 하나에 반복 수업은 {{maxClasses}}개, 하루 일정은 {{maxChanges}}개까지 넣을 수 있어요. 내 수업만 내보내 주세요.',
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
