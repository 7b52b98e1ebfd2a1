export const storage = {
  unsaved: '최근 변경 사항이 아직 저장되지 않았어요. 앱을 닫지 말아 주세요.',
  unreadableAndUnsaved: '시간표를 불러올 수 없어서 변경 사항이 저장되지 않았고, 알림도 그대로예요.',
  stillUnreadable: '아직 시간표를 불러올 수 없어요.',
  recoverable: '수업을 복구할 수 있을지도 몰라요.',
  recoveryCopy: '읽지 못한 데이터가 있어서 사본을 보관해 뒀어요.',
  recover: '복구',
};
