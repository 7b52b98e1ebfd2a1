export const share = {
  title: '보내기',
  privacy: '선생님 이름과 메모는 보내지 않아요.',
  empty: {
    title: '아직 보낼 수업이 없어요',
    message: '수업을 추가하면 시간표를 링크, QR 코드, 이미지로 보낼 수 있어요.',
  },
  link: {
    title: '링크 공유',
    webDescription: '앱이나 브라우저에서 열려요',
    appDescription: 'Weekglass 앱에서 열려요',
    copy: '복사',
    copied: '링크를 복사했어요',
    copyFailed: '링크를 복사하지 못했어요. ‘링크 공유’를 눌러 보세요.',
    shareFailed: '링크를 공유하지 못했어요. 복사해서 보내 보세요.',
    tooLarge: '시간표가 너무 커서 링크나 QR 코드로 만들 수 없어요. 이미지로 보내 주세요.',
  },
  qrCode: {
    title: 'QR 코드',
    description: '옆에 있는 친구에게 보여 주세요',
    accessibleName: '{{name}} QR 코드',
    webHint: 'Weekglass 앱이나 카메라로 스캔해 주세요.',
    appHint: 'Weekglass 앱의 ‘시간표 가져오기’에서 스캔해 주세요.',
    tooLarge: {
      title: 'QR 코드에 담기엔 너무 커요',
      message: '코드가 너무 촘촘해서 스캔하기 어려워요. 링크나 이미지로 보내 주세요.',
      action: '다른 방법 선택',
    },
  },
  image: { title: '이미지', description: '시간표만 깔끔하게 저장하거나 보내요' },
};
