export const TIME = {
  unknown: '게시 시각 미상',
  justNow: '방금 전',
  minutesAgo: (count: number): string => `${count}분 전`,
  hoursAgo: (count: number): string => `${count}시간 전`,
  daysAgo: (count: number): string => `${count}일 전`,
  year: (year: number): string => `${year}년`,
  monthDay: (month: number, day: number): string => `${month}월 ${day}일`,
  weekdays: ['일', '월', '화', '수', '목', '금', '토'],
  weekdaySuffix: '요일',
  postedAt: (time: string): string => `${time} 게시 (한국 시간)`,
  postedOn: (date: string): string => `${date} 게시 · 시각 미상`,
} as const;
