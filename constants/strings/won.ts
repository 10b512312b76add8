export const WON = {
  bounds: { exact: '', upTo: '최대 ', about: '', over: '최소 ', initial: '기본 ' },
  fee: (bound: string, amount: string): string => `이적료 ${bound}약 ${amount} 원`,
  rate: (day: string, currency: string, won: number): string =>
    `${day} 환율, 1${currency} ${won.toLocaleString('ko-KR')}원`,
} as const;
