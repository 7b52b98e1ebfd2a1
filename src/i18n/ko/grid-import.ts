export const gridImport = {
  errors: {
    title: '표를 읽을 수 없어요',
    noWeekdays: '요일이 적힌 행이 없어요. 월, 화, 수가 적힌 행까지 포함해 주세요.',
  },
};
