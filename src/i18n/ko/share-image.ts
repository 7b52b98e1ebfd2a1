export const shareImage = {
  title: '이미지',
  preview: '시간표 이미지',
  empty: '수업을 추가하면 시간표를 이미지로 저장하거나 보낼 수 있어요.',
  noRepeatingClasses: {
    title: '반복되는 수업이 없어요',
    message: '이미지에는 평소 시간표가 담겨요. 하루만 있는 수업은 홈 화면과 위젯에서 볼 수 있어요.',
  },
  week: '이미지에 담을 주',
  allWeeks: '모든 주',
  save: '앨범에 저장',
  saving: '저장 중…',
  stillWorking: '이미지를 만들고 있어요. 잠시만 기다려 주세요.',
  saved: '앨범에 저장했어요',
  share: '공유하기',
  errors: {
    denied: '사진 추가 권한을 허용한 뒤 다시 저장해 주세요.',
    saveFailed: '이미지를 저장하지 못했어요. 저장 공간을 확인하고 다시 시도해 주세요.',
    shareFailed: '이미지를 공유하지 못했어요. 다시 시도해 주세요.',
  },
};
