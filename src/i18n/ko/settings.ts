export const settings = {
  leadTime: '수업 몇 분 전에 알릴까요?',
  off: '안 함',
  firstClassOnly: '하루 첫 수업만 알림',
  eveningSummary: {
    title: '저녁 요약 알림',
    description: '{{time}}에 내일 첫 수업, 끝나는 시간, 시험, 메모를 알려 드려요',
  },
  remindAbout: '알림 받을 시간표',
  reminders: {
    title: '수업 알림',
    on: '켜짐',
    off: '꺼짐',
    denied: '꺼짐 (권한 없음)',
    failed: '예약 안 됨',
    noClasses: '남은 수업 없음',
    endDate: '{{date}}까지 예약됐어요. 앱을 열면 연장되고, 위젯으로도 연장될 수 있어요.',
    inexact: '알림이 늦게 올 수 있어요.',
    allowAlarms: '알람 허용',
  },
  widgets: '위젯',
  widgetsDescription: '위젯 7종과 추가 방법 보기',
  calendarExport: '캘린더로 내보내기',
  backup: '백업 및 복원',
  privacy: {
    title: '개인정보 및 라이선스',
    summary: '시간표는 이 기기에만 저장돼요',
    noAccount: {
      title: '계정, 광고, 추적이 없어요',
      description: 'Weekglass는 서버가 없고, 어떤 개인정보도 수집하지 않아요.',
    },
    sharing: {
      title: '직접 보낼 때만 공유돼요',
      description:
        '링크와 QR 코드에는 시간표가 그대로 담겨 있어 받은 사람은 누구나 볼 수 있어요. 선생님 이름과 메모는 캘린더 파일과 백업 파일에만 담겨요.',
    },
    lockScreen: {
      title: '위젯과 알림',
      description: '시험, 바뀐 선생님, 날짜별 메모가 표시되고, 기기가 잠겨 있을 때도 보일 수 있어요.',
    },
    photos: {
      title: '사진과 카메라',
      description: '직접 고른 사진만 사용하고, 카메라는 QR 코드를 스캔할 때만 써요.',
    },
    backup: {
      title: '클라우드에 저장하지 않아요',
      description: '앱을 삭제하면 시간표도 사라져요. 기기를 바꾸기 전에 백업 파일을 저장해 주세요.',
    },
    licenses: '오픈소스 라이선스',
    source: '소스 코드: {{address}}',
  },
};
