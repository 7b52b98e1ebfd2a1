export const linkImport = {
  title: '시간표 가져오기',
  continue: '다음',
  sources: {
    scan: { title: 'QR 코드 스캔', description: '상대방의 보내기 화면에 있어요' },
    file: { title: '파일 선택', description: '캘린더(ics), 엑셀(xlsx, csv)' },
    paste: { title: '복사한 내용 붙여넣기', description: '받은 링크나 엑셀 표' },
  },
  paste: {
    label: '링크나 표 직접 입력',
    placeholder: '링크가 담긴 메시지를 통째로 넣어도 돼요',
    emptyClipboard: '붙여넣을 내용이 없어요. 링크나 표를 먼저 복사해 주세요.',
    clipboardFailed: '클립보드를 읽지 못했어요. 입력란을 길게 눌러 붙여넣어 주세요.',
  },
  scanner: {
    hint: '상대방 화면의 QR 코드를 비춰 주세요.',
    otherCode: 'Weekglass 시간표 코드가 아니에요.',
    starting: '카메라를 켜는 중',
    useLink: '링크로 가져오기',
    denied: {
      title: '카메라 권한이 꺼져 있어요',
      message: '설정에서 카메라 권한을 허용하거나 링크로 받아 주세요.',
    },
    unavailable: {
      title: '카메라를 찾을 수 없어요',
      message: '이 기기에서는 스캔할 수 없어요. 링크로 받아 주세요.',
    },
    failed: {
      title: '카메라를 켜지 못했어요',
      message: '카메라를 쓰는 다른 앱을 닫고 다시 시도해 주세요.',
    },
  },
  badLink: {
    title: '링크를 읽을 수 없어요.',
    noFragment: '시간표가 들어 있지 않아요. 링크를 끝까지 복사했는지 확인해 주세요.',
    corrupt: '링크 일부가 빠진 것 같아요. 보낸 사람에게 다시 요청해 주세요.',
    newerVersion: '새 버전에서 만든 링크예요. 앱을 업데이트한 뒤 다시 열어 주세요.',
    tooLarge: '시간표에 담을 수 있는 크기를 넘었어요. 보낸 사람에게 다시 요청해 주세요.',
    action: '돌아가기',
  },
  preview: {
    title: '가져오기',
    labelPlaceholder: '예: 첫째',
    saveSeparate: '별도 시간표로 저장',
    fillEmpty: '‘{{title}}’에 넣기',
    useAsOwn: '내 시간표로 사용',
    saved: '{{title}} 저장됨',
    replaced: '{{title}}, 최신 상태예요',
  },
};
