export const fileImport = {
  pickErrors: {
    tooLarge: '{{max}}MB보다 큰 파일이에요. 한 학기만 내보낸 파일처럼 더 작은 파일을 골라 주세요.',
    notText:
      'UTF-8 텍스트 파일이 아니에요. 엑셀 파일은 “CSV UTF-8” 형식으로, 다른 파일은 UTF-8 인코딩으로 저장한 뒤 다시 골라 주세요.',
    cannotOpen: '파일을 열지 못했어요. 이 기기에 내려받은 뒤 다시 골라 주세요.',
  },
};
