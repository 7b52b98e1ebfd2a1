export const quickFill = {
  hint: '<subject/> 수업 칸을 모두 눌러 주세요.',
  emptyHint: '과목을 추가하고 칸을 눌러 주세요.',
  cleared: '{{subject}} 수업을 지웠어요. 되돌릴 수 있어요.',
  replaced: '{{subject}} 수업을 바꿨어요. 되돌릴 수 있어요.',
  weekSelector: '입력할 주',
  addChip: '과목',
  showWeekend: '주말 보기',
  hideWeekend: '주말 숨기기',
  add: {
    title: '과목 추가',
    action: '추가',
    hint: '키보드의 ‘다음’을 누르면 과목을 이어서 추가할 수 있어요.',
    finish: '칸 채우기',
  },
  edit: {
    title: '과목 편집',
    hint: '이미 채운 수업도 함께 바뀌어요. 장소가 여러 곳이면 같은 과목을 한 번 더 추가해 주세요.',
  },
  remove: {
    title: '{{subject}} 수업을 삭제할까요?',
    message: '아래 내용도 함께 삭제돼요.',
    cancel: '그대로 두기',
    confirm: '수업 삭제',
  },
  unused: {
    title_other: '아직 넣지 않은 과목이 {{count}}개 있어요',
    message: '채운 수업은 저장됐어요. 칸에 넣지 않은 과목({{subjects}})은 사라져요.',
    confirm: '그대로 마치기',
  },
};
