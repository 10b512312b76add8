import { wordings } from './moods';

/** Injuries, sanctions and notices: things that befall a person or a club. */
export const SEASON_STEPS = wordings`
  injured, fact: {harm} | 부상 ‖ 의 {suspected:이} 의심된다 | {harm:을} 당했다 | 부상을 당했다
  out: [{harm:으로} ][{missed} ]결장 ‖ [{harm:으로} ]{time} 결장 | [{harm:으로} ][{occasion}에 ]결장
  out, fact: {noun} ‖ {stem}한다
  out, set: {noun} ‖ {stem}할 예정이다
  doubtful, fact: [{occasion} ]출전 불투명 ‖ {harm:으로} [{occasion} ]출전이 불투명한 상태다 | 의 [{occasion} ]출전 여부가 불투명한 상태다
  surgery, passive: [{part} ]수술 ‖ {noun}을 ‖ 받았다 ‖ 받을
  surgery, willNot: {noun} 안 받는다 ‖ {noun}을 받지 않는다
  surgery, needed: {noun} 필요 ‖ {noun}을 받아야 한다
  forcedOff, fact: [{harm:으로} ]경기 도중 교체 ‖ {harm:으로} 경기 도중 교체됐다 | 몸에 이상을 느껴 경기 도중 교체됐다
  scan, set: 정밀 검사 예정 ‖ [{harm:으로} ]정밀 검사를 받을 예정이다
  setback, fact: 부상 회복 차질 ‖ 부상 회복에 차질을 빚었다
  missedTraining: 훈련 불참 ‖ [{harm:으로} ]훈련에 불참
  training: 훈련 복귀 ‖ [{harm:을} 털고 ]훈련에 복귀
  fit, fact: [{occasion} ]출전 가능 ‖ [{harm}에서 회복해 ]{occasion}에 출전할 수 있다 | [{harm}에서 회복해 ]경기에 나설 수 있다
  fit, set: [{occasion} ]출전 가능 ‖ [{harm}에서 회복해 ]{occasion}에 출전할 수 있다 | [{harm}에서 회복해 ]경기에 나설 수 있다
  fit, expected: [{occasion} ]출전 가능 전망 ‖ [{harm}에서 회복해 ]{occasion}에 출전할 수 있을 것으로 보인다 | [{harm}에서 회복해 ]경기에 나설 수 있을 것으로 보인다
  fit, could: [{occasion} ]출전 가능성 ‖ [{harm}에서 회복해 ]{occasion}에 출전할 가능성이 있다 | [{harm}에서 회복해 ]경기에 나설 가능성이 있다
  fit, unlikely: [{occasion} ]출전 어려울 듯 ‖ [{harm}에서 회복해 ]{occasion}에 출전할 가능성은 낮다 | [{harm}에서 회복해 ]경기에 나설 가능성은 낮다
  scare, fact: [{part} ]부상 우려 ‖ 의 [{part} ]부상이 우려된다
  back: {occasion} 복귀 | {length} 뒤 복귀 | 부상 복귀 ‖ [{harm:을} 털고 ]{occasion}에서 복귀 | {length} 뒤 [{harm}에서 ]복귀 | {harm}에서 복귀 | 부상에서 복귀
  back, close: 부상 복귀 임박 ‖ 부상 복귀를 앞두고 있다
  back, trying: {noun} 목표 ‖ {noun}를 목표로 하고 있다
  banned, passive: [{time} ]{ban} 징계 ‖ [{offence:으로} ][{body:으로}부터 ][{time} ]{ban} 징계를 ‖ 받았다 ‖ 받을
  suspended, fact: 징계로 {occasion} 결장 ‖ 출전 정지 징계로 {occasion}에 나서지 못한다
  sentOff, fact: [{occasion} ]퇴장 ‖ [{occasion}에서 ]퇴장당했다
  withdrawn, fact: [{harm:으로} ]대표팀 하차 ‖ [{harm:으로} ][{country} ]대표팀에서 하차했다
  leftOut, passive: [{occasion} ]명단 제외 ‖ [{harm:으로} ][{day} ][{occasion} ]명단에서 ‖ 빠졌다 ‖ 빠질
  seasonOver: [{harm:으로} ]시즌 아웃 ‖ [{harm:으로} ]남은 시즌 전체를 결장
  seasonOver, fact: {noun} ‖ {stem}한다
  seasonOver, set: {noun} ‖ {stem}할 예정이다
  charged, passive: {offence} 혐의로 회부 | [{body} ]징계 절차 회부 ‖ [{offence} 혐의로 ][{body} ]징계 절차에 ‖ 회부됐다 ‖ 회부될
  fined, passive: 벌금 {fine} | [{body} ]벌금 징계 ‖ [{offence:으로} ][{body:으로}부터 ][{fine}의 ]벌금을 ‖ 부과받았다 ‖ 부과받을
  deducted, passive: 승점 {count}점 삭감 ‖ [{offence:으로} ][{body:으로}부터 ]승점 {count}점 삭감 징계를 ‖ 받았다 ‖ 받을
  complained: {body}에 문제 제기 ‖ {body}에 문제를 제기
  calledUp, passive: {country} [{competition} ]대표팀 [{first} ]발탁 ‖ {country} [{competition} ]대표팀에 [{firstly} ] ‖ 발탁됐다 ‖ 발탁될
  notCalledUp, passive: {country} [{competition} ]대표팀 명단 제외 ‖ {country} [{competition} ]대표팀 명단에서 ‖ 빠졌다 ‖ 빠질
  backed, fact: 구단 신임 유지 ‖ 구단의 신임을 받고 있다
  underPressure, fact: 거취 압박 ‖ 거취를 두고 압박을 받고 있다
  jobAtRisk, fact: 경질 위기 ‖ 경질 위기에 놓였다
  namedCaptain, passive: 주장 선임 ‖ 주장으로 ‖ 선임됐다 ‖ 선임될
  award, fact: {award} 수상 ‖ {award:을} 수상했다
  died, fact: [{count}세로 ]별세 ‖ [{count}세를 일기로 ]세상을 떠났다
  champions, fact: {competition} 우승 ‖ {competition} 우승을 차지했다
  relegated, fact: 강등 확정 ‖ 의 강등이 확정됐다
  promoted, fact: {competition} 승격 ‖ {competition} 승격을 확정했다
  qualified, fact: {competition} 진출 확정 ‖ {competition} 진출을 확정했다
`;
